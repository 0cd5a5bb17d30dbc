import { type ComponentProps, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/constants/theme';
import { t } from '@/shared/translate';
import { StoredPhoto } from './stored-photo';

type Props = Pick<ComponentProps<typeof StoredPhoto>, 'url' | 'label' | 'style' | 'whole'>;

const MOST_ZOOM = 4;
/** The dialog's margins, heading and buttons. */
const SURROUNDINGS = { width: 60, height: 240 };

function EnlargedPhoto({ url, label, onClose }: Pick<Props, 'url' | 'label'> & { onClose: () => void }) {
  const window = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [zoom, setZoom] = useState(1);
  const fittingWidth = Math.min(window.width - SURROUNDINGS.width, (window.height - SURROUNDINGS.height) * aspectRatio);
  const zoomButton = { kind: 'secondary', size: 'small' } as const;
  return (
    <Dialog
      wide
      title={label}
      onClose={onClose}
      actions={
        <>
          <Button
            {...zoomButton}
            icon="remove"
            label={t('Zoom out')}
            disabled={zoom === 1}
            onPress={() => setZoom(zoom / 2)}
          />
          <Button
            {...zoomButton}
            icon="add"
            label={t('Zoom in')}
            disabled={zoom === MOST_ZOOM}
            onPress={() => setZoom(zoom * 2)}
          />
        </>
      }
    >
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <StoredPhoto
          whole
          url={url}
          label={label}
          style={{ width: fittingWidth * zoom, aspectRatio }}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </ScrollView>
    </Dialog>
  );
}

/** A photo of a document, which a tap opens large enough to read. */
export function EnlargeablePhoto(photo: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('Enlarge the photo')}
        style={{ borderRadius: radius.control }}
        onPress={() => setOpen(true)}
      >
        <StoredPhoto {...photo} />
      </Touchable>
      {open && <EnlargedPhoto url={photo.url} label={photo.label} onClose={() => setOpen(false)} />}
    </>
  );
}

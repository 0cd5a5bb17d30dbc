import { StoredPhoto } from '@/components/stored-photo';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

/** Faces side by side, to be compared. One with no address is left out. */
export function PhotoRow({ photos }: { photos: { url: string | null; label: string }[] }) {
  return (
    <Row wrap gap={8} align="flex-start">
      {photos.map(
        ({ url, label }) =>
          url && (
            <Stack key={url} gap={4} style={{ flexGrow: 1, flexBasis: 96, maxWidth: 168 }}>
              <StoredPhoto url={url} label={label} style={{ width: '100%', aspectRatio: 0.8 }} />
              <Text aria-hidden variant="caption" align="center">
                {label}
              </Text>
            </Stack>
          ),
      )}
    </Row>
  );
}

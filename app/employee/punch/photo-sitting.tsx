import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { useAction } from '@/hooks/use-api';
import { call, uploadPhoto } from '@/lib/api';
import { showError } from '@/lib/notices';
import { enrolmentApi, PHOTO_FIELDS, type PhotoSet } from '@/shared/api/enrolment';
import { hasCode } from '@/shared/contract/api-error';
import { t, translatable } from '@/shared/translate';
import { FaceCamera } from './face-camera';

type PhotoField = keyof PhotoSet;
type ByField = Partial<Record<PhotoField, string>>;

/** They differ as selfies will, so that their mean suits any day. */
const POSES = translatable({
  photoUrl: { name: 'Look straight ahead', advice: 'Face the light, with no mask or cap.' },
  secondPhotoUrl: { name: 'Smile', advice: 'If you wear glasses only on some days, put them on or take them off.' },
  thirdPhotoUrl: { name: 'Change the light', advice: 'Take a few steps, or face another way, and look at the camera.' },
}) satisfies Record<PhotoField, { name: string; advice: string }>;

const numberOf = (field: PhotoField) => PHOTO_FIELDS.indexOf(field) + 1;

interface TakenProps {
  field: PhotoField;
  uri: string | undefined;
  problem: string | undefined;
  disabled: boolean;
  onRetake: () => void;
}

function TakenPhoto({ field, uri, problem, disabled, onRetake }: TakenProps) {
  return (
    <Row align="flex-start">
      <Image
        accessibilityLabel={t('Photo {{number}}', { number: numberOf(field) })}
        source={{ uri }}
        style={{ width: 88, height: 110, borderRadius: radius.control, transform: [{ scaleX: -1 }] }}
      />
      <Stack gap={6} align="flex-start" style={{ flex: 1 }}>
        <Text variant="strong">{t(POSES[field].name)}</Text>
        {problem && (
          <Text role="alert" color="danger">
            {problem}
          </Text>
        )}
        <Button
          kind={problem ? 'primary' : 'secondary'}
          size="small"
          label={t('Retake photo {{number}}', { number: numberOf(field) })}
          disabled={disabled}
          onPress={onRetake}
        />
      </Stack>
    </Row>
  );
}

/** Guides someone through their three reference photos, and sends them to HR. Only a poor one is taken again. */
export function PhotoSitting({ onSent, onFail }: { onSent: () => void; onFail: () => void }) {
  const [taken, setTaken] = useState<ByField>({});
  const [problems, setProblems] = useState<ByField>({});
  const uploaded = useRef<Record<string, string>>({});

  const upload = async (uri = '') => (uploaded.current[uri] ??= await uploadPhoto(uri, 'reference'));
  const send = useAction(
    async () =>
      call(enrolmentApi.offer, {
        photoUrl: await upload(taken.photoUrl),
        secondPhotoUrl: await upload(taken.secondPhotoUrl),
        thirdPhotoUrl: await upload(taken.thirdPhotoUrl),
        consent: true,
      }),
    {
      onDone: onSent,
      onError: (error) => (hasCode(error, 'invalid') && error.fields ? setProblems(error.fields) : showError(error)),
    },
  );

  const due = PHOTO_FIELDS.find((field) => !taken[field]);
  if (due)
    return (
      <>
        <Banner
          title={t('Photo {{number}} of {{count}}: {{name}}', {
            number: numberOf(due),
            count: PHOTO_FIELDS.length,
            name: t(POSES[due].name),
          })}
          message={t(POSES[due].advice)}
        />
        <FaceCamera
          shutterLabel={t('Take photo {{number}}', { number: numberOf(due) })}
          onFail={onFail}
          onShot={({ uri }) => {
            setTaken({ ...taken, [due]: uri });
            setProblems({ ...problems, [due]: undefined });
          }}
        />
      </>
    );
  return (
    <Card title={t('Check your photos')}>
      {PHOTO_FIELDS.map((field) => (
        <TakenPhoto
          key={field}
          field={field}
          uri={taken[field]}
          problem={problems[field]}
          disabled={send.busy}
          onRetake={() => setTaken({ ...taken, [field]: undefined })}
        />
      ))}
      <Button
        size="clock"
        icon="paper-plane"
        label={t('Send to HR')}
        disabled={PHOTO_FIELDS.some((field) => problems[field])}
        busy={send.busy}
        onPress={send.run}
      />
    </Card>
  );
}

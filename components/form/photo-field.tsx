import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { EnlargeablePhoto } from '@/components/enlargeable-photo';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { uploadPhoto } from '@/lib/api';
import { pickPhoto } from '@/lib/device/photos';
import { LONGEST_SIDE, type MediaPurpose } from '@/shared/api/media';
import { ApiError } from '@/shared/contract/api-error';
import { t } from '@/shared/translate';
import { type Binding, Field, type FieldProps } from './field';
import { FIELD_UPLOAD } from './submission';

function PhotoPicker({ label, purpose, value, onChange }: Binding<string> & { label: string; purpose: MediaPurpose }) {
  const upload = useMutation({
    ...FIELD_UPLOAD,
    mutationFn: async (uri: string) => onChange(await uploadPhoto(uri, purpose)),
  });
  const choose = useMutation({
    async mutationFn() {
      const uri = await pickPhoto(LONGEST_SIDE[purpose]);
      if (uri) await upload.mutateAsync(uri);
    },
  });
  return (
    <>
      <Row wrap>
        {value && <EnlargeablePhoto url={value} label={label} style={{ width: 96, height: 120 }} />}
        <Button
          kind="secondary"
          size="small"
          icon="image-outline"
          label={value ? t('Choose another') : t('Choose a photo')}
          busy={choose.isPending}
          onPress={choose.mutate}
        />
        {value && <Button kind="quiet" size="small" label={t('Remove')} onPress={() => onChange(null)} />}
      </Row>
      {choose.isError && (
        <Banner
          tone="danger"
          message={
            choose.error instanceof ApiError
              ? choose.error.message
              : t('This file can’t be read as a photo. Choose another.')
          }
        />
      )}
    </>
  );
}

/** Uploads the chosen photo, and holds its URL. */
export function PhotoField<Values extends FieldValues>({
  purpose,
  ...field
}: FieldProps<Values> & { purpose: MediaPurpose }) {
  return (
    <Field<Values, string> {...field}>
      {(binding) => <PhotoPicker label={field.label} purpose={purpose} {...binding} />}
    </Field>
  );
}

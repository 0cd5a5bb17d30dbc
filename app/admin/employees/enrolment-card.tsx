import { useState } from 'react';
import { KioskPinRow } from '@/app/admin/kiosks/pin-row';
import { FormDialog } from '@/components/form/form-dialog';
import { PhotoField } from '@/components/form/photo-field';
import { CheckField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { StoredPhoto } from '@/components/stored-photo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { enrolmentApi, MOST_REFERENCE_PHOTOS, PHOTO_FIELDS } from '@/shared/api/enrolment';
import { FaceCheckSetting } from './face-check-setting';
import { EnrolledPill } from './pills';

const PHOTO_HINTS = {
  photoUrl: 'From the front, in good light, with no mask and nobody else in it.',
  secondPhotoUrl: 'Smiling, or with glasses if they sometimes wear them.',
  thirdPhotoUrl: 'From another day, or in another light.',
};

function EnrolDialog({ employeeId, room, onClose }: { employeeId: string; room: number; onClose: () => void }) {
  const form = useRouteForm(enrolmentApi.add, {
    initial: { id: employeeId, replaceOldest: room === 0 },
    done: 'Enrolment saved',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={room ? 'Add reference photos' : 'Replace photos'}
      form={form}
      submitLabel="Enrol"
      onClose={onClose}
    >
      <Text color="muted">
        {room
          ? 'One photo is enough to start. With three in all, far fewer honest selfies are refused.'
          : 'Each new photo takes the place of the oldest one, which is deleted.'}
      </Text>
      {PHOTO_FIELDS.slice(0, room || MOST_REFERENCE_PHOTOS).map((name, index) => (
        <PhotoField
          key={name}
          control={form.control}
          name={name}
          purpose="reference"
          label={`Photo ${index + 1}`}
          hint={PHOTO_HINTS[name]}
        />
      ))}
      <CheckField
        control={form.control}
        name="consent"
        label="The employee has consented"
        hint="They know that each selfie is matched to these photos, and may withdraw their consent."
      />
    </FormDialog>
  );
}

export function EnrolmentCard({ employeeId }: { employeeId: string }) {
  const query = useApi(enrolmentApi.list, { id: employeeId });
  const room = MOST_REFERENCE_PHOTOS - (query.data?.length ?? 0);
  const [adding, setAdding] = useState(false);
  const remove = useAction((id: string) => call(enrolmentApi.remove, { id }), {
    confirm: {
      title: 'Remove this photo?',
      message: 'With no reference photo, they can’t clock in.',
      action: 'Remove',
      destructive: true,
    },
  });
  return (
    <Card title="Reference photos" action={query.data && <EnrolledPill enrolled={query.data.length > 0} />}>
      <QueryView query={query}>
        {(photos) => (
          <>
            <Row wrap gap={8}>
              {photos.map(({ id, photoUrl }) => (
                <Stack key={id} gap={2}>
                  <StoredPhoto url={photoUrl} label="Reference photo" style={{ width: 92, height: 115 }} />
                  <Button kind="quiet" size="small" label="Remove" onPress={() => remove.run(id)} />
                </Stack>
              ))}
            </Row>
            <Button
              kind="secondary"
              size="small"
              icon="happy-outline"
              label={room ? 'Add reference photos' : 'Replace photos'}
              onPress={() => setAdding(true)}
            />
          </>
        )}
      </QueryView>
      <Divider />
      <FaceCheckSetting employeeId={employeeId} />
      <KioskPinRow employeeId={employeeId} />
      {adding && <EnrolDialog employeeId={employeeId} room={room} onClose={() => setAdding(false)} />}
    </Card>
  );
}

import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { PhotoField } from '@/components/form/photo-field';
import { CheckField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { StoredPhoto } from '@/components/stored-photo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { enrolmentApi, MOST_REFERENCE_PHOTOS } from '@/shared/api/enrolment';
import { FaceCheckSetting } from './face-check-setting';
import { EnrolledPill } from './pills';

function EnrolDialog({ employeeId, onClose }: { employeeId: string; onClose: () => void }) {
  const form = useRouteForm(enrolmentApi.add, { initial: { id: employeeId }, done: 'Photo added', onDone: onClose });
  return (
    <FormDialog title="Add a reference photo" form={form} submitLabel="Enrol" onClose={onClose}>
      <PhotoField
        control={form.control}
        name="photoUrl"
        purpose="reference"
        label="Photo"
        hint="From the front, in good light, with nobody else in it."
      />
      <CheckField
        control={form.control}
        name="consent"
        label="The employee has consented"
        hint="They know that each selfie is matched to this photo, and may withdraw their consent."
      />
    </FormDialog>
  );
}

export function EnrolmentCard({ employeeId }: { employeeId: string }) {
  const query = useApi(enrolmentApi.list, { id: employeeId });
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
            {photos.length < MOST_REFERENCE_PHOTOS && (
              <Button
                kind="secondary"
                size="small"
                icon="happy-outline"
                label="Add a reference photo"
                onPress={() => setAdding(true)}
              />
            )}
          </>
        )}
      </QueryView>
      <Divider />
      <FaceCheckSetting employeeId={employeeId} />
      {adding && <EnrolDialog employeeId={employeeId} onClose={() => setAdding(false)} />}
    </Card>
  );
}

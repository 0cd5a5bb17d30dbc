import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import type { Tone } from '@/constants/theme';
import { employeeApi } from '@/shared/api/employees';
import { DELETION_STATUSES, deletionApi, type DeletionStatus } from '@/shared/api/privacy';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { DeletionDialog, type DeletionRequest } from './deletion-dialog';

const TONES: Record<DeletionStatus, Tone> = {
  pending: 'warning',
  erased: 'good',
  declined: 'danger',
  withdrawn: 'neutral',
};

function RecordRequest({ onClose }: { onClose: () => void }) {
  const form = useRouteForm(deletionApi.record, { done: 'Added to the queue', onDone: onClose });
  return (
    <FormDialog title="Record a request" form={form} submitLabel="Add to the queue" onClose={onClose}>
      <RecordField
        control={form.control}
        name="employeeId"
        label="Employee"
        api={employeeApi}
        hint="For someone who asked by letter or in person. If they are deactivated, record it on their page."
      />
      <TextField control={form.control} name="reason" label="How and why they asked (optional)" multiline />
    </FormDialog>
  );
}

export function DeletionRequestsScreen() {
  const [opened, setOpened] = useState<DeletionRequest>();
  const [recording, setRecording] = useState(false);
  return (
    <Screen
      wide
      eyebrow="Company"
      title="Deletion requests"
      actions={
        <Button kind="secondary" size="small" icon="add" label="Record a request" onPress={() => setRecording(true)} />
      }
    >
      <PagedTable
        route={deletionApi.list}
        label="deletion requests"
        onOpen={setOpened}
        empty={{
          icon: 'lock-closed',
          title: 'No deletion requests',
          message: 'When someone asks for their data to be erased, it waits here.',
        }}
        columns={[
          { title: 'Employee', width: 2, cell: ({ employeeName }) => employeeName },
          { title: 'Employment', cell: ({ stillEmployed }) => (stillEmployed ? 'Employed' : 'Has left') },
          { title: 'Asked', cell: ({ askedAt }) => formatDate(dateAt(askedAt)) },
          { title: 'Closed', cell: ({ decidedAt }) => decidedAt && formatDate(dateAt(decidedAt)) },
          { title: 'Status', cell: ({ status }) => <Pill tone={TONES[status]} label={DELETION_STATUSES[status]} /> },
        ]}
      />
      {opened && <DeletionDialog request={opened} onClose={() => setOpened(undefined)} />}
      {recording && <RecordRequest onClose={() => setRecording(false)} />}
    </Screen>
  );
}

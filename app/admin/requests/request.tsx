import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useLinkTo } from '@/app/admin/shell/gates';
import { FormDialog } from '@/components/form/form-dialog';
import { RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { useDecisionButtons } from '@/components/requests/decision-buttons';
import { RequestView } from '@/components/requests/request-view';
import { Button } from '@/components/ui/button';
import { useApi } from '@/hooks/use-api';
import { adminApprovalApi } from '@/shared/api/approvals';
import { employeeApi } from '@/shared/api/employees';
import { requestApi, type RequestRow } from '@/shared/api/requests';

function ReassignDialog({ request: { id, version }, onClose }: { request: RequestRow; onClose: () => void }) {
  const form = useRouteForm(requestApi.reassign, {
    initial: { id, version },
    done: 'Request reassigned',
    onDone: onClose,
  });
  return (
    <FormDialog title="Reassign this request" submitLabel="Reassign request" form={form} onClose={onClose}>
      <RecordField
        control={form.control}
        name="approverId"
        label="New approver"
        api={employeeApi}
        hint="They take the tier that is waiting now. The chain stays as it is."
      />
      <TextField control={form.control} name="remark" label="Remark (optional)" />
    </FormDialog>
  );
}

export function AdminRequestScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useApi(requestApi.getAsAdmin, { id });
  const request = query.data;
  const [reassigning, setReassigning] = useState(false);
  const { ask, buttonsFor, dialog } = useDecisionButtons(adminApprovalApi);
  const openForPayroll = useLinkTo()('CashRequest', { id });
  const stage = request?.cash?.stage;
  const pending = !!request?.waiting.length;
  return (
    <RequestView
      query={query}
      buttons={
        request &&
        (pending || request.can.cancel || (stage && openForPayroll)) && (
          <>
            {request.can.cancel && (
              <Button
                kind="quiet"
                size="small"
                label="Cancel request"
                onPress={() => ask({ action: 'cancel', requests: [request] })}
              />
            )}
            {pending && (
              <Button
                kind="secondary"
                size="small"
                icon="swap-horizontal"
                label="Reassign"
                onPress={() => setReassigning(true)}
              />
            )}
            {stage && openForPayroll && (
              <Button
                size="small"
                label={stage === 'to_release' ? 'Release it' : 'Open in Cash requests'}
                onPress={openForPayroll}
              />
            )}
            {request.can.decide && buttonsFor([request])}
          </>
        )
      }
    >
      {dialog}
      {reassigning && request && <ReassignDialog request={request} onClose={() => setReassigning(false)} />}
    </RequestView>
  );
}

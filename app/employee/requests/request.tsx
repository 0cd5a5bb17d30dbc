import type { StaticScreenProps } from '@react-navigation/native';
import { useDecisionButtons } from '@/components/requests/decision-buttons';
import { RequestView } from '@/components/requests/request-view';
import { Button } from '@/components/ui/button';
import { useAction, useWithdrawable } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { approvalApi } from '@/shared/api/approvals';
import { requestApi } from '@/shared/api/requests';

export function RequestScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useWithdrawable(requestApi.get, { id });
  const request = query.data;
  const { buttonsFor, dialog } = useDecisionButtons(approvalApi);
  const cancel = useAction((version: number) => call(requestApi.decide, { id, version, action: 'cancel' }), {
    confirm: {
      title: 'Cancel this request?',
      message: 'It leaves your approver’s queue. You can file it again.',
      action: 'Cancel request',
      destructive: true,
    },
    done: 'Request cancelled',
  });
  return (
    <RequestView
      query={query}
      buttons={
        request?.can.decide
          ? buttonsFor([request])
          : request?.can.cancel && (
              <Button
                grow
                kind="danger"
                size="small"
                label="Cancel request"
                busy={cancel.busy}
                onPress={() => cancel.run(request.version)}
              />
            )
      }
    >
      {dialog}
    </RequestView>
  );
}

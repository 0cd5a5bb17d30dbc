import type { StaticScreenProps } from '@react-navigation/native';
import { useDecisionButtons } from '@/components/requests/decision-buttons';
import { PayChange } from '@/components/requests/preview-card';
import { RequestView } from '@/components/requests/request-view';
import { Button } from '@/components/ui/button';
import { useAction, useApi, useWithdrawable } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { useEmployeeSession } from '@/lib/owner';
import { approvalApi } from '@/shared/api/approvals';
import { requestApi, type RequestDetail } from '@/shared/api/requests';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import { t } from '@/shared/translate';
import { SwapAnswer } from './swap-answer';

/** For each of those whose schedule an undecided request would change. */
function OwnPayChange({ request: { id, schedule, review } }: { request: RequestDetail }) {
  const readerId = useEmployeeSession()?.employeeId;
  const enabled = review?.obstacle === null && !!schedule?.some(({ employeeId }) => employeeId === readerId);
  const pay = useApi(scheduleRequestApi.pay, { id }, { enabled }).data?.pay;
  return enabled && pay ? <PayChange asScheduled pay={pay} /> : null;
}

export function RequestScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useWithdrawable(requestApi.get, { id });
  const request = query.data;
  const { buttonsFor, dialog } = useDecisionButtons(approvalApi);
  const cancel = useAction((version: number) => call(requestApi.decide, { id, version, action: 'cancel' }), {
    confirm: {
      title: t('Cancel this request?'),
      message: t('It leaves your approver’s queue. You can file it again.'),
      action: t('Cancel request'),
      destructive: true,
    },
    done: t('Request cancelled'),
  });
  function buttonsOf(shown: RequestDetail) {
    if (shown.can.decide) return buttonsFor([shown]);
    if (shown.can.decline) return <SwapAnswer request={shown} />;
    if (!shown.can.cancel) return null;
    return (
      <Button
        grow
        kind="danger"
        size="small"
        label={t('Cancel request')}
        busy={cancel.busy}
        onPress={() => cancel.run(shown.version)}
      />
    );
  }
  return (
    <RequestView
      query={query}
      buttons={request && buttonsOf(request)}
      forReader={request && <OwnPayChange request={request} />}
    >
      {dialog}
    </RequestView>
  );
}

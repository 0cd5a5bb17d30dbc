import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Fact, ListRow } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { draftChanges, NOBODY_TO_PAY } from '@/shared/api/payroll';
import { hasCode } from '@/shared/contract/api-error';
import { formatDay } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import { KEEPS_RECORDS } from '@/shared/record-parts';
import { includesAny, whomToAsk } from './menders';
import { RecomputeButton } from './recompute-button';
import { hasNobodyToPay, isEarlyDraft, type RunPeriod } from './run-period';

/** Each reason for which the run can't be posted yet. */
export function PostingBlockers({ period }: { period: RunPeriod }) {
  return (
    <>
      {period.outOfTurn && (
        <Banner
          tone="warning"
          message={`${period.outOfTurn} Until then, this draft’s contributions, tax and loans are provisional.`}
        />
      )}
      {isEarlyDraft(period) && (
        <Banner
          title={`To post, compute again after the last shift of ${formatDay(period.end)}`}
          message="In this early draft, daily-paid staff have only their days so far, and monthly-paid staff count as present for the rest."
        />
      )}
      {hasNobodyToPay(period) && <Banner tone="warning" message={NOBODY_TO_PAY} />}
      <RunFailures period={period} />
    </>
  );
}

function RunFailures({ period: { id, payGroupId, failures } }: { period: RunPeriod }) {
  const { holdsForGroup } = useAccess();
  const { navigate } = useNavigation();
  if (!failures.length) return null;
  return (
    <Banner
      tone="danger"
      title="These people have no payslip"
      message="Everyone else’s is ready. Correct these records, and then the run can be posted."
    >
      {failures.map(({ employeeId, employeeName, message, permissions }) => (
        <ListRow
          key={employeeId}
          title={employeeName}
          detail={[message, whomToAsk('pay', permissions)].filter(Boolean).join(' ')}
          trailing={
            <Row wrap gap={8}>
              {includesAny(permissions, KEEPS_RECORDS) && (
                <Button
                  size="small"
                  kind="secondary"
                  label="Open record"
                  onPress={() => navigate('EmployeeForm', { id: employeeId })}
                />
              )}
              {holdsForGroup('payroll', payGroupId) && <RecomputeButton id={id} employeeId={employeeId} />}
            </Row>
          }
        />
      ))}
    </Banner>
  );
}

export function PostingRefused({ error }: { error: Error }) {
  const listsChanges = hasCode(error, 'draft_changed') || hasCode(error, 'draft_replaced');
  const changes = listsChanges ? draftChanges.parse(error.extra.details) : [];
  const net = (amount: Centavos | null) => (amount === null ? 'no payslip' : formatPeso(amount));
  if (hasCode(error, 'unreachable'))
    return (
      <Banner
        tone="warning"
        title="No answer came"
        message="The posting may still have gone through. Reload to see. Posting again can’t pay anyone twice."
      />
    );
  return (
    <Banner tone="danger" title="Nothing was posted" message={error.message}>
      {changes.map((change, index) => (
        <Fact key={index} label={change.employeeName} value={`${net(change.draftNet)} → ${net(change.net)}`} />
      ))}
    </Banner>
  );
}

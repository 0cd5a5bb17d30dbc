import { useNavigation } from '@react-navigation/native';
import { type Control, useWatch } from 'react-hook-form';
import type { RecordValues } from '@/components/records/record-form';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Amount, ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useAction, useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { call } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { termApi } from '@/shared/api/employments';
import { MOST_DAYS_APART, serviceChargeApi, type SharedBy, type Sharing } from '@/shared/api/service-charges';
import { countOf, formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { formatWorked } from '@/shared/pay-wording/arithmetic';

type Share = Sharing['shares'][number];

function whereItStands({ onPayroll, leftOverpaid, amount, paid }: Share) {
  if (!onPayroll) return 'No pay group, so pay them yourself';
  if (!paid) return undefined;
  if (paid === amount) return 'Paid';
  if (leftOverpaid) return `Left with ${formatPeso(paid - amount)} too much, which no colleague bears`;
  return `${formatPeso(Math.abs(amount - paid))} ${amount > paid ? 'more to pay' : 'to take back'}`;
}

function ShareRow({ share, sharedBy }: { share: Share; sharedBy: SharedBy }) {
  const { employeeId: id, employeeName, worked, firstDay } = share;
  const mayMark = useAccess().mayCall(termApi.set) && worked > 0;
  const mark = useAction((from: string) => call(termApi.set, { id, term: 'managerial', value: true, from }), {
    done: 'Marked as a manager',
  });
  async function askIfManager(from: string) {
    const question = {
      title: `Is ${employeeName} a manager?`,
      message: `A manager sets policy, or can hire, discipline or dismiss, or effectively recommend that. They get no service charge from ${formatDate(from)}. You can change this in their timeline.`,
      action: 'Mark as a manager',
    };
    if (await confirm(question)) await mark.run(from);
  }
  return (
    <ListRow
      title={employeeName}
      detail={[formatWorked(worked, sharedBy), whereItStands(share)].filter(Boolean).join(' · ')}
      trailing={<Amount value={formatPeso(share.amount)} />}
      onPress={mayMark && firstDay ? () => askIfManager(firstDay) : undefined}
    />
  );
}

function SharingView({ allWorked, shares, others, managers, sharedBy }: Sharing & { sharedBy: SharedBy }) {
  const { navigate } = useNavigation();
  const mayMark = useAccess().mayCall(termApi.set);
  const monthly = shares.filter(({ paidMonthly, amount, paid }) => paidMonthly && amount > paid);
  return (
    <>
      {monthly.length > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(monthly.length, 'person is', 'people are')} paid monthly`}
          message={`Shares are due at most ${MOST_DAYS_APART} days apart. An off-cycle run pays theirs without waiting for the month’s end.`}
        />
      )}
      {shares.length + others.people > 0 ? (
        <Card
          title={`${countOf(shares.length + others.people, 'share')}, for ${formatWorked(allWorked, sharedBy)}`}
          subtitle={`Late punches move them, also after payday.${mayMark ? ' Press a manager to leave them out.' : ''}`}
        >
          {shares.map((share, index) => (
            <ShareRow key={index} share={share} sharedBy={sharedBy} />
          ))}
          {others.people > 0 && (
            <ListRow
              title={countOf(others.people, 'other')}
              detail="Outside your pay groups"
              trailing={<Amount value={formatPeso(others.amount)} />}
            />
          )}
        </Card>
      ) : (
        <Banner
          tone="warning"
          title="Nobody to share it"
          message="Check the office and the dates. If their punches are still to come, it is shared once they do."
        />
      )}
      {managers.length > 0 && (
        <Card title="Managers" subtitle="Their days as a manager earn no share.">
          {managers.map(({ employeeId: id, employeeName }, index) => (
            <ListRow key={index} title={employeeName} onPress={() => navigate('Employee', { id })} />
          ))}
        </Card>
      )}
    </>
  );
}

interface Props {
  control: Control<RecordValues<typeof serviceChargeApi>>;
  serviceChargeId: string | undefined;
}

/** How the form's values would be shared. */
export function Shares({ control, serviceChargeId }: Props) {
  const { officeId = '', start = '', end = '', amount = 0, sharedBy = 'hours' } = useWatch({ control });
  const input = { serviceChargeId, officeId, start, end, sharedBy, amount: useDebounced(amount) };
  const enabled = serviceChargeApi.shares.input.safeParse(input).success;
  const query = useApi(serviceChargeApi.shares, input, { enabled });
  if (!enabled) return null;
  return <QueryView query={query}>{(sharing) => <SharingView {...sharing} sharedBy={sharedBy} />}</QueryView>;
}

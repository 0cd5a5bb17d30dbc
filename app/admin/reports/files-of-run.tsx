import { useNavigation } from '@react-navigation/native';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { reportApi } from '@/shared/api/reports';
import type { Received } from '@/shared/contract/route';
import { countOf } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { type ReportKind, REPORTS } from '@/shared/report-catalogue';
import { lookOf } from './looks';
import { PaidOutside } from './paid-outside';

function PayoutPill({
  people,
  inNoFile,
  paidOutside,
  paysOut,
}: Received<typeof reportApi.payouts>[number] & { paysOut: boolean }) {
  if (inNoFile)
    return <Pill tone="warning" label={inNoFile < people || !paysOut ? `${inNoFile} in no file yet` : 'To download'} />;
  return <Pill tone="good" label={paidOutside ? `${paidOutside} paid outside` : 'Downloaded'} />;
}

/** Rows for a posted run's card. With the pay on hold, its banks and cash add up to its net pay. */
export function FilesOfRun({ id, paysOut }: { id: string; paysOut: boolean }) {
  const { navigate } = useNavigation();
  const linkTo = (report: ReportKind) => ({
    ...lookOf(report),
    title: REPORTS[report].title,
    onPress: () => navigate('Report', { report, payPeriodId: id }),
  });
  return (
    <>
      <QueryView query={useApi(reportApi.payouts, { id })}>
        {(payouts) => (
          <>
            {payouts.map((payout) => (
              <ListRow
                key={payout.payMethod}
                {...linkTo(payout.payMethod)}
                detail={`${formatPeso(payout.amount)} to ${countOf(payout.people, 'person', 'people')}`}
                trailing={<PayoutPill {...payout} paysOut={paysOut} />}
              />
            ))}
            {paysOut && <PaidOutside id={id} payouts={payouts} />}
          </>
        )}
      </QueryView>
      {(['register', 'payslips', 'journal'] as const).map((report) => (
        <ListRow key={report} {...linkTo(report)} detail={REPORTS[report].purpose} />
      ))}
      <ListRow
        icon="documents"
        color="rose"
        title="Remit and file"
        detail="SSS, PhilHealth, Pag-IBIG and BIR"
        onPress={() => navigate('Reports')}
      />
    </>
  );
}

import { Step } from '@/components/payslip/line';
import { Banner } from '@/components/ui/banner';
import { Stack } from '@/components/ui/layout';
import { Amount, Fact, ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import type { separationApi } from '@/shared/api/employees';
import { leavingApi, NO_LEAVING_PAY } from '@/shared/api/leaving';
import type { Sent } from '@/shared/contract/route';
import { formatPeso, totalOf } from '@/shared/money';

const amountIn = (typed: unknown) => (typeof typed === 'number' ? typed : undefined);

/** The leaving pay of a separation that is being entered. */
export function LeavingPayView({ values, brief }: { values: Sent<typeof separationApi.set>; brief?: boolean }) {
  const leavingPay = useDebounced(amountIn(values.leavingPay));
  const exGratia = useDebounced(amountIn(values.exGratia));
  const input = leavingApi.pay.input.safeParse({ ...values, leavingPay, exGratia }).data;
  const query = useApi(leavingApi.pay, input!, { enabled: input !== undefined, keepPrevious: true });
  if (!input) return null;
  return (
    <QueryView query={query}>
      {({ whyNoneByLaw, lines, alreadyPaid }) => (
        <>
          {whyNoneByLaw && (
            <Banner tone={whyNoneByLaw === 'cause' ? 'info' : 'warning'} message={NO_LEAVING_PAY[whyNoneByLaw]} />
          )}
          {lines.map(({ code, label, amount, taxFree, steps }) => (
            <Stack key={code} gap={8}>
              <ListRow
                title={label}
                detail={taxFree === amount ? 'Tax-free' : taxFree ? 'Partly taxable' : 'Taxable'}
                trailing={<Amount value={formatPeso(amount)} />}
              />
              {!brief && code !== 'ex_gratia' && steps.map(({ key, ...step }) => <Step key={key} {...step} />)}
            </Stack>
          ))}
          {alreadyPaid > 0 && (
            <>
              <Fact label="Already on a posted payslip" value={formatPeso(alreadyPaid)} />
              <Fact strong label="On their next payslip" value={formatPeso(totalOf(lines) - alreadyPaid)} />
              {totalOf(lines) < alreadyPaid && (
                <Banner
                  tone="warning"
                  message="They have been overpaid. If their final pay is still on hold, open that payslip after saving and choose Deduct."
                />
              )}
            </>
          )}
        </>
      )}
    </QueryView>
  );
}

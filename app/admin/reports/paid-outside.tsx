import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { payoutApi } from '@/shared/api/payouts';
import type { reportApi } from '@/shared/api/reports';
import type { Received } from '@/shared/contract/route';
import { countOf } from '@/shared/format';
import { sumOf } from '@/shared/money';

function MarkButton({ id, people, paidOutside }: { id: string; people: number; paidOutside: boolean }) {
  const whose = `The pay of ${countOf(people, 'person', 'people')}`;
  const mark = useAction((seen: number) => call(payoutApi.paidOutside, { id, paidOutside, people: seen }), {
    confirm: paidOutside
      ? {
          title: 'Was this paid outside Tapat?',
          message: `${whose} is in no file. It will count as paid, and stay out of bank files and the cash sheet. Pay on hold still waits.`,
          action: 'Mark as paid',
        }
      : {
          title: 'Mark this as unpaid?',
          message: `${whose} can then go into a file. If it was paid, they would be paid twice.`,
          action: 'Mark as unpaid',
          destructive: true,
        },
    done: 'Saved',
  });
  if (!people) return null;
  return (
    <Row>
      <Button
        size="small"
        kind="secondary"
        label={paidOutside ? 'Paid outside Tapat' : 'Undo “Paid outside Tapat”'}
        busy={mark.busy}
        onPress={() => mark.run(people)}
      />
    </Row>
  );
}

/** For a company that pays through its bank's portal, or by any other means than Tapat's files. */
export function PaidOutside({ id, payouts }: { id: string; payouts: Received<typeof reportApi.payouts> }) {
  return (
    <>
      <MarkButton id={id} paidOutside people={sumOf(payouts, ({ inNoFile }) => inNoFile)} />
      <MarkButton id={id} paidOutside={false} people={sumOf(payouts, ({ paidOutside }) => paidOutside)} />
    </>
  );
}

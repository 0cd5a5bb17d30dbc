import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { formatRate } from '@/shared/api/employees';
import { type WageRaise, wageRaiseApi } from '@/shared/api/wage-raises';
import type { Sent } from '@/shared/contract/route';
import { countOf, formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';

export const wordRaise = ({ before, amount, kind, from }: WageRaise) =>
  `${formatPeso(before)} → ${formatRate(amount, kind)}, from ${formatDate(from)}`;

const wordMinimum = ({ minimum, source }: WageRaise) => `${formatPeso(minimum)} for 8 hours, ${source}`;

function RaiseButton({ people, onDone }: { people: Sent<typeof wageRaiseApi.give>; onDone: () => void }) {
  const who = countOf(people.count, 'person', 'people');
  const showUndoable = useUndoNotice();
  const raise = useAction(() => call(wageRaiseApi.give, people), {
    confirm: {
      title: `Raise ${who} to the minimum?`,
      message:
        'Each gets the rate and date in the list. For days that are already posted, the difference goes on the next payslip.',
      action: 'Raise',
    },
    onDone(reply) {
      showUndoable(`Raised ${who}`, reply);
      onDone();
    },
  });
  return <Button size="small" icon="trending-up" label={`Raise ${who}`} busy={raise.busy} onPress={raise.run} />;
}

export function WageRaisesScreen() {
  return (
    <Screen
      back
      wide
      eyebrow="Rates and tables"
      title="Under the minimum wage"
      subtitle="Select whom to raise. Each keeps their kind of rate, and nobody’s is cut."
    >
      <PagedTable
        route={wageRaiseApi.list}
        label="people"
        bulkActions={(people, clear) => <RaiseButton people={people} onDone={clear} />}
        empty={{ icon: 'checkmark-circle', title: 'Nobody to raise', message: 'No rate is under a known minimum.' }}
        columns={[
          { title: 'Name', cell: ({ name }) => name },
          { title: 'Raise', width: 2, cell: ({ raises }) => raises.map(wordRaise).join('\n') },
          { title: 'Minimum', width: 2, cell: ({ raises }) => [...new Set(raises.map(wordMinimum))].join('\n') },
        ]}
      />
      <Text variant="caption">
        An office whose region has tiers is checked once you have chosen its tier. If a minimum here is not yours, add
        yours under Rates and tables.
      </Text>
    </Screen>
  );
}

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { leaveCashApi, type Ticked } from '@/shared/api/leave-cash';
import { DaysTable, describeOutcome } from './days-table';

function TakeBackButton({ ticked, onDone }: { ticked: Ticked; onDone: () => void }) {
  const takeBack = useAction(() => call(leaveCashApi.takeBack, ticked), {
    confirm: {
      title: 'Take back their conversion?',
      message: 'The days return to their balances. What a year that has ended can’t carry over stays due in cash.',
      action: 'Take back',
    },
    onDone(outcome) {
      showDone(
        outcome.people ? `Took back ${describeOutcome(outcome)}` : 'These days can’t be carried over, so they stay due',
      );
      onDone();
    },
  });
  return <Button kind="secondary" size="small" label="Take back" busy={takeBack.busy} onPress={takeBack.run} />;
}

export function DueTab() {
  return (
    <>
      <Text color="muted">
        Their next cutoff pays these days by itself. An off-cycle run can pay sooner those that you converted.
      </Text>
      <DaysTable
        route={leaveCashApi.due}
        label="people owed"
        empty={{
          icon: 'checkmark-done',
          title: 'No leave is due in cash',
          message: 'Days stand here until a posted payslip pays them.',
        }}
        actions={(ticked, clear) => <TakeBackButton ticked={ticked} onDone={clear} />}
      />
    </>
  );
}

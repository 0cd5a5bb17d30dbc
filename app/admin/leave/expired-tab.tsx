import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { EXPIRY_DECISIONS, leaveCashApi, type Ticked } from '@/shared/api/leave-cash';
import { codesOf } from '@/shared/collections';
import { DaysTable, describeOutcome } from './days-table';

const QUESTIONS = {
  pay: {
    title: 'Pay these days?',
    message: 'Their next payslip pays them. Until it is posted, you can take this back.',
  },
  restore: {
    title: 'Restore these days?',
    message: 'They join today’s balances. Anyone who has left stays on this list.',
  },
  let_go: {
    title: 'Let these days go?',
    message: 'Choose this if they were paid in another way. They stay expired, and leave this list for good.',
    destructive: true,
  },
};

interface Props {
  decision: keyof typeof EXPIRY_DECISIONS;
  ticked: Ticked;
  onDone: () => void;
}

function DecideButton({ decision, ticked, onDone }: Props) {
  const label = EXPIRY_DECISIONS[decision];
  const decide = useAction(() => call(leaveCashApi.decide, { ...ticked, decision }), {
    confirm: { ...QUESTIONS[decision], action: label },
    onDone(outcome) {
      showDone(outcome.people ? `Decided ${describeOutcome(outcome)}` : 'Nothing was changed');
      onDone();
    },
  });
  return (
    <Button
      kind={decision === 'pay' ? 'primary' : 'secondary'}
      size="small"
      label={label}
      busy={decide.busy}
      onPress={decide.run}
    />
  );
}

export function ExpiredTab() {
  return (
    <>
      <Text color="muted">
        These convertible days expired before Tapat paid such days by itself. Unless you paid them in another way, they
        may still be owed.
      </Text>
      <DaysTable
        route={leaveCashApi.expired}
        label="people with expired days"
        empty={{ icon: 'checkmark-done', title: 'Nothing is left to decide' }}
        actions={(ticked, clear) =>
          codesOf(EXPIRY_DECISIONS).map((decision) => (
            <DecideButton key={decision} decision={decision} ticked={ticked} onDone={clear} />
          ))
        }
      />
    </>
  );
}

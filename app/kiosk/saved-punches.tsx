import { ListRow } from '@/components/ui/rows';
import type { KioskPunch } from '@/lib/kiosk/outbox';
import { trueTimeOf } from '@/lib/punch/outbox';
import { formatInstant } from '@/shared/format';
import { explain, numberLine } from './wording';

const MADE = {
  in: (when: string) => `The clock-in was made on ${when}.`,
  out: (when: string) => `The clock-out was made on ${when}.`,
};

function standingOf({ notCounted }: KioskPunch) {
  if (!notCounted) return 'It has not been sent yet.';
  const { cause, advice } = explain(notCounted.problem);
  return `${cause} ${notCounted.problem === 'never_sent' ? advice : 'It was sent to HR.'}`;
}

/** By number alone, since anyone can read them. */
export function SavedPunches({ punches }: { punches: KioskPunch[] }) {
  return punches.map((punch) => (
    <ListRow
      key={punch.id}
      icon={`log-${punch.facts.type}-outline`}
      color={punch.notCounted ? 'rose' : 'gold'}
      title={numberLine(punch.facts.employeeNo)}
      detail={`${MADE[punch.facts.type](formatInstant(trueTimeOf(punch)))} ${standingOf(punch)}`}
    />
  ));
}

import { ListRow } from '@/components/ui/rows';
import type { KioskPunch } from '@/lib/kiosk/outbox';
import { trueTimeOf } from '@/lib/punch/outbox';
import { formatInstant } from '@/shared/format';
import { t, translatable } from '@/shared/translate';
import { explain, numberLine } from './wording';

const MADE = translatable({ in: 'The clock-in was made on {{when}}.', out: 'The clock-out was made on {{when}}.' });

function standingOf({ notCounted }: KioskPunch) {
  if (!notCounted) return t('It has not been sent yet.');
  const { cause, advice } = explain(notCounted.problem);
  return `${t(cause)} ${notCounted.problem === 'never_sent' ? t(advice) : t('It was sent to HR.')}`;
}

/** By number alone, since anyone can read them. */
export function SavedPunches({ punches }: { punches: KioskPunch[] }) {
  return punches.map((punch) => (
    <ListRow
      key={punch.id}
      icon={`log-${punch.facts.type}-outline`}
      color={punch.notCounted ? 'rose' : 'gold'}
      title={numberLine(punch.facts.employeeNo)}
      detail={`${t(MADE[punch.facts.type], { when: formatInstant(trueTimeOf(punch)) })} ${standingOf(punch)}`}
    />
  ));
}

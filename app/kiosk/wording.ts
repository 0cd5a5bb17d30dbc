import type { VisitStep } from '@/hooks/use-kiosk-visit';
import { useClockSync } from '@/lib/punch/clock-sync';
import { trueTimeOf } from '@/lib/punch/outbox';
import { formatTime } from '@/shared/format';
import { KIOSK_PROBLEMS, type KioskProblem } from '@/shared/kiosk-wording';
import { t, translatable } from '@/shared/translate';

const CLOCKED = translatable({
  in: 'You clocked in at {{time}}.',
  out: 'You clocked out at {{time}}.',
});
const TOOK_BREAK = translatable({
  in: 'Your break ended at {{time}}.',
  out: 'Your break began at {{time}}.',
});
const SAVED = translatable({
  in: 'Your clock-in at {{time}} is saved, and will be checked later.',
  out: 'Your clock-out at {{time}} is saved, and will be checked later.',
});
export const ALREADY_CLOCKED = translatable({
  in: 'You already clocked in at {{time}}.',
  out: 'You already clocked out at {{time}}.',
});

export function describePunch({ visit, answer }: Extract<VisitStep, { name: 'done' }>) {
  if (answer?.outcome === 'counted')
    return t((visit.purpose ? TOOK_BREAK : CLOCKED)[visit.type], { time: formatTime(answer.at) });
  return t(SAVED[visit.type], { time: formatTime(trueTimeOf({ facts: visit, clock: useClockSync.getState() })) });
}

export const numberLine = (employeeNo = '') => t('Number {{employeeNo}}', { employeeNo });

/** A newer server may give a problem that this release has no words for. */
export const explain = (problem: KioskProblem) =>
  KIOSK_PROBLEMS[problem] ?? translatable({ cause: 'The punch was not counted.', advice: 'Try again, or tell HR.' });

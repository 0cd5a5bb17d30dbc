import type { VisitStep } from '@/hooks/use-kiosk-visit';
import { useClockSync } from '@/lib/punch/clock-sync';
import { trueTimeOf } from '@/lib/punch/outbox';
import { formatTime } from '@/shared/format';
import { KIOSK_PROBLEMS, type KioskProblem } from '@/shared/kiosk-wording';

const CLOCKED = {
  in: (time: string) => `You clocked in at ${time}.`,
  out: (time: string) => `You clocked out at ${time}.`,
};
const TOOK_BREAK = {
  in: (time: string) => `Your break ended at ${time}.`,
  out: (time: string) => `Your break began at ${time}.`,
};
const SAVED = {
  in: (time: string) => `Your clock-in at ${time} is saved, and will be checked later.`,
  out: (time: string) => `Your clock-out at ${time} is saved, and will be checked later.`,
};
export const ALREADY_CLOCKED = {
  in: (time: string) => `You already clocked in at ${time}.`,
  out: (time: string) => `You already clocked out at ${time}.`,
};

export function describePunch({ visit, answer }: Extract<VisitStep, { name: 'done' }>) {
  if (answer?.outcome === 'counted') return (visit.purpose ? TOOK_BREAK : CLOCKED)[visit.type](formatTime(answer.at));
  return SAVED[visit.type](formatTime(trueTimeOf({ facts: visit, clock: useClockSync.getState() })));
}

export const numberLine = (employeeNo: string | undefined) => `Number ${employeeNo}`;

/** A newer server may give a problem that this release has no words for. */
export const explain = (problem: KioskProblem) =>
  KIOSK_PROBLEMS[problem] ?? { cause: 'The punch was not counted.', advice: 'Try again, or tell HR.' };

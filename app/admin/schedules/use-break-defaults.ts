import { useEffect, useRef } from 'react';
import type { RecordValues } from '@/components/records/record-form';
import type { ApiForm } from '@/hooks/use-api-form';
import { LONG_BREAK_OVER_MIN, type shiftApi } from '@/shared/api/shifts';

type ShiftValues = RecordValues<typeof shiftApi>;
export type ShiftForm = ApiForm<ShiftValues>;

/** The law counts a shorter break as time worked. */
const SHORTEST_UNPAID_BREAK_MIN = 60;
const RULES = ['breakPaid', 'gapsUnpaid'] as const;

const defaultsFor = (breakMin = 0) => ({
  breakPaid: breakMin > 0 && breakMin < SHORTEST_UNPAID_BREAK_MIN,
  gapsUnpaid: breakMin > LONG_BREAK_OVER_MIN,
});

/** A stored shift or a preset has chosen whichever rules differ from its break's defaults. */
const chosenIn = (values: ShiftValues) =>
  new Set<string>(RULES.filter((rule) => values[rule] !== defaultsFor(values.breakMin)[rule]));

/** Makes the break's rules follow its length until HR sets them. Gives the function to call after filling the form anew. */
export function useBreakDefaults({ subscribe, getValues, setValue }: ShiftForm) {
  const chosen = useRef(chosenIn(getValues()));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values: { breakMin } }) {
          if (type !== 'change' || !name) return;
          chosen.current.add(name);
          if (name !== 'breakMin' || typeof breakMin !== 'number') return;
          for (const rule of RULES) if (!chosen.current.has(rule)) setValue(rule, defaultsFor(breakMin)[rule]);
        },
      }),
    [subscribe, setValue],
  );
  return () => {
    chosen.current = chosenIn(getValues());
  };
}

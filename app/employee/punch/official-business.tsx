import { StackActions, useNavigation } from '@react-navigation/native';
import type { RequestPrefill } from '@/components/requests/form-values';
import { Button } from '@/components/ui/button';
import { trueNow } from '@/lib/punch/clock-sync';
import type { PunchType, TimeClock } from '@/shared/api/punches';
import { daysBetween } from '@/shared/calendar';
import { clockOf, dateAt, dateOfMinute, minuteOf } from '@/shared/company-time';
import { expectedHoursOf, punchStateAt } from '@/shared/punch-state';
import { t } from '@/shared/translate';

/** In place of an in, it runs from now to the end of the shift. In place of an out, from the last in until now. */
function businessInPlaceOf(type: PunchType, timeClock: TimeClock, now: number): RequestPrefill {
  const { day, isIn, lastPunch } = punchStateAt(timeClock, now);
  if (!day) return { type: 'ob', dateFrom: dateAt(now) };
  const { date, start, end } = day.plan;
  const hours = expectedHoursOf(day);
  const workBegan = isIn && lastPunch ? lastPunch.at : (hours[0]?.[0] ?? start);
  const from = type === 'in' ? minuteOf(now) : workBegan;
  const to = type === 'in' ? (hours.at(-1)?.[1] ?? end) : minuteOf(now);
  const beginning = { timeFrom: clockOf(from), dayFrom: daysBetween(date, dateOfMinute(from)) };
  const ending = { timeTo: clockOf(to) };
  if (from < to) return { type: 'ob', dateFrom: date, ...beginning, ...ending };
  return { type: 'ob', dateFrom: date, ...(type === 'in' ? beginning : ending) };
}

export function OfficialBusinessButton({ type, timeClock }: { type: PunchType; timeClock: TimeClock }) {
  const { dispatch } = useNavigation();
  return (
    <Button
      kind="secondary"
      icon="briefcase-outline"
      label={t('File official business')}
      onPress={() => dispatch(StackActions.replace('FileRequest', businessInPlaceOf(type, timeClock, trueNow())))}
    />
  );
}

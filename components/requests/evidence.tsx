import type { ReactNode } from 'react';
import { describeCredits } from '@/components/leave/wording';
import { DayPills } from '@/components/time/day-pills';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { RequestInContext } from '@/shared/api/requests';
import { formatDay, formatHours, formatTime } from '@/shared/format';

function Inset({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap={6} style={{ backgroundColor: useColors().canvas, borderRadius: radius.control, padding: 12 }}>
      <Text variant="caption">{title}</Text>
      {children}
    </Stack>
  );
}

/** What an approver checks a request against: the leave balance, and the punches of its first day. */
export function Evidence({ request: { type, day, credits } }: { request: RequestInContext }) {
  const punches = day?.punches
    .map((punch) => `${punch.type === 'in' ? 'In' : 'Out'} ${formatTime(punch.at)}`)
    .join(' · ');
  return (
    <>
      {credits && (
        <Inset title="Leave balance">
          <Text variant="strong" color={credits.available < 0 ? 'danger' : 'ink'}>
            {describeCredits(credits)}
          </Text>
        </Inset>
      )}
      {day && (type !== 'leave' || day.punches.length > 0) && (
        <Inset title={`${formatDay(day.date)} · ${day.shift.name}, ${formatHours(day.shift)}`}>
          <Text variant="strong">{punches || 'No punches'}</Text>
          <DayPills day={day} />
        </Inset>
      )}
    </>
  );
}

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider, Stack } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import type { TimeRecord } from '@/shared/api/time-records';
import { formatHours, formatMinutes, formatTime } from '@/shared/format';
import { DayBar, DayBarLegend } from './day-bar';
import { DayPills } from './day-pills';

const MINUTES = [
  ['Regular', 'regularMin'],
  ['Late', 'lateMin'],
  ['Undertime', 'undertimeMin'],
  ['Overtime', 'otMin'],
  ['Approved overtime', 'approvedOtMin'],
  ['Night differential', 'nightDiffMin'],
] as const;

export function DayFigures({ day }: { day: TimeRecord }) {
  return (
    <Card title={day.shift.name} subtitle={formatHours(day.shift)}>
      {(day.firstIn ?? day.lastOut) && (
        <Stack gap={8}>
          <DayBar day={day} />
          <DayBarLegend day={day} />
        </Stack>
      )}
      <DayPills day={day} />
      <Fact label="In" value={day.firstIn && formatTime(day.firstIn)} />
      <Fact label="Out" value={day.lastOut && formatTime(day.lastOut)} />
      <Divider />
      {MINUTES.map(([label, field]) => (
        <Fact key={field} label={label} value={formatMinutes(day[field])} />
      ))}
      {day.restDay && day.firstIn && (
        <Banner message="On a rest day the shift starts at the first clock-in, so there is no lateness or undertime." />
      )}
      {day.locked && (
        <Banner
          tone="neutral"
          message="This day is locked, because its payroll is posted. A correction is paid on the next payslip."
        />
      )}
    </Card>
  );
}

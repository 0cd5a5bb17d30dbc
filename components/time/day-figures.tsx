import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider, Stack } from '@/components/ui/layout';
import { Amount, Fact, ListRow } from '@/components/ui/rows';
import type { DayDetail } from '@/shared/api/time-records';
import { clockAt } from '@/shared/company-time';
import { explainOvertimeRate } from '@/shared/day-wording';
import { formatHours, formatMinutes } from '@/shared/format';
import { wordTotalsOf } from '@/shared/pay-wording/time-totals';
import { t } from '@/shared/translate';
import { DayBar, DayBarLegend } from './day-bar';
import { DayPills } from './day-pills';
import { asItStands, formatIntervalOn, formatTimeOn, hasTimes, minutesIn } from './day-times';

function figuresOf(day: DayDetail) {
  const figures = [
    { label: t('Regular'), minutes: day.regularMin, always: true },
    { label: t('Late'), minutes: day.lateMin, always: true },
    { label: t('Undertime'), minutes: day.undertimeMin, always: true },
    { label: t('Clocked out during the shift'), minutes: day.gapMin },
    { label: t('Overtime clocked'), minutes: day.otMin },
    { label: t('Approved overtime'), minutes: day.approvedOtMin },
    { label: t('Paid overtime'), minutes: day.paidOtMin, always: true },
    { label: t('Night differential'), minutes: day.nightDiffMin, always: true },
  ];
  return figures.filter(({ minutes, always }) => always || minutes > 0);
}

function Stretches({ day: { date, stretches, offices } }: { day: DayDetail }) {
  const officeOf = (id: string | null) => offices.find((office) => office.id === id)?.name;
  // The in and the out already say all that there is to say of a single one.
  if (stretches.length < 2 && !stretches.some(({ officeId }) => officeOf(officeId))) return null;
  return stretches.map((stretch) => (
    <ListRow
      key={stretch.from}
      icon="time-outline"
      color="green"
      title={formatIntervalOn(date, stretch)}
      detail={officeOf(stretch.officeId)}
      trailing={<Amount value={formatMinutes(minutesIn([stretch]))} />}
    />
  ));
}

/** How the day was measured, where that is not plain from its figures. */
function noteOn({ hours, firstIn, suspension, gapMin, gapsUnpaid, employed }: DayDetail) {
  if (!employed) return undefined;
  if (!hours && firstIn) return t('On a day off only clocked time counts, so there is no lateness or undertime.');
  if (suspension) return t('Time lost to a suspension is not absence, lateness or undertime.');
  if (gapsUnpaid && gapMin > 0) return t('Time clocked out counts as the break, and any more of it is not paid.');
  return undefined;
}

/** The day as it now stands. */
export function DayFigures({ day: record }: { day: DayDetail }) {
  const day = asItStands(record);
  if (day.totals) return <Banner title={t('From totals')} message={wordTotalsOf(day.totals)} />;
  const { date, hours, shift } = day;
  const hoursMoved = hours && (clockAt(hours.from) !== shift.start || clockAt(hours.to) !== shift.end);
  const note = [noteOn(day), explainOvertimeRate(day)].filter(Boolean).join(' ');
  return (
    <Card title={shift.name} subtitle={hours ? formatHours(shift) : t('No set hours on this day')}>
      {hasTimes(day) && (
        <Stack gap={8}>
          <DayBar day={day} />
          <DayBarLegend day={day} />
        </Stack>
      )}
      <DayPills day={day} />
      {hoursMoved && <Fact label={t('Hours owed')} value={formatIntervalOn(date, hours)} />}
      <Fact label={t('In')} value={day.firstIn && formatTimeOn(date, day.firstIn)} />
      <Fact label={t('Out')} value={day.lastOut && formatTimeOn(date, day.lastOut)} />
      <Stretches day={day} />
      <Divider />
      {figuresOf(day).map(({ label, minutes }) => (
        <Fact key={label} label={label} value={formatMinutes(minutes)} />
      ))}
      {!!note && <Banner message={note} />}
    </Card>
  );
}

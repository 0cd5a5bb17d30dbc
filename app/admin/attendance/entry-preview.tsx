import { DayBar } from '@/components/time/day-bar';
import { DayPills } from '@/components/time/day-pills';
import { hasTimes } from '@/components/time/day-times';
import { MovableTime } from '@/components/time/movable-time';
import { Banner } from '@/components/ui/banner';
import { Stack } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import type { attendanceApi } from '@/shared/api/attendance';
import type { PunchType } from '@/shared/api/punches';
import type { Received } from '@/shared/contract/route';
import { formatDay, formatMinutes } from '@/shared/format';

type Preview = Received<typeof attendanceApi.previewEntry>;

/** Says which of the punches would not count for the day on which they are entered. It is empty if all would. */
export function warningOf({ punches, after: { date } }: Preview) {
  return punches
    .filter(({ countsOn }) => countsOn !== date)
    .map(({ type, countsOn, repeats }) => {
      if (repeats) return `The ${type} repeats one that is already there, and would add nothing.`;
      if (countsOn) return `The ${type} would count for ${formatDay(countsOn)}, not for ${formatDay(date)}.`;
      return `The ${type} would count for no day, until approved overtime or a rostered shift reaches it.`;
    })
    .join(' ');
}

interface Props {
  preview: Preview;
  /** Puts a punch so many days after the shift day. */
  onMove: (type: PunchType, days: number) => void;
}

/** The dates that the typed times mean, and the day that they would give. */
export function EntryPreview({ preview, onMove }: Props) {
  const { punches, after } = preview;
  const warning = warningOf(preview);
  return (
    <Stack gap={10}>
      {punches.map(({ type, at }) => (
        <MovableTime
          key={type}
          label={type === 'in' ? 'In' : 'Out'}
          at={at}
          shiftDay={after.date}
          onMove={(days) => onMove(type, days)}
        />
      ))}
      {warning !== '' && <Banner tone="warning" message={warning} />}
      {hasTimes(after) && <DayBar day={after} />}
      <Fact label="Regular time after saving" value={formatMinutes(after.regularMin)} />
      <DayPills day={after} />
    </Stack>
  );
}

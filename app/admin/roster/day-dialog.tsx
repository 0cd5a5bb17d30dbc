import { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { CheckField, ChipsField, RecordField } from '@/components/form/picked-fields';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { officeApi } from '@/shared/api/offices';
import { assignment } from '@/shared/api/roster-board';
import { shiftApi } from '@/shared/api/shifts';
import { calendarDate } from '@/shared/contract/fields';
import { formatDay } from '@/shared/format';
import { assignmentOf } from '@/shared/roster/assignments';
import { formatShiftHours } from '@/shared/shift-wording';
import type { BoardCell } from './board-days';
import { describeDay, formatShortDay } from './tile';
import { type Board, changeCells } from './use-board';
import { warningsOn } from './warnings';

const change = assignment.extend({ dates: z.array(calendarDate).min(1, 'Choose at least one day.') });

function DayFacts(cell: BoardCell) {
  const { day } = cell;
  return (
    <>
      <Text>
        {formatDay(day.date)}: {describeDay(day)}.{day.hasShift && ` ${formatShiftHours(day.shift)}.`}
      </Text>
      {warningsOn(cell).map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
    </>
  );
}

/** All that a brush or a drag can do to a day, as a form. */
export function DayDialog({ person, day, board }: BoardCell & { board: Board }) {
  const onClose = () => board.setOpened(undefined);
  const closing = (action: () => unknown) => () => {
    action();
    onClose();
  };
  const form = useApiForm(
    change,
    async ({ dates, ...entry }) => {
      const days = person.days.filter(({ date }) => dates.includes(date));
      changeCells(days.map((each) => ({ person, day: each, after: assignmentOf(entry) })));
      onClose();
    },
    { dates: [day.date], ...day.rostered },
  );
  if (!day.changeable)
    return (
      <Dialog title={person.name} onClose={onClose}>
        <DayFacts person={person} day={day} />
        <Banner message="This day is another office’s to set." />
      </Dialog>
    );

  const { control } = form;
  const asksForOffice = board.choices.offices.length > 1 || (day.officeName !== null && !person.basedElsewhere);
  const small = { kind: 'secondary', size: 'small', grow: true } as const;
  return (
    <FormDialog title={`Roster ${person.name}`} form={form} submitLabel="Save" onClose={onClose}>
      <DayFacts person={person} day={day} />
      <Row wrap gap={6}>
        <Button {...small} label="Swap…" onPress={closing(() => board.setSwapping({ person, day }))} />
        <Button {...small} label="Copy" onPress={closing(board.copySelected)} />
        <Button {...small} label="Paste" onPress={closing(board.pasteIntoSelected)} />
      </Row>
      {person.basedElsewhere && (
        <Banner message="They are based at another office, which sets their rest days. A shift that you give them is worked at yours." />
      )}
      <ChipsField
        control={control}
        name="dates"
        label="Days"
        options={person.days
          .filter(({ changeable }) => changeable)
          .map(({ date }) => ({ value: date, label: formatShortDay(date) }))}
      />
      <RecordField
        control={control}
        name="shiftId"
        label="Shift"
        api={shiftApi}
        placeholder="As usual"
        hint="With no shift and no rest day, the days have their usual hours."
      />
      {asksForOffice && (
        <RecordField
          control={control}
          name="officeId"
          label="Office"
          api={officeApi}
          placeholder="As usual"
          hint="They can clock in there on these days, even if it isn’t one of theirs."
        />
      )}
      <CheckField
        control={control}
        name="restDay"
        label="Rest day"
        hint="Work on it earns rest-day pay. Choose a shift too if they are called in."
      />
    </FormDialog>
  );
}

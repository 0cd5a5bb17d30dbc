import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { TextGrid } from '@/components/grid/text-grid';
import type { Edit, TextRow } from '@/components/grid/use-text-grid';
import { dayHeading } from '@/components/time/date-words';
import { Button } from '@/components/ui/button';
import { FoldingCard } from '@/components/ui/folding-card';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { useIsDesktop } from '@/hooks/use-theme';
import { countOf, formatMinutes } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { SaveBar } from './save-bar';
import { SheetPage, type ShownCutoff, useSheetChoice } from './sheet-page';
import { asAbsent, asPresent, type DayCell, useTypedDays } from './use-typed-days';

const WHAT_TO_TYPE = {
  '8-5, 8:15-12 1-5, 22-6, 8a-5p':
    'Ins and outs. The shift tells morning from evening. Write ? for one that is missing.',
  'P or A': 'Present as scheduled, or absent. With several cells selected, it marks their empty workdays.',
  '8-7 OT': 'Approves the overtime too, if your role may.',
};
const KEYS = {
  'Arrows, Tab and Enter': 'Move. With Shift, the arrows select. Ctrl+A selects all, and F2 edits in place.',
  'Ctrl+D, Ctrl+R and Ctrl+Z': 'Fill down, fill right, and undo.',
  'Ctrl+V':
    'Pastes from Excel, with one, two or four columns a day. Lines may begin with a name or an employee number.',
};

export function TimesheetScreen({ route: { params } }: StaticScreenProps<ShownCutoff>) {
  const { navigate } = useNavigation();
  const desktop = useIsDesktop();
  const { people, input } = useSheetChoice();
  const days = useTypedDays(input);
  const { query, sheet } = days;
  const { active } = sheet;

  function totalsOf({ cells }: TextRow<DayCell>) {
    if (!cells.some(Boolean)) return 'No shift yet';
    const counted = cells.flatMap((cell) => (cell && days.countsOf(cell, sheet.textOf(cell))) ?? []);
    const worked = counted.filter(({ regularMin }) => regularMin);
    return `${countOf(worked.length, 'day')} · ${formatMinutes(sumOf(worked, ({ regularMin }) => regularMin))}`;
  }

  const action = (label: string, edit: (cells: Edit<DayCell>[]) => Edit<DayCell>[]) => (
    <Button
      kind="secondary"
      size="small"
      label={label}
      onPress={() => {
        sheet.editSelected(edit);
        if (desktop) sheet.cursor.refocus(sheet.selection.active);
      }}
    />
  );

  return (
    <Screen
      wide
      back
      eyebrow="Time"
      title="Timesheet"
      subtitle="Select all, mark them present, and type only the exceptions, such as 8:15-5."
      actions={
        <Button
          kind="secondary"
          size="small"
          icon="calculator-outline"
          label="Totals only"
          onPress={() => navigate('TimeTotals', { payGroupId: params?.payGroupId, period: params?.period })}
        />
      }
      footer={
        <SaveBar noun="day" {...days}>
          {action(desktop ? 'Present as scheduled' : 'Present', asPresent)}
          {action('Absent', asAbsent)}
          {query.data?.rows.some((row) => row.mayApproveOvertime) &&
            action('Approve overtime', days.withOvertimeApproved)}
          <Button
            kind="secondary"
            size="small"
            label="Open the day"
            disabled={!active}
            onPress={() =>
              active && navigate('AttendanceDay', { employeeId: active.employeeId, date: active.day.date })
            }
          />
        </SaveBar>
      }
    >
      <SheetPage query={query} people={people}>
        <TextGrid
          sheet={sheet}
          label="Timesheet"
          headings={days.dates.map(dayHeading)}
          cellWidth={{ table: 62, phone: 110 }}
          detailOf={totalsOf}
          lookOf={days.lookOf}
        />
      </SheetPage>
      <FoldingCard title="How to type" subtitle="Times, overtime, keys and pasting">
        {Object.entries({ ...WHAT_TO_TYPE, ...(desktop && KEYS) }).map(([title, detail]) => (
          <ListRow key={title} title={title} detail={detail} />
        ))}
      </FoldingCard>
    </Screen>
  );
}

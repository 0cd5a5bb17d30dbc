import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SuspendWorkButton } from '@/app/admin/schedules/suspensions';
import { Pager } from '@/components/records/pager';
import { CutoffSwitcher } from '@/components/time/cutoff-switcher';
import { markOf, MARKS } from '@/components/time/day-mark';
import { MarkLegend, MarkTile } from '@/components/time/mark-tile';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { type RowOf, useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useIsDesktop } from '@/hooks/use-theme';
import { attendanceApi, NO_PAY_GROUP } from '@/shared/api/attendance';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { type CalendarDate, datesIn } from '@/shared/calendar';
import { countOf, formatMinutes } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { NOBODY_MATCHES, usePeopleFilter } from './people-filter';
import { PeopleGrid } from './people-grid';
import { type Absence, absencesToReview, ReviewAbsencesDialog } from './review-absences';

type Shown = {
  payGroupId?: string;
  period?: CalendarDate;
  only?: 'exceptions';
};

const WHO = [
  { value: false, label: 'Everyone' },
  { value: true, label: 'With exceptions' },
];
const UNGROUPED = { value: NO_PAY_GROUP, label: 'No pay group' };
const ALL_CLEAR = {
  icon: 'checkmark-done',
  title: 'No exceptions',
  message: 'Nobody here has a day left to correct or review.',
} as const;
const NOBODY = {
  icon: 'people',
  title: 'Nobody in this cutoff',
  message: 'People show here once they are hired. Try another cutoff or pay group.',
} as const;

const WITHOUT_SHIFT = { ...MARKS.faulty, label: 'Punched with no shift' };

type Person = RowOf<typeof attendanceApi.grid>;

const marksOf = ({ days, punchedWithoutShift }: Person) => [
  ...days.map((day) => ({ date: day.date, mark: markOf(day) })),
  ...punchedWithoutShift.map((date) => ({ date, mark: WITHOUT_SHIFT })),
];

function totalsOf({ days, punchedWithoutShift }: Person) {
  if (punchedWithoutShift.length) return 'No shift yet, so their punches don’t count';
  if (!days.length) return 'No shift yet';
  const exceptions = days.filter((day) => openExceptionsOf(day).length).length;
  const worked = formatMinutes(sumOf(days, (day) => day.regularMin));
  return exceptions ? `${worked} · ${countOf(exceptions, 'exception')}` : worked;
}

export function AttendanceScreen({ route }: StaticScreenProps<Shown | undefined>) {
  const { navigate } = useNavigation();
  const [, show] = useScreenParams();
  const onlyExceptions = route.params?.only === 'exceptions';
  const shown = { payGroupId: route.params?.payGroupId, period: route.params?.period, onlyExceptions };
  const { filter, narrowed, offset, onMove, renderControls } = usePeopleFilter(shown);
  const query = useApi(attendanceApi.grid, { ...shown, ...filter, offset }, { keepPrevious: true });
  const { data } = query;
  const groups = data?.payGroups ?? [];
  const mayCorrect = useAccess().mayCall(attendanceApi.review);
  const absences = data?.rows.flatMap(absencesToReview) ?? [];
  const [reviewing, setReviewing] = useState<Absence[]>();
  const open = ({ id, days }: Person, date: CalendarDate) =>
    days.length ? navigate('AttendanceDay', { employeeId: id, date }) : navigate('Employee', { id, tab: 'time' });
  const desktop = useIsDesktop();
  const foldsGroup = !desktop && groups.length < 2 && !shown.payGroupId;
  const groupFilter = data && groups.length > 0 && (
    <Select
      compact
      label="Pay group"
      options={[...groups.map(({ id, name }) => ({ value: id, label: name })), UNGROUPED]}
      value={data.payGroupId ?? NO_PAY_GROUP}
      onChange={(payGroupId) => show({ payGroupId })}
    />
  );
  return (
    <Screen
      wide
      eyebrow="Time"
      title="Attendance"
      subtitle={
        data?.exceptionDays
          ? `${countOf(data.exceptionDays, 'exception')} among ${countOf(data.peopleWithExceptions, 'person', 'people')}, listed first.`
          : `Open a day to ${mayCorrect ? 'see or correct' : 'see'} its punches.`
      }
      actions={
        <>
          {mayCorrect && (
            <Button
              kind="secondary"
              size="small"
              icon="grid-outline"
              label="Timesheet"
              onPress={() => navigate('Timesheet', { payGroupId: shown.payGroupId, period: shown.period })}
            />
          )}
          <SuspendWorkButton />
          <Button
            kind="secondary"
            size="small"
            icon="people-outline"
            label="Who is in"
            onPress={() => navigate('WhoIsIn')}
          />
        </>
      }
    >
      <Row wrap gap={8}>
        {data && <CutoffSwitcher inToolbar sheet={data} onChange={(period) => show({ period })} />}
        {!foldsGroup && groupFilter}
        <Chips
          label="Show"
          options={WHO}
          chosen={onlyExceptions}
          onPress={(only) => show({ only: only ? 'exceptions' : undefined })}
        />
      </Row>
      <Row wrap gap={8}>
        {renderControls(foldsGroup && groupFilter)}
        {mayCorrect && absences.length > 0 && (
          <Button
            kind="secondary"
            size="small"
            icon="checkmark-done"
            label={`Review ${countOf(absences.length, 'absence')}`}
            onPress={() => setReviewing(absences)}
          />
        )}
      </Row>
      <QueryView query={query}>
        {(grid) =>
          grid.total ? (
            <Pager offset={offset} total={grid.total} onMove={onMove}>
              {desktop && <MarkLegend />}
              <PeopleGrid
                label="Attendance"
                dates={datesIn(grid)}
                today={grid.today}
                cellWidth={30}
                rows={grid.rows.map((person) => ({
                  id: person.id,
                  name: person.name,
                  detail: totalsOf(person),
                  cells: marksOf(person).map(({ date, mark }) => ({
                    date,
                    label: mark?.label ?? 'Nothing yet',
                    tile: (dated) => <MarkTile mark={mark} date={dated ? date : undefined} />,
                    onPress: () => open(person, date),
                  })),
                }))}
              />
              {!desktop && <MarkLegend />}
            </Pager>
          ) : (
            <Card>
              <EmptyState {...(onlyExceptions ? ALL_CLEAR : narrowed ? NOBODY_MATCHES : NOBODY)} />
            </Card>
          )
        }
      </QueryView>
      {reviewing && <ReviewAbsencesDialog absences={reviewing} onClose={() => setReviewing(undefined)} />}
    </Screen>
  );
}

import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pager } from '@/components/records/pager';
import { CutoffSwitcher } from '@/components/time/cutoff-switcher';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useAction, useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { rosterApi } from '@/shared/api/roster';
import { addDays, type CalendarDate, datesIn } from '@/shared/calendar';
import { countOf } from '@/shared/format';
import { NOBODY_MATCHES, usePeopleFilter } from './people-filter';
import { PeopleGrid } from './people-grid';
import { RosterDialog, type RosterTarget } from './roster-dialog';
import { describeRosterDay, RosterTile } from './roster-tile';
import { useRosterNotice } from './use-roster-notice';

const NOBODY = {
  icon: 'people',
  title: 'Nobody to roster',
  message: 'People show here once they are hired and have a usual shift.',
} as const;

function detailOf({ days, employeeNo, basedElsewhere }: RosterTarget['person']) {
  if (basedElsewhere) return 'Based at another office';
  return days.length ? employeeNo : 'Needs a usual shift first';
}

export function RosterScreen({ route }: StaticScreenProps<{ week?: CalendarDate } | undefined>) {
  const { navigate } = useNavigation();
  const [, show] = useScreenParams();
  const { filter, narrowed, offset, onMove, renderControls } = usePeopleFilter();
  const query = useApi(rosterApi.week, { week: route.params?.week, ...filter, offset }, { keepPrevious: true });
  const { data } = query;
  const [target, setTarget] = useState<RosterTarget>();
  const showResult = useRosterNotice();
  const copy = useAction((week: CalendarDate) => call(rosterApi.copyLastWeek, { week, ...filter }), {
    confirm: {
      title: 'Copy last week?',
      message: `For the ${countOf(data?.total ?? 0, 'person', 'people')} listed, this week’s rostered days are replaced by those of the week before.`,
      action: 'Copy',
    },
    onDone: (reply) =>
      showResult(
        reply.changed ? `${countOf(reply.changed, 'day')} changed` : 'The two weeks were already the same',
        reply,
      ),
  });
  return (
    <Screen
      wide
      eyebrow="Time"
      title="Roster"
      subtitle="Choose a day to change it. Pins mark changes."
      actions={
        data &&
        data.total > 0 && (
          <>
            <Button
              kind="secondary"
              size="small"
              icon="copy-outline"
              label="Copy last week"
              busy={copy.busy}
              disabled={query.isPlaceholderData}
              onPress={() => copy.run(data.start)}
            />
            <Button
              size="small"
              icon="repeat"
              label="Add rotation"
              onPress={() => navigate('Rotation', { from: data.start })}
            />
          </>
        )
      }
    >
      <Row wrap gap={8}>
        {data && (
          <CutoffSwitcher
            inToolbar
            noun="week"
            sheet={{ ...data, previous: addDays(data.start, -7), next: addDays(data.start, 7) }}
            onChange={(week) => show({ week })}
          />
        )}
        {renderControls()}
      </Row>
      <QueryView query={query}>
        {(week) =>
          week.total ? (
            <Pager offset={offset} total={week.total} onMove={onMove}>
              <PeopleGrid
                label="Roster"
                dates={datesIn(week)}
                today={week.today}
                cellWidth={98}
                rows={week.rows.map((person) => ({
                  ...person,
                  detail: detailOf(person),
                  cells: person.days.map((day) => ({
                    date: day.date,
                    label: describeRosterDay(day),
                    tile: (dated) => <RosterTile day={day} dated={dated} />,
                    onPress: day.changeable ? () => setTarget({ person, day }) : undefined,
                  })),
                }))}
              />
            </Pager>
          ) : (
            <Card>
              <EmptyState {...(narrowed ? NOBODY_MATCHES : NOBODY)} />
            </Card>
          )
        }
      </QueryView>
      {target && <RosterDialog {...target} onClose={() => setTarget(undefined)} />}
    </Screen>
  );
}

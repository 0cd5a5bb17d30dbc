import { type StaticScreenProps, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { NOBODY_MATCHES, usePeopleFilter } from '@/app/admin/attendance/people-filter';
import { Pager } from '@/components/records/pager';
import { CutoffSwitcher } from '@/components/time/cutoff-switcher';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SideScroll } from '@/components/ui/side-scroll';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { LIVE, useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useIsDesktop } from '@/hooks/use-theme';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { confirmDiscard } from '@/lib/confirm';
import { SEES_PAY } from '@/shared/access';
import { type BoardPerson, rosterBoardApi } from '@/shared/api/roster-board';
import { addDays, type CalendarDate, datesIn, weekHolding } from '@/shared/calendar';
import type { Choices } from './board-days';
import { RosterBoard } from './board';
import { DayDialog } from './day-dialog';
import { DraftBar } from './draft-bar';
import { forgetSteps, useDraft } from './draft-store';
import { Palette } from './palette';
import { Legend, WeekSummary } from './summary';
import { useBoard } from './use-board';
import { useChoices } from './use-choices';
import { RestWarnings } from './warnings';
import { WeekActions } from './week-actions';

const NOBODY = {
  icon: 'people',
  title: 'Nobody to roster',
  message: 'People show here once they are hired and have a usual shift.',
} as const;
const NO_ROWS: BoardPerson[] = [];
const NO_CHOICES: Choices = { shifts: [], offices: [] };

/** Edits are saved as they are made, so leaving asks only while some could not be. */
function useUnsavedGuard() {
  const navigation = useNavigation();
  useUnloadWarning(useDraft(({ unsaved }) => unsaved.length > 0));
  usePreventRemove(
    useDraft(({ failure }) => failure !== undefined),
    async ({ data }) => {
      if (await confirmDiscard()) navigation.dispatch(data.action);
    },
  );
  useEffect(() => forgetSteps, []);
}

export function RosterScreen({ route }: StaticScreenProps<{ week?: CalendarDate } | undefined>) {
  const { navigate } = useNavigation();
  const [, show] = useScreenParams();
  const desktop = useIsDesktop();
  const seesPay = useAccess().holds(SEES_PAY);
  const { filter, narrowed, offset, onMove, renderControls } = usePeopleFilter();
  const asked = route.params?.week;
  const query = useApi(rosterBoardApi.week, { week: asked, ...filter, offset }, { ...LIVE, keepPrevious: true });
  const { data } = query;
  // While another week loads, the buttons are already for that one.
  const week = query.isPlaceholderData && asked ? weekHolding(asked).start : (data?.start ?? '');
  const scope = { ...filter, week };
  const hasPeople = data !== undefined && data.total > 0;
  const beside = { ...LIVE, keepPrevious: true, enabled: hasPeople };
  const headcount = useApi(rosterBoardApi.headcount, { week, officeId: filter.officeId }, beside).data;
  const cost = useApi(rosterBoardApi.cost, scope, { ...beside, enabled: hasPeople && seesPay }).data;
  const choices = useChoices();
  const board = useBoard(data?.rows ?? NO_ROWS, data ? datesIn(data) : [], choices.data ?? NO_CHOICES);
  useUnsavedGuard();

  const actions = hasPeople && (
    <WeekActions scope={scope} hasDraft={data.draft.days > 0} isLoading={query.isPlaceholderData} />
  );
  const footer = hasPeople && (
    <Stack gap={8}>
      <Palette board={board} />
      <DraftBar
        scope={{ ...scope, andLater: false }}
        draft={data.draft}
        hasLaterDraft={data.hasLaterDraft}
        onPublish={() =>
          navigate('PublishRoster', { ...scope, weeks: data.hasLaterDraft && !data.draft.days ? 'all' : undefined })
        }
      />
    </Stack>
  );
  return (
    <Screen
      wide
      eyebrow="Time"
      title="Roster"
      subtitle="Pick a shift below, and paint days."
      actions={desktop && actions}
      footer={footer}
    >
      {!desktop && actions && (
        <SideScroll>
          <Row gap={8}>{actions}</Row>
        </SideScroll>
      )}
      <Row wrap gap={8}>
        {data && (
          <CutoffSwitcher
            inToolbar
            noun="week"
            sheet={{ ...weekHolding(week), previous: addDays(week, -7), next: addDays(week, 7) }}
            onChange={(chosen) => show({ week: chosen })}
          />
        )}
        {renderControls()}
      </Row>
      <QueryView query={query}>
        {(shown) =>
          shown.total ? (
            <QueryView query={choices}>
              {() => (
                <>
                  <WeekSummary week={shown} headcount={headcount} cost={cost} />
                  <Pager offset={offset} total={shown.total} onMove={onMove}>
                    <RosterBoard
                      board={board}
                      today={shown.today}
                      counts={headcount?.tooMany ? undefined : headcount?.counts}
                      costOf={(person) => cost?.people.find(({ id }) => id === person.id)?.withDraft}
                    />
                  </Pager>
                  <RestWarnings
                    rows={shown.rows.flatMap(({ name, warnings }) => warnings.map((warning) => ({ name, warning })))}
                  />
                  <Legend />
                </>
              )}
            </QueryView>
          ) : (
            <Card>
              <EmptyState {...(narrowed ? NOBODY_MATCHES : NOBODY)} />
            </Card>
          )
        }
      </QueryView>
      {board.opened && <DayDialog {...board.opened} board={board} />}
    </Screen>
  );
}

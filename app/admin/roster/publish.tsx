import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { WritePreview } from '@/components/effect/write-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useIsDesktop } from '@/hooks/use-theme';
import { call } from '@/lib/api';
import { serverToday } from '@/lib/server-date';
import { type DraftEntry, rosterDraftApi, type WeekOfPeople } from '@/shared/api/roster-board';
import { weekHolding } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';
import { countOf, formatDay, formatRange } from '@/shared/format';
import { describeDuty } from '@/shared/roster-wording';
import { describeDraft, DiscardButton } from './draft-bar';
import { forgetSteps } from './draft-store';
import { RestWarnings } from './warnings';

type Review = Received<typeof rosterDraftApi.review>;

const BRIEFLY = { withHours: false };
const WEEKS = [
  { value: undefined, label: 'This week' },
  { value: 'all', label: 'Later weeks too' },
];

const people = (count: number) => countOf(count, 'person', 'people');

function OvertakenDays({ overtakenDays }: Review) {
  const draftAgain = useAction((entry: DraftEntry) => call(rosterDraftApi.set, { entries: [entry] }));
  if (!overtakenDays.length) return null;
  return (
    <Card
      title="Changed since they were drafted"
      subtitle="As by a swap or a colleague. These days stay as they are now."
    >
      {overtakenDays.map(({ employeeId, name, change: { date, before, after }, entry }) => (
        <ListRow
          key={employeeId + date}
          title={`${name}, ${formatDay(date)}`}
          detail={`Now: ${describeDuty(before, BRIEFLY)}. Drafted: ${describeDuty(after, BRIEFLY)}.`}
          trailing={
            <Button
              kind="secondary"
              size="small"
              label="Use the draft"
              disabled={draftAgain.busy}
              onPress={() => draftAgain.run(entry)}
            />
          }
        />
      ))}
    </Card>
  );
}

function ReplacedApprovals({ replacedApprovals }: Review) {
  if (!replacedApprovals.length) return null;
  return (
    <Banner
      tone="warning"
      title="This replaces a swap or a change that was approved"
      message={replacedApprovals.map(({ name, date }) => `${name}, ${formatDay(date)}`).join('\n')}
    />
  );
}

function Changes({ changes, told }: Review) {
  if (!told) return <Banner message="Nobody’s hours change, so nobody gets a message." />;
  return (
    <Card title="What changes" subtitle={`${people(told)} will get a message.`}>
      {changes.map(({ employeeId, name, days }) => (
        <Stack key={employeeId} gap={2}>
          <Text variant="strong">{name}</Text>
          {days.rows.map(({ date, before, after }) => (
            <Text key={date} variant="caption">
              {formatDay(date)}: <Text variant="label">{describeDuty(after, BRIEFLY)}</Text>, was{' '}
              {describeDuty(before, BRIEFLY)}
            </Text>
          ))}
          {days.total > days.rows.length && (
            <Text variant="caption">And {countOf(days.total - days.rows.length, 'more day')}.</Text>
          )}
        </Stack>
      ))}
      {told > changes.length && <Text color="muted">And {countOf(told - changes.length, 'other')}.</Text>}
    </Card>
  );
}

export function PublishRosterScreen({
  route,
}: StaticScreenProps<Partial<WeekOfPeople & { weeks: 'all' }> | undefined>) {
  const { goBack } = useNavigation();
  const [, show] = useScreenParams();
  const desktop = useIsDesktop();
  const showUndoable = useUndoNotice();
  const { weeks, week = serverToday(), ...filter } = route.params ?? {};
  const scope = { ...filter, week, andLater: weeks === 'all' };
  const query = useApi(rosterDraftApi.review, scope, { refetchOnMount: 'always' });
  const review = query.data;
  const hasDays = Boolean(review?.days) && !query.isFetching;
  const look = usePreviewedWrite(rosterDraftApi.publish, { ...scope, digest: review?.digest }, { enabled: hasDays });
  const publish = useAction(look.save, {
    onDone(reply) {
      forgetSteps();
      showUndoable(reply.told ? `Published, and ${people(reply.told)} told` : 'Published', reply);
      goBack();
    },
  });
  const footer = review && review.days + review.overtaken > 0 && (
    <Row wrap gap={8} justify="flex-end">
      <DiscardButton scope={scope} draft={review} onDone={goBack} />
      <Button
        grow={!desktop}
        icon="paper-plane-outline"
        label="Publish"
        busy={publish.busy}
        disabled={!hasDays || !look.preview}
        onPress={publish.run}
      />
    </Row>
  );
  return (
    <Screen
      back
      eyebrow="Roster"
      title="Publish"
      subtitle={
        review &&
        `${formatRange(weekHolding(scope.week))}${scope.andLater ? ' and later' : ''}: ${describeDraft(review)}.`
      }
      footer={footer}
    >
      <QueryView query={query}>
        {(draft) => (
          <>
            {draft.hasLaterDraft && (
              <Chips label="Weeks" options={WEEKS} chosen={weeks} onPress={(chosen) => show({ weeks: chosen })} />
            )}
            <OvertakenDays {...draft} />
            <ReplacedApprovals {...draft} />
            <RestWarnings {...draft.warnings} />
            {draft.shortNotice > 0 && (
              <Banner
                message={`This changes a rest day of ${people(draft.shortNotice)} with less than a week’s notice. The Labor Code’s rules ask for a week, so agree it with them.`}
              />
            )}
            {draft.days ? (
              <>
                <WritePreview look={look} />
                <Changes {...draft} />
              </>
            ) : (
              <Card>
                <EmptyState
                  icon="checkmark-done"
                  title="Nothing to publish"
                  message="Change days on the board first."
                />
              </Card>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { FirstRows } from '@/app/admin/imports/lists';
import { WritePreview } from '@/components/effect/write-preview';
import { Labelled } from '@/components/form/labelled';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Grid, Row } from '@/components/ui/layout';
import { MomentPicker } from '@/components/ui/moment-picker';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useAction, useApi } from '@/hooks/use-api';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { heldTapApi, TAP_CLOCKS, TAP_HOLDS } from '@/shared/api/terminals';
import { codesOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import type { Received, Sent } from '@/shared/contract/route';
import { countOf, formatDay, formatInstant, formatRange, formatTime } from '@/shared/format';
import { punches, WHY_HELD } from './wording';

type Choice = Sent<typeof heldTapApi.list>;
type Held = Received<typeof heldTapApi.list>;

const OBSTACLES = {
  not_employed: {
    label: 'Not employed then',
    advice:
      'Some are outside the employment of their number’s holder. Correct the dates, or give the number to its owner.',
  },
  no_time: {
    label: 'Time not known',
    advice:
      'Some have no time that can be right by this clock. Try the other, or enter them by hand and discard these.',
  },
};

const ENDS = { start: 'First day', end: 'Last day' };

function Choices({ choice, isRange }: { choice: Choice; isRange: boolean }) {
  const [, setParams] = useScreenParams();
  if (!isRange && choice.hold !== 'clock') return null;
  return (
    <Card>
      {isRange && (
        <Grid columnWidth={200}>
          {codesOf(ENDS).map((end) => (
            <Labelled key={end} label={ENDS[end]}>
              <MomentPicker
                mode="date"
                label={ENDS[end]}
                value={choice[end]}
                onChange={(date) => date && setParams({ [end]: date })}
              />
            </Labelled>
          ))}
        </Grid>
      )}
      {choice.hold === 'clock' && (
        <Labelled label="Times that count" hint="A terminal that is in touch sends each punch within seconds.">
          <Chips
            label="Times that count"
            options={optionsOf(TAP_CLOCKS)}
            chosen={choice.timeBy ?? 'server'}
            onPress={(timeBy) => setParams({ timeBy })}
          />
        </Labelled>
      )}
    </Card>
  );
}

function People({ held: { taps, people }, day }: { held: Held; day: string | undefined }) {
  const timeOf = (at: string) => (dateAt(at) === day ? formatTime(at) : formatInstant(at));
  const found = new Set(people.rows.flatMap((person) => person.taps.rows.flatMap(({ obstacle }) => obstacle ?? [])));
  return (
    <Card title={`${punches(taps)} of ${countOf(people.total, 'person', 'people')}`}>
      {[...found].map((obstacle) => (
        <Banner key={obstacle} tone="warning" message={OBSTACLES[obstacle].advice} />
      ))}
      <FirstRows page={people}>
        {({ employeeName, taps: { rows, total } }) => {
          const obstacle = rows.find((tap) => tap.obstacle)?.obstacle;
          const more = total > rows.length ? [`and ${total - rows.length} more`] : [];
          return (
            <ListRow
              title={employeeName}
              detail={[...rows.map(({ at }) => timeOf(at)), ...more].join(' · ')}
              trailing={obstacle && <Pill tone="warning" label={OBSTACLES[obstacle].label} />}
            />
          );
        }}
      </FirstRows>
    </Card>
  );
}

export function HeldTapsScreen({ route: { params: choice } }: StaticScreenProps<Choice>) {
  const { hold, start, end } = choice;
  const { goBack } = useNavigation();
  const showUndoable = useUndoNotice();
  const query = useApi(heldTapApi.list, choice, { refetchOnMount: 'always' });
  const held = query.data;
  const isRange = start !== end;
  const needsOneDay = isRange && Boolean(held?.hasUnproven);
  const mayAccept = Boolean(held?.countable) && !needsOneDay;
  const decision = { ...choice, taps: held?.taps ?? 0 };
  const look = usePreviewedWrite(heldTapApi.accept, decision, { enabled: mayAccept && !query.isFetching });
  function finish(notice: string, reply: { undoId: string | null }) {
    showUndoable(notice, reply);
    goBack();
  }
  const accept = useAction(look.save, { onDone: (reply) => finish(`${punches(reply.counted)} accepted`, reply) });
  const discard = useAction(() => call(heldTapApi.discard, decision), {
    confirm: {
      title: `Discard ${punches(decision.taps)}?`,
      message: 'Nobody is paid for them, even if the terminal sends them again.',
      action: 'Discard',
      destructive: true,
    },
    onDone: (reply) => finish('Discarded', reply),
  });

  const footer = held && held.taps > 0 && (
    <Row wrap justify="flex-end" gap={8}>
      <Button kind="danger" label="Discard" busy={discard.busy} disabled={accept.busy} onPress={discard.run} />
      {mayAccept && (
        <Button
          label={`Accept ${punches(held.countable)}`}
          busy={accept.busy}
          disabled={!look.preview || discard.busy}
          onPress={accept.run}
        />
      )}
    </Row>
  );

  // The address is known to be sound only once the server has answered for it.
  const days = held && (isRange ? formatRange(choice) : formatDay(start));
  return (
    <Screen back eyebrow={TAP_HOLDS[hold]} title={days ?? 'Held punches'} subtitle={WHY_HELD[hold]} footer={footer}>
      <Choices choice={choice} isRange={isRange} />
      <QueryView query={query}>
        {(shown) =>
          shown.taps ? (
            <>
              {shown.hasUnproven && hold !== 'unproven' && (
                <Banner tone="warning" title={TAP_HOLDS.unproven} message={WHY_HELD.unproven} />
              )}
              {needsOneDay && <Banner message="Punches that came without the secret are accepted a day at a time." />}
              <People held={shown} day={isRange ? undefined : start} />
              {mayAccept && (
                <Card title="Effect on pay">
                  <WritePreview look={look} />
                </Card>
              )}
            </>
          ) : (
            <Card>
              <EmptyState icon="checkmark-done" title="Nothing waits here" message="Someone may have seen to it." />
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}

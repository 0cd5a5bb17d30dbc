import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRecordAccess } from '@/app/admin/employees/use-record-access';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { type Employment, employmentApi, TERMS, type TimelineEvent } from '@/shared/api/employments';
import type { CalendarDate } from '@/shared/calendar';
import { codesOf, groupBy } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { countOf } from '@/shared/format';
import { RateDialog, ScheduleDialog, TermDialog } from './change-dialogs';
import { EventRow, TimelineDay } from './event-row';
import { fieldOfEvent, isTerm } from './events';
import { HireDateDialog } from './hire-date';

interface TimelineProps {
  id: string;
  employments: Employment[];
  events: TimelineEvent[];
  today: CalendarDate;
}

/** With no event, a change of that kind is being added. */
interface Editing {
  kind: TimelineEvent['kind'];
  event?: TimelineEvent;
}

function Timeline({ id, employments, events, today }: TimelineProps) {
  const { navigate } = useNavigation();
  const [editing, setEditing] = useState<Editing | 'choosing'>();
  const [unfolded, setUnfolded] = useState(false);
  const { changes } = useRecordAccess();
  const otherTerms = codesOf(TERMS).filter(changes);
  const first = employments[0]!;
  const employmentOf = (event?: TimelineEvent) => employments.find((each) => each.id === event?.employmentId) ?? first;
  // The other cards say what these are, for as long as they have never changed.
  const folded = unfolded ? [] : events.filter(({ kind, date }) => isTerm(kind) && date <= first.hiredOn);
  const days = groupBy(
    events.filter((event) => !folded.includes(event)),
    ({ date }) => date,
  );
  const onClose = () => setEditing(undefined);

  // Payroll opens a separation for its leaving pay, which needs a cause.
  const mayCorrect = (event: TimelineEvent) =>
    changes(fieldOfEvent(event.kind)) ||
    (event.kind === 'separated' && employmentOf(event).leavingCause && changes('leavingPay'));

  function correct(event: TimelineEvent) {
    if (event.kind === 'separated') navigate('Separate', { id, employmentId: event.employmentId });
    else setEditing({ kind: event.kind, event });
  }

  function dialogFor({ kind, event }: Editing) {
    const props = { id, event, onClose, latest: events.findLast((each) => each.kind === kind) };
    if (isTerm(kind)) return <TermDialog {...props} term={kind} />;
    if (kind === 'rate') return <RateDialog {...props} />;
    if (kind === 'schedule') return <ScheduleDialog {...props} />;
    return <HireDateDialog id={id} employment={employmentOf(event)} onClose={onClose} />;
  }

  const adding = (label: string, what: typeof editing) => (
    <Button kind="secondary" size="small" icon="add" label={label} onPress={() => setEditing(what)} />
  );
  return (
    <>
      <Row wrap gap={8}>
        {changes('rate') && adding('New rate', { kind: 'rate' })}
        {changes('shiftId') && adding('New schedule', { kind: 'schedule' })}
        {otherTerms.length > 0 && adding('Other change', 'choosing')}
      </Row>
      {[...days].reverse().map(([date, ofDay]) => (
        <TimelineDay key={date} date={date} planned={date > today}>
          {ofDay.map((event) => (
            <EventRow
              key={event.kind}
              event={event}
              employment={employmentOf(event)}
              onCorrect={mayCorrect(event) ? () => correct(event) : undefined}
            />
          ))}
        </TimelineDay>
      ))}
      {folded.length > 0 && (
        <Button
          kind="quiet"
          size="small"
          label={`Show ${countOf(folded.length, 'more starting term')}`}
          onPress={() => setUnfolded(true)}
        />
      )}
      {editing === 'choosing' ? (
        <Dialog title="What changes?" onClose={onClose}>
          {otherTerms.map((kind) => (
            <ListRow key={kind} title={TERMS[kind]} onPress={() => setEditing({ kind })} />
          ))}
        </Dialog>
      ) : (
        editing && dialogFor(editing)
      )}
    </>
  );
}

/** Someone's employments and dated terms, newest first. */
export function TimelineCard({ id }: { id: string }) {
  const query = useApi(employmentApi.timeline, { id });
  return (
    <Card title="Timeline">
      <QueryView query={query}>
        {(timeline) => <Timeline id={id} {...timeline} today={dateAt(query.dataUpdatedAt)} />}
      </QueryView>
    </Card>
  );
}

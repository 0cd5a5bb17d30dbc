import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import {
  contributionApi,
  type Coverage,
  COVERAGE_TERMS,
  EXEMPTION_GROUNDS,
  type SuggestedExemption,
} from '@/shared/api/contributions';
import { DEFAULT_TERMS, employmentApi, type Term, termApi, TERMS, type TimelineEvent } from '@/shared/api/employments';
import type { CalendarDate } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { formatGovernmentNumber } from '@/shared/government-numbers';
import { wordFinding } from '@/shared/pay-wording/problems';
import { TermDialog } from './timeline/change-dialogs';
import { TERM_EDITORS } from './timeline/term-editors';
import { useRecordAccess } from './use-record-access';

const SHOWN: Term[] = [...Object.values(COVERAGE_TERMS), 'extraSavings', 'mp2Savings'];

/** Either answer goes on the timeline, which ends the suggestion. */
export function answerSuggestion(id: string, { ground, from }: SuggestedExemption, value: Coverage) {
  const { fund, reason } = EXEMPTION_GROUNDS[ground];
  return call(termApi.set, { id, term: COVERAGE_TERMS[fund], from, value, reason: value === 'exempt' ? reason : null });
}

function Suggestion({ id, suggestion }: { id: string; suggestion: SuggestedExemption }) {
  const answer = useAction((value: Coverage) => answerSuggestion(id, suggestion, value), { done: 'Saved' });
  const [title, message] = wordFinding(['may_be_exempt', suggestion.ground, suggestion.from]).split('\n');
  return (
    <Banner title={title} message={message}>
      <Row wrap gap={8}>
        <Button size="small" label="Exempt them" disabled={answer.busy} onPress={() => answer.run('exempt')} />
        <Button
          size="small"
          kind="secondary"
          label="Keep contributing"
          disabled={answer.busy}
          onPress={() => answer.run('table')}
        />
      </Row>
    </Banner>
  );
}

function wordTerm(term: Term, events: TimelineEvent[], today: CalendarDate) {
  const { describe } = TERM_EDITORS[term];
  const own = events.filter(({ kind }) => kind === term);
  const inForce = own.findLast(({ date }) => date <= today) ?? { value: DEFAULT_TERMS[term] };
  const planned = own
    .filter(({ date }) => date > today)
    .map((event) => `${describe(event)} from ${formatDate(event.date)}`);
  return [describe(inForce), ...planned];
}

export function ContributionsCard({ id }: { id: string }) {
  const timeline = useApi(employmentApi.timeline, { id });
  const { mp2Account, suggestions = [] } = useApi(contributionApi.get, { id }).data ?? {};
  const [editing, setEditing] = useState<Term>();
  const mayEdit = useRecordAccess().changes('sssCoverage');
  const accountOf = (term: Term) =>
    term === 'mp2Savings' && mp2Account ? [`Account ${formatGovernmentNumber('hdmf', mp2Account)}`] : [];
  return (
    <Card title="Contributions">
      {mayEdit &&
        suggestions.map((suggestion) => <Suggestion key={suggestion.ground} id={id} suggestion={suggestion} />)}
      <QueryView query={timeline}>
        {({ events }) => (
          <>
            {SHOWN.map((term) => (
              <ListRow
                key={term}
                title={TERMS[term]}
                detail={[...wordTerm(term, events, dateAt(timeline.dataUpdatedAt)), ...accountOf(term)].join('\n')}
                onPress={mayEdit ? () => setEditing(term) : undefined}
              />
            ))}
            {editing && (
              <TermDialog
                id={id}
                term={editing}
                event={undefined}
                latest={events.findLast(({ kind }) => kind === editing)}
                onClose={() => setEditing(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Card>
  );
}

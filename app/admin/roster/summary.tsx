import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { type InkColor, Text } from '@/components/ui/text';
import { useIsDesktop } from '@/hooks/use-theme';
import { MOST_PEOPLE_TOTALLED, type rosterBoardApi } from '@/shared/api/roster-board';
import type { Received } from '@/shared/contract/route';
import { countOf } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { useIsNarrow } from './board';
import { MARKS } from './tile';

function Figure({ value, label, color = 'primaryText' }: { value: string | number; label: string; color?: InkColor }) {
  return (
    <Text variant="caption">
      <Text figures variant="strong" color={color} style={{ fontSize: 17 }}>
        {value}
      </Text>
      {` ${label}`}
    </Text>
  );
}

interface Props {
  week: Received<typeof rosterBoardApi.week>;
  headcount: Received<typeof rosterBoardApi.headcount> | undefined;
  cost: Received<typeof rosterBoardApi.cost> | undefined;
}

function Cost({ week, cost }: Props) {
  if (!cost?.people.length) return null;
  const { people } = cost;
  const total = sumOf(people, ({ withDraft }) => withDraft);
  const added = total - sumOf(people, ({ published }) => published);
  const whose = people.length < week.total ? ` of ${countOf(people.length, 'person', 'people')}` : '';
  const change = added ? `, ${formatPeso(Math.abs(added))} ${added > 0 ? 'more' : 'less'} than published` : '';
  return <Figure value={formatPeso(total)} label={`gross pay${whose}${change}`} />;
}

export function WeekSummary(props: Props) {
  const { week, headcount, cost } = props;
  const onThisPage = week.rows.length < week.total ? ' on this page' : '';
  const hours = Math.round(sumOf(week.rows, ({ minutes }) => minutes) / 60);
  const warnings = sumOf(week.rows, (person) => person.warnings.filter(({ isProvisional }) => !isProvisional).length);
  const needs = headcount?.counts.filter(({ needed }) => needed) ?? [];
  const unfilled = sumOf(needs, ({ short }) => short);
  // On a phone the cost has its own line, so that the days don't move under a finger when it grows.
  const Lines = useIsDesktop() ? Row : Stack;
  return (
    <Lines gap={2} style={{ columnGap: 18, flexWrap: 'wrap' }}>
      <Row wrap gap={2} style={{ columnGap: 18, maxWidth: '100%' }}>
        <Figure value={hours.toLocaleString('en-US')} label={`hours${onThisPage}`} />
        {needs.length > 0 && <Figure value={unfilled} label="unfilled" color={unfilled ? 'danger' : undefined} />}
        <Figure
          value={warnings}
          label={`${warnings === 1 ? 'warning' : 'warnings'}${onThisPage}`}
          color={warnings ? 'danger' : undefined}
        />
      </Row>
      <Cost {...props} />
      {(headcount?.tooMany || cost?.tooMany) && (
        <Text variant="caption">Totals cover up to {MOST_PEOPLE_TOTALLED} people. Choose an office to see them.</Text>
      )}
    </Lines>
  );
}

export function Legend() {
  const narrow = useIsNarrow();
  const desktop = useIsDesktop();
  return (
    <Stack gap={6}>
      {narrow && (
        <Row wrap gap={4} style={{ columnGap: 14 }}>
          {Object.values(MARKS).map(({ icon, meaning }) => (
            <Row key={icon} gap={4}>
              <Icon name={icon} size={13} />
              <Text variant="caption">{meaning}</Text>
            </Row>
          ))}
        </Row>
      )}
      <Text variant="caption">
        A dashed day is in the draft, which workers don’t see. With a shift picked, press a name or a date to paint all
        its workdays. With Move, drag one day onto another to swap them.
      </Text>
      {desktop && (
        <Text variant="caption">
          Keys: arrows move and Shift selects. A brush’s key paints, S swaps, Enter opens a day and Esc puts the brush
          down. Ctrl+C, V and Z copy, paste and undo, also from Excel.
        </Text>
      )}
    </Stack>
  );
}

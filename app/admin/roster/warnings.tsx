import { Banner } from '@/components/ui/banner';
import { FoldingCard } from '@/components/ui/folding-card';
import { Text } from '@/components/ui/text';
import type { RestWarning } from '@/shared/api/roster-board';
import { countOf } from '@/shared/format';
import { describeRestWarning } from '@/shared/roster-wording';
import type { BoardCell } from './board-days';

const OVERTAKEN = 'This day was changed after it was drafted, as by a swap, so the draft no longer applies to it.';

export const warningsOn = ({ person, day }: BoardCell) => [
  ...person.warnings.filter(({ date, isProvisional }) => date === day.date && !isProvisional).map(describeRestWarning),
  ...(day.draft === 'overtaken' ? [OVERTAKEN] : []),
];

interface Props {
  rows: { name: string; warning: RestWarning }[];
  total?: number;
}

const linesOf = (rows: Props['rows']) =>
  rows.map(({ name, warning }, index) => (
    <Text key={index} variant="caption" color="ink">
      <Text variant="label">{name}. </Text>
      {describeRestWarning(warning)}
    </Text>
  ));

/** Those that rostering the next week may mend are folded, so that they don't bury the others. */
export function RestWarnings({ rows, total = rows.length }: Props) {
  const sure = rows.filter(({ warning }) => !warning.isProvisional);
  const provisional = rows.filter(({ warning }) => warning.isProvisional);
  return (
    <>
      {sure.length > 0 && (
        <Banner tone="warning" title={`${countOf(sure.length, 'warning')} about rest`}>
          {linesOf(sure)}
        </Banner>
      )}
      {provisional.length > 0 && (
        <FoldingCard
          title="The week after needs a roster"
          subtitle={`Left as usual, it brings ${countOf(provisional.length, 'warning')} about rest.`}
        >
          {linesOf(provisional)}
        </FoldingCard>
      )}
      {total > rows.length && (
        <Text variant="caption">The board shows {countOf(total - rows.length, 'more warning')}, week by week.</Text>
      )}
    </>
  );
}

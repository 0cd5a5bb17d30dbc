import { get } from 'react-hook-form';
import { Grid, Stack } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { type LawKind, type LawTable, TAX_COLUMNS } from '@/shared/api/law';
import { codesOf } from '@/shared/collections';
import { countOf, formatMinutes } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { FIGURES } from './figures';

const FORMATS = {
  pesos: formatPeso,
  percent: (value: number) => `${value}%`,
  days: (value: number) => countOf(value, 'day'),
};

function groupsOf(kind: LawKind, table: LawTable) {
  if ('brackets' in table)
    return codesOf(TAX_COLUMNS).map((column) => ({
      heading: TAX_COLUMNS[column],
      facts: table.brackets[column].map(({ over, fixed, percent }) => ({
        label: `From ${formatPeso(over)}`,
        value: `${formatPeso(fixed)} + ${percent}%`,
      })),
    }));
  return Object.entries(FIGURES[kind]).map(([heading, figures]) => ({
    heading,
    facts: figures.map(([path, label, unit]) => ({ label, value: FORMATS[unit](get(table, path)) })),
  }));
}

const companyRulesOf = (table: LawTable<'premiums'>) =>
  [
    table.holidaysFollowShiftDay
      ? 'A shift that crosses midnight is paid at the holiday of the day on which it starts.'
      : 'A shift that crosses into or out of a holiday is split at midnight.',
    table.restDayWorkNeedsApproval
      ? 'Rest-day work is paid only if it is rostered or approved.'
      : 'Rest-day work needs an approval only for its overtime.',
    table.suspensionPaidAfterMin
      ? `A suspended day is paid in full after ${formatMinutes(table.suspensionPaidAfterMin)} of work.`
      : 'A suspended day is always paid in full.',
  ].join('\n');

export function TableView({ kind, table }: { kind: LawKind; table: LawTable }) {
  return (
    <>
      <Grid columnWidth={kind === 'tax' ? 380 : 270} gap={40}>
        {groupsOf(kind, table).map(({ heading, facts }) => (
          <Stack key={heading} gap={8}>
            <Text variant="eyebrow">{heading}</Text>
            {facts.map((fact) => (
              <Fact key={fact.label} {...fact} />
            ))}
          </Stack>
        ))}
      </Grid>
      {'brackets' in table && <Text variant="caption">Each percentage is of the pay above its bracket’s start.</Text>}
      {'worked' in table && <Text variant="caption">{companyRulesOf(table)}</Text>}
    </>
  );
}

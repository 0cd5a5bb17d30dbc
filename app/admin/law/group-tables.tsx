import { get } from 'react-hook-form';
import { useLinkTo } from '@/app/admin/shell/gates';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useApiIfAllowed } from '@/hooks/use-access';
import { groupPremiumApi, type GroupRates } from '@/shared/api/group-premiums';
import { codesOf, groupBy } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { COMPANY_RULES } from './company-rules';
import { FIGURES } from './figures';
import { TableStatus } from './table-status';

function differencesIn(rates: GroupRates) {
  const percents = Object.entries(FIGURES.premiums).flatMap(([heading, figures]) =>
    figures
      .filter(([path]) => get(rates, path) !== null)
      .map(
        ([path, label]) => `${path.includes('.') ? `${heading}, ${label.toLowerCase()}` : label}: ${get(rates, path)}%`,
      ),
  );
  const rules = codesOf(COMPANY_RULES).flatMap((rule) => {
    const value = rates[rule];
    if (value === null) return [];
    return `${COMPANY_RULES[rule].label}: ${typeof value === 'number' ? value : value ? 'yes' : 'no'}`;
  });
  return [...percents, ...rules].join('\n') || 'The same as the company';
}

/** Each group's premium tables, newest first. */
export function GroupTables() {
  const linkTo = useLinkTo();
  const tables = useApiIfAllowed(groupPremiumApi.list, {}).data ?? [];
  if (!tables.length) return null;
  return (
    <>
      <Text color="muted">
        Each rate is the first that is set for the person on that day: their department’s, their home office’s, their
        pay group’s, and then the company’s.
      </Text>
      {[...groupBy(tables, ({ groupName }) => groupName)].map(([name, own]) => {
        const change = linkTo('GroupTable', { like: own.at(-1)!.id });
        return (
          <Card
            key={name}
            title={name}
            action={change && <Button kind="secondary" size="small" label="Change or end" onPress={change} />}
          >
            {[...own].reverse().map((table) => (
              <Stack key={table.id} gap={8}>
                <Divider />
                <Row wrap justify="space-between">
                  <Text color="muted">{`From ${formatDate(table.from)} · ${table.source}`}</Text>
                  <TableStatus table={table} among={own} removal={groupPremiumApi.remove} />
                </Row>
                <Text variant="strong">{differencesIn(table.rates)}</Text>
              </Stack>
            ))}
          </Card>
        );
      })}
      <Text variant="heading">The whole company</Text>
    </>
  );
}

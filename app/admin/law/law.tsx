import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useGroupsInUse } from '@/app/admin/group-fields';
import { IfAllowed } from '@/components/access';
import { Table } from '@/components/records/table';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Tabs } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { addLawTableApi, type Law, LAW_KINDS, lawApi, type LawKind } from '@/shared/api/law';
import { WAGE_REGIONS } from '@/shared/api/offices';
import { codesOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { ContributionCutoffs } from './contribution-cutoffs';
import { GroupTables } from './group-tables';
import { TableStatus } from './table-status';
import { TableView } from './table-view';

export type LawScreenProps = StaticScreenProps<{ kind?: LawKind } | undefined>;

export const kindIn = ({ params }: LawScreenProps['route']) =>
  codesOf(LAW_KINDS).find((kind) => kind === params?.kind) ?? 'premiums';

function WageOrders({ orders }: { orders: Law['minimumWages'] }) {
  const ordersIn = (region: string) => orders.filter((order) => order.region === region);
  return (
    <>
      <Text color="muted">
        Where an order has tiers, each office says which is its own. If yours is not here, add it.
      </Text>
      <Table
        label="wage orders"
        items={codesOf(WAGE_REGIONS).flatMap((region) => ordersIn(region).reverse())}
        columns={[
          { title: 'Region', width: 1.6, cell: (order) => WAGE_REGIONS[order.region] },
          { title: 'From', cell: (order) => formatDate(order.from) },
          { title: 'Source', width: 1.8, cell: (order) => order.source },
          {
            title: 'Status',
            width: 1.3,
            cell: (order) => <TableStatus table={order} among={ordersIn(order.region)} />,
          },
          { title: 'A day', width: 0.7, numeric: true, cell: (order) => formatPeso(order.daily) },
          {
            title: 'Lowest tier',
            width: 0.8,
            numeric: true,
            cell: ({ lowestDaily }) => lowestDaily && formatPeso(lowestDaily),
          },
        ]}
      />
    </>
  );
}

export function LawScreen({ route }: LawScreenProps) {
  const kind = kindIn(route);
  const { navigate } = useNavigation();
  const [, setParams] = useScreenParams();
  const query = useApi(lawApi.get, {});
  const hasGroups = Object.values(useGroupsInUse()).some(Boolean);
  return (
    <Screen
      wide
      eyebrow="Pay"
      title="Rates and tables"
      subtitle="Each applies from its date until a later one. Add one when an agency or your policy changes."
      actions={
        <IfAllowed to={addLawTableApi[kind]}>
          {kind === 'premiums' && hasGroups && (
            <Button
              kind="secondary"
              size="small"
              label="Add rates for a group"
              onPress={() => navigate('GroupTable')}
            />
          )}
          <Button size="small" icon="add" label="Add dated table" onPress={() => navigate('LawTable', { kind })} />
        </IfAllowed>
      }
    >
      <Tabs
        label="Tables"
        options={optionsOf(LAW_KINDS)}
        chosen={kind}
        onPress={(chosen) => setParams({ kind: chosen })}
      />
      {kind === 'premiums' && <GroupTables />}
      <QueryView query={query}>
        {(law) =>
          kind === 'minimumWages' ? (
            <WageOrders orders={law.minimumWages} />
          ) : (
            [...law[kind]].reverse().map((table) => (
              <Card
                key={table.id ?? table.from}
                title={`From ${formatDate(table.from)}`}
                subtitle={table.source}
                action={<TableStatus table={table} among={law[kind]} />}
              >
                <TableView kind={kind} table={table} />
              </Card>
            ))
          )
        }
      </QueryView>
      {(kind === 'sss' || kind === 'philhealth' || kind === 'pagibig') && (
        <IfAllowed to={lawApi.contributionCutoffs}>
          <ContributionCutoffs />
        </IfAllowed>
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Table } from '@/components/records/table';
import { showError } from '@/lib/notices';
import { type CostSummary, labourCostApi, NO_CLIENT } from '@/shared/api/labour-costs';
import { FIGURE_COLUMNS, type PeopleScope, useOpenPeople } from './figures';

type Props<Part extends keyof CostSummary> = Pick<CostSummary, Part> & { scope: PeopleScope };

export function OfficeCostTable({ offices, scope }: Props<'offices'>) {
  const open = useOpenPeople(scope);
  const clientColumn = { title: 'Client', width: 1.6, cell: (row: { client: string | null }) => row.client };
  return (
    <Table
      label="offices"
      items={offices}
      onOpen={({ officeId, officeName }) =>
        open({ of: officeName, ...(officeId ? { officeId } : { without: 'office' }) })
      }
      columns={[
        { title: 'Office', width: 2, cell: (row) => row.officeName },
        ...(offices.some(({ client }) => client) ? [clientColumn] : []),
        ...FIGURE_COLUMNS,
      ]}
    />
  );
}

export function ClientCostTable({ clients, scope }: Props<'clients'>) {
  const open = useOpenPeople(scope);
  return (
    <Table
      label="clients"
      items={clients}
      onOpen={({ client }) => open(client ? { of: client, client } : { of: NO_CLIENT, without: 'client' })}
      columns={[{ title: 'Client', width: 2, cell: (row) => row.client ?? NO_CLIENT }, ...FIGURE_COLUMNS]}
    />
  );
}

export function MonthCostTable({ months, scope }: Props<'months'>) {
  const open = useOpenPeople(scope);
  return (
    <Table
      label="months"
      items={months}
      onOpen={({ start, end }) => open({ start, end })}
      columns={[{ title: 'Month', width: 2, cell: (row) => row.label }, ...FIGURE_COLUMNS]}
    />
  );
}

const OUT_OF_REACH = 'They have moved to a pay group that you don’t look after.';

export function PeopleCostTable({ scope: { of, ...filters } }: { scope: PeopleScope }) {
  const { navigate } = useNavigation();
  return (
    <PagedTable
      route={labourCostApi.people}
      label="people"
      filters={filters}
      empty={{ icon: 'people', title: 'Nobody has any', message: 'Try other dates, or another figure.' }}
      onOpen={({ employeeId, permissions }) =>
        permissions.length ? navigate('Employee', { id: employeeId }) : showError(new Error(OUT_OF_REACH))
      }
      columns={[
        { title: 'Employee', sort: 'employeeName', width: 2, cell: (row) => row.employeeName },
        ...FIGURE_COLUMNS,
      ]}
    />
  );
}

import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { OptionFilter } from '@/app/admin/list-filters';
import { IfAllowed } from '@/components/access';
import { PagedTable } from '@/components/records/paged-table';
import type { Column } from '@/components/records/table';
import { StatusPill, titleOf } from '@/components/requests/look';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { optionsOf } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { useRequestTypes } from '@/hooks/use-request-types';
import { cashReleaseApi, cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { CASH_REQUEST_TYPES, CASH_STAGES, type RequestRow } from '@/shared/api/requests';
import type { Sent } from '@/shared/contract/route';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { ReleaseAllButton } from './release-all';

type Filters = Pick<Sent<typeof cashReleaseApi.list>, 'type' | 'stage'>;

const TYPES = optionsOf(CASH_REQUEST_TYPES);
const STAGES = optionsOf(CASH_STAGES);

const COLUMNS: Column<RequestRow>[] = [
  { title: 'Employee', width: 1.3, cell: (request) => request.employeeName },
  { title: 'Type', width: 1.2, cell: titleOf },
  { title: 'Date', sort: 'dateFrom', cell: ({ dateFrom }) => formatDate(dateFrom) },
  {
    title: 'Status',
    width: 2.2,
    cell: (request) => (
      <Row wrap gap={6}>
        <StatusPill {...request} />
        {request.cash?.claimedBefore && <Pill tone="danger" label="Claimed before?" />}
      </Row>
    ),
  },
  { title: 'Amount', sort: 'amount', numeric: true, cell: ({ cash }) => cash && formatPeso(cash.amount) },
];

export function CashRequestsScreen({ route: { params } }: StaticScreenProps<Filters | undefined>) {
  const { navigate } = useNavigation();
  const { offersCash, query } = useRequestTypes();
  const type = TYPES.find(({ value }) => value === params?.type)?.value;
  const stage = STAGES.find(({ value }) => value === params?.stage)?.value;
  const openSettings = () => navigate('CashRequestSettings');
  return (
    <Screen
      wide
      eyebrow="Pay"
      title="Cash requests"
      subtitle="Cash advances and reimbursements. Each waits for you to release it after its approval."
      actions={
        <>
          {offersCash && <Button kind="secondary" size="small" label="Settings" onPress={openSettings} />}
          <IfAllowed to={cashReleaseApi.release}>
            <ReleaseAllButton />
          </IfAllowed>
        </>
      }
    >
      {query.data && !offersCash && (
        <Banner
          title="People can’t ask for these on their phones yet"
          message="You can still enter an advance as a company loan under Deductions, and a reimbursement under Allowances."
        >
          <IfAllowed to={cashRequestSettingsApi.update}>
            <Row>
              <Button size="small" label="Let them ask" onPress={openSettings} />
            </Row>
          </IfAllowed>
        </Banner>
      )}
      <PagedTable
        route={cashReleaseApi.list}
        label="cash requests"
        filters={{ type, stage }}
        toolbar={
          <>
            <OptionFilter name="type" label="Type" placeholder="Both types" options={TYPES} />
            <OptionFilter name="stage" label="Status" placeholder="Any status" options={STAGES} />
          </>
        }
        columns={COLUMNS}
        onOpen={({ id }) => navigate('CashRequest', { id })}
        empty={{
          icon: 'receipt',
          title: 'No cash requests',
          message: type || stage ? 'None fits these filters.' : 'Those that people file show here.',
        }}
      />
    </Screen>
  );
}

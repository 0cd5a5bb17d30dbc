import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { PayItemList } from '@/app/admin/pay-catalogue/item-list';
import { CheckField, ChipsField, DateField, RecordField, SelectField } from '@/components/form/picked-fields';
import { MoneyField, TextField } from '@/components/form/typed-fields';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { RecordList } from '@/components/records/record-list';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { Tabs } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { DE_MINIMIS_KINDS, EARNING_KINDS, earningApi, type EarningFields } from '@/shared/api/earnings';
import { employeeApi } from '@/shared/api/employees';
import { payItemApi } from '@/shared/api/pay-items';
import type { Received } from '@/shared/contract/route';
import { formatDate, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { reachesOverPosted, ResumeButton } from './catch-up';
import { PayslipRow, StateBanner, StateCell, useStateFilter } from './pay-state';
import type { PayItemListProps, PayItemScreenProps } from './screen-props';

const TREATMENTS = {
  allowance_nontaxable: 'Outside tax and contributions.',
  other_comp: 'Taxed, and counted for SSS and Pag-IBIG.',
  bonus: 'Tax-free within the yearly exclusion that it shares with the 13th month.',
  reimbursement: 'A business cost with a receipt. It is paid with wages, but is not gross pay and is on no form.',
};
const REPEATS = [
  { value: true, label: 'Every cutoff' },
  { value: false, label: 'Once' },
];

export function whenPaid({
  recurring,
  startDate: start,
  endDate: end,
}: Pick<EarningFields, 'recurring' | 'startDate' | 'endDate'>) {
  if (!recurring) return `Once, ${formatDate(start)}`;
  return end ? `Every cutoff, ${formatRange({ start, end })}` : `Every cutoff from ${formatDate(start)}`;
}

function EarningList({ children }: { children: ReactNode }) {
  const { navigate } = useNavigation();
  const byState = useStateFilter({
    icon: 'gift',
    title: 'No allowances yet',
    message: 'Add a bonus or an allowance for one person. Rice, meals and the like go under “For groups”.',
  });
  return (
    <RecordList
      api={earningApi}
      noun="allowance"
      eyebrow="Pay"
      title="Allowances"
      subtitle="A bonus, a reimbursement or a flat allowance for one person."
      onOpen={(id) => navigate('Allowance', { id })}
      {...byState}
      columns={[
        { title: 'Employee', width: 1.3, cell: (earning) => earning.employeeName },
        { title: 'Name', sort: 'name', width: 1.3, cell: (earning) => earning.name },
        { title: 'Kind', width: 1.3, cell: (earning) => EARNING_KINDS[earning.kind] },
        { title: 'When', sort: 'startDate', width: 1.8, cell: whenPaid },
        { title: 'State', width: 1.5, cell: ({ payState }) => <StateCell payState={payState} /> },
        { title: 'Amount', sort: 'amount', numeric: true, cell: (earning) => formatPeso(earning.amount) },
      ]}
    >
      {children}
    </RecordList>
  );
}

const TABS = [
  { value: 'items', label: 'For groups' },
  { value: 'people', label: 'For one person' },
];

/** It opens on the pay items once the company has any, unless a link asks for earnings in some state. */
export function AllowancesScreen(_props: PayItemListProps) {
  const [params, setParams] = useScreenParams();
  const items = useApi(payItemApi.list, { limit: 1 });
  const asked = params.tab ?? ('state' in params ? 'people' : undefined);
  if (!asked && items.isLoading) return null;
  const tab = asked ?? (items.data?.total ? 'items' : 'people');
  const List = tab === 'items' ? PayItemList : EarningList;
  // The two lists share the names of their search and filters.
  const cleared = Object.fromEntries(Object.keys(params).map((name) => [name, undefined]));
  return (
    <List>
      <Tabs
        label="Kinds of allowance"
        options={TABS}
        chosen={tab}
        onPress={(chosen) => setParams({ ...cleared, tab: chosen })}
      />
    </List>
  );
}

interface FieldsProps {
  control: Control<RecordValues<typeof earningApi>>;
  stored: Received<typeof earningApi.get> | undefined;
}

function Fields({ control, stored }: FieldsProps) {
  const [kind, recurring, endDate] = useWatch({ control, name: ['kind', 'recurring', 'endDate'] });
  const hasSkipped = !!stored?.payState.missed && !stored.archived;
  return (
    <>
      <Card>
        <RecordField control={control} name="employeeId" label="Employee" api={employeeApi} />
        <TextField control={control} name="name" label="Name" hint="As it shows on the payslip." />
        <ChipsField
          control={control}
          name="kind"
          label="Kind"
          options={optionsOf(EARNING_KINDS)}
          hint={TREATMENTS[kind]}
        />
        {kind === 'allowance_nontaxable' && (
          <SelectField
            control={control}
            name="deMinimis"
            label="De minimis benefit"
            options={[{ value: null, label: 'None' }, ...optionsOf(DE_MINIMIS_KINDS)]}
            hint="What is above that benefit’s ceiling is treated as a bonus for tax."
          />
        )}
      </Card>
      <Card title="Amount and dates">
        <ChipsField control={control} name="recurring" label="Paid" options={REPEATS} />
        <MoneyField
          control={control}
          name="amount"
          label="Amount"
          hint={
            recurring
              ? 'Paid whole in each cutoff that its dates touch. For many people, or by the day, add a pay item under “For groups”.'
              : undefined
          }
        />
        <Grid columnWidth={220}>
          <DateField
            control={control}
            name="startDate"
            label={recurring ? 'Starts' : 'Date'}
            hint="If its period is posted, it goes on the next payslip."
          />
          {recurring && <DateField control={control} name="endDate" label="Ends" hint="Leave it empty to go on." />}
        </Grid>
        {recurring && (hasSkipped || reachesOverPosted(stored, endDate)) && (
          <CheckField
            control={control}
            name="catchUp"
            label="Also pay the posted cutoffs in between"
            hint="They would go on the next payslip."
          />
        )}
      </Card>
    </>
  );
}

function PaidOn({ id }: { id: string }) {
  const query = useApi(earningApi.payslips, { id });
  return (
    <Card title="Paid on" subtitle="Posted payslips won’t change">
      <QueryView query={query}>
        {(payslips) =>
          payslips.length ? (
            payslips.map((payslip) => <PayslipRow key={payslip.id} {...payslip} />)
          ) : (
            <Text color="muted">So far, only another pay group has paid it.</Text>
          )
        }
      </QueryView>
    </Card>
  );
}

export function AllowanceScreen({ route: { params } }: PayItemScreenProps) {
  const { goBack } = useNavigation();
  return (
    <RecordForm
      api={earningApi}
      noun="allowance"
      id={params?.id}
      // `recurring` has no default, which would pay a bonus every cutoff or an allowance only once.
      initial={{ employeeId: params?.employeeId, kind: 'allowance_nontaxable' }}
      restoreButton={({ id, payState }) => (
        <ResumeButton
          label="Restore"
          done="Restored"
          verb="pay"
          missed={payState.missed}
          resume={(catchUp) => call(earningApi.archive, { id, archived: false, catchUp })}
          onDone={goBack}
        />
      )}
    >
      {({ control }, earning) => (
        <>
          {earning && <StateBanner payState={earning.payState} />}
          <Fields control={control} stored={earning} />
          {earning?.payState.lastPayslip && <PaidOn id={earning.id} />}
        </>
      )}
    </RecordForm>
  );
}

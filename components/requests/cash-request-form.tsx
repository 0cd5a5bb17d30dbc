import { type Control, useWatch } from 'react-hook-form';
import { PhotoField } from '@/components/form/photo-field';
import { CheckField, ChipsField, DateField, RecordField, SelectField } from '@/components/form/picked-fields';
import { MoneyField, TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { confirm, Declined } from '@/lib/confirm';
import { serverToday } from '@/lib/server-date';
import { cashRequestApi, cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { employeeApi } from '@/shared/api/employees';
import { CASH_REQUEST_TYPES, type CashRequestType } from '@/shared/api/requests';
import { hasCode } from '@/shared/contract/api-error';
import { formatPeso } from '@/shared/money';
import { plural, t } from '@/shared/translate';
import { CashPreview } from './cash-preview';
import { ApproveNowField, type FilingProps, FilingScreen, showFiled } from './form-parts';
import type { CashValues } from './form-values';

const MOST_CHIPS = 6;

function AdvanceFields({ control, forOthers }: { control: Control<CashValues>; forOthers: boolean }) {
  const terms = useApi(forOthers ? cashRequestSettingsApi.get : cashRequestApi.terms, {});
  return (
    <QueryView query={terms}>
      {({ advanceLimit, mostInstalments }) => {
        const InstalmentsField = mostInstalments > MOST_CHIPS ? SelectField : ChipsField;
        const counts = Array.from({ length: mostInstalments }, (_, index) => index + 1);
        return (
          <>
            <MoneyField
              control={control}
              name="amount"
              label={t('Amount')}
              hint={
                advanceLimit
                  ? t('Advances can come to {{amount}} at most.', { amount: formatPeso(advanceLimit) })
                  : undefined
              }
            />
            <InstalmentsField
              control={control}
              name="instalments"
              label={t('How many payslips repay it?')}
              options={counts.map((count) => ({
                value: count,
                label: plural(count, '{{count}} payslip', '{{count}} payslips'),
              }))}
              hint={t('A cash advance (vale) has no interest.')}
            />
          </>
        );
      }}
    </QueryView>
  );
}

function ExpenseFields({ control }: { control: Control<CashValues> }) {
  const [photo, noReceipt] = useWatch({ control, name: ['attachmentUrl', 'noReceipt'] });
  return (
    <>
      <MoneyField control={control} name="amount" label={t('Amount')} />
      <DateField control={control} name="spentOn" label={t('Day of the expense')} />
      {!noReceipt && (
        <>
          <PhotoField
            control={control}
            name="attachmentUrl"
            purpose="attachment"
            label={t('Receipt')}
            hint={t('Only its approvers, HR and payroll can see it.')}
          />
          <TextField
            control={control}
            name="receiptNo"
            label={t('Receipt number (optional)')}
            autoCapitalize="characters"
          />
        </>
      )}
      {!photo && (
        <CheckField
          control={control}
          name="noReceipt"
          label={t('There is no receipt')}
          hint={t('A jeepney fare has none, for example.')}
        />
      )}
    </>
  );
}

async function file(route: typeof cashRequestApi.file | typeof cashRequestApi.fileFor, values: CashValues) {
  try {
    return await call(route, values);
  } catch (error) {
    if (!hasCode(error, 'claimed_before')) throw error;
    const isAnotherExpense = await confirm({
      title: t('Is this another expense?'),
      message: `${error.message} ${t('If you file it, its approvers are told so.')}`,
      action: t('Yes, file it'),
    });
    if (!isAnotherExpense) throw new Declined();
    return call(route, { ...values, isAnotherExpense });
  }
}

export function CashRequestForm({ begun, onFiled, ...filing }: FilingProps<CashRequestType>) {
  const { forOthers } = filing;
  const route = forOthers ? cashRequestApi.fileFor : cashRequestApi.file;
  const form = useApiForm<CashValues>(
    route.input,
    async (values) => {
      showFiled(await file(route, values));
      onFiled();
    },
    { ...begun, instalments: 1, spentOn: serverToday() },
  );
  const { control } = form;
  const isAdvance = useWatch({ control, name: 'type' }) === 'cash_advance';
  return (
    <FilingScreen {...filing} form={form} family={CASH_REQUEST_TYPES}>
      <Card>
        {forOthers && <RecordField control={control} name="employeeId" label={t('Employee')} api={employeeApi} />}
        {isAdvance ? <AdvanceFields control={control} forOthers={forOthers} /> : <ExpenseFields control={control} />}
      </Card>
      <CashPreview form={form} forOthers={forOthers} />
      <Card>
        <TextField
          multiline
          control={control}
          name="reason"
          label={isAdvance ? t('Reason') : t('What was it for?')}
          hint={
            isAdvance
              ? t('Only its approvers, HR and payroll can see this request.')
              : t('The payslip shows these words.')
          }
        />
        {forOthers && <ApproveNowField control={control} />}
      </Card>
    </FilingScreen>
  );
}

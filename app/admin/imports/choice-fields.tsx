import type { ReactNode } from 'react';
import { REST_DAY_OPTIONS } from '@/app/admin/employees/rest-days';
import { useRecordAccess } from '@/app/admin/employees/use-record-access';
import { DateChoice } from '@/components/form/date-choice';
import { Labelled } from '@/components/form/labelled';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { RecordPicker, type RecordPickerProps } from '@/components/ui/record-picker';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { EARNING_KINDS } from '@/shared/api/earnings';
import { RATE_KINDS, type RateKind } from '@/shared/api/employees';
import { DATE_ORDERS, type DateQuestion, type ImportKind, type ImportPreview } from '@/shared/api/imports';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { isEntered, payItemApi } from '@/shared/api/pay-items';
import { payrollApi } from '@/shared/api/payroll';
import { shiftApi } from '@/shared/api/shifts';
import { toggled } from '@/shared/collections';
import { withEmployer } from '@/shared/employer-wording';
import { formatDate, formatRange } from '@/shared/format';
import { mayChange } from '@/shared/record-parts';
import { FillChoice } from './fill-choice';
import type { ImportFile } from './use-import-file';

function PeriodChoice({ file: { choices, choose } }: { file: ImportFile }) {
  return (
    <QueryView query={useApi(payrollApi.periods, { limit: 500 })}>
      {({ rows }) => (
        <Labelled label="Tapat period">
          <Select<string | null>
            label="Tapat period"
            options={rows.map((period) => ({
              value: period.id,
              label: `${formatRange(period)} · ${withEmployer(period.payGroupName, period.employerName)}`,
            }))}
            value={choices.payPeriodId}
            onChange={(payPeriodId) => choose({ payPeriodId })}
          />
        </Labelled>
      )}
    </QueryView>
  );
}

function RateKindChoice({ file: { choices, choose } }: { file: ImportFile }) {
  return (
    <Labelled label="Paid by">
      <Select<RateKind | 'size' | null>
        label="Paid by"
        options={[
          ...optionsOf(RATE_KINDS),
          { value: 'size', label: 'By the amount', detail: 'Hundreds are for a day, and over ₱6,000 for a month.' },
        ]}
        value={choices.ratesBySize ? 'size' : choices.rateKind}
        onChange={(kind) => choose({ ratesBySize: kind === 'size', rateKind: kind === 'size' ? null : kind })}
      />
    </Labelled>
  );
}

/** What each kind of file can't say for itself. */
export function ChoiceFields({ file, layout }: { file: ImportFile; layout: ImportPreview['layout'] }) {
  const { kind, choices, choose } = file;
  const employers = useEmployers();
  const { changes } = useRecordAccess();
  const { access } = useAccess();
  const payItems = useApi(payItemApi.list, { limit: 500 }, { enabled: kind === 'quantities' }).data?.rows ?? [];
  const enteredItems = payItems.filter(({ basis }) => isEntered(basis));
  const record = (name: 'officeId' | 'shiftId' | 'payGroupId', label: string, api: RecordPickerProps['api']) => (
    <Labelled key={name} label={label}>
      <RecordPicker
        label={label}
        api={api}
        ids={[choices[name] ?? []].flat()}
        onChange={([id = null]) => choose({ [name]: id })}
      />
    </Labelled>
  );
  const date = (name: 'date' | 'start' | 'end', label: string, hint?: string) => (
    <Labelled key={name} label={label} hint={hint}>
      <DateChoice label={label} value={choices[name]} onChange={(value) => choose({ [name]: value })} />
    </Labelled>
  );
  const option = (name: 'earningKind' | 'employerId' | 'payItemId', label: string, labels: Record<string, string>) => (
    <Labelled key={name} label={label}>
      <Select<string | null>
        label={label}
        options={optionsOf(labels)}
        value={choices[name]}
        onChange={(value) => choose({ [name]: value })}
      />
    </Labelled>
  );
  const fields: Partial<Record<ImportKind, ReactNode[]>> = {
    employees: [
      changes('officeIds') && record('officeId', 'Office', officeApi),
      changes('shiftId') && record('shiftId', 'Shift', shiftApi),
      changes('payGroupId')
        ? record('payGroupId', 'Pay group', payGroupApi)
        : employers.options.length > 1 &&
          option(
            'employerId',
            'Employer',
            Object.fromEntries(employers.options.map(({ value, label }) => [value, label])),
          ),
      changes('rateKind') && <RateKindChoice key="rateKind" file={file} />,
      date('date', 'Changed rates and shifts start on', 'For people already in Tapat. Today if blank.'),
    ],
    punches: [
      record('officeId', 'Office', officeApi),
      date('start', 'First day'),
      date('end', 'Last day', 'In a log of taps, a night shift needs the morning after it too.'),
    ],
    earnings: [
      option('earningKind', 'Kind of pay', EARNING_KINDS),
      date('date', 'Date earned', 'The cutoff that holds this date pays it.'),
    ],
    totals: [
      date('start', 'First day'),
      date('end', 'Last day', 'A cutoff, or the part of one before or after a raise.'),
    ],
    quantities: [
      option('payItemId', 'Pay item', Object.fromEntries(enteredItems.map(({ id, name }) => [id, name]))),
      date('date', 'Date', 'The cutoff that holds this date pays it. Pieces are for that very day.'),
    ],
    balances: employers.several
      ? [
          <Labelled key="employer" label="Employer" hint="Choose one if anyone in the file changed employer that year.">
            <Select<string | null>
              label="Employer"
              options={[{ value: null, label: 'Each person’s own' }, ...employers.allOptions]}
              value={choices.employerId}
              onChange={(employerId) => choose({ employerId })}
            />
          </Labelled>,
        ]
      : undefined,
    leave: [date('date', 'Balances as of', 'At the end of that day. Later credits and leave count from there.')],
    register: [<PeriodChoice key="period" file={file} />],
  };
  const fills = (layout?.fields ?? [])
    .filter(({ value, fillWith }) => fillWith && (kind !== 'employees' || mayChange(access, value)))
    .map((field) => <FillChoice key={field.value} file={file} field={field} />);
  const shown = [...(fields[kind] ?? []), ...fills];

  return (
    <>
      {layout && layout.sheets.length > 1 && (
        <Labelled label="Sheet">
          <Chips
            label="Sheet"
            options={layout.sheets.map((name) => ({ value: name, label: name }))}
            chosen={layout.sheet}
            onPress={(sheet) => choose({ sheet, columns: [], dateOrders: {}, answers: {} })}
          />
        </Labelled>
      )}
      {(['employees', 'earnings', 'quantities'].includes(kind) || fills.length > 0) && (
        <Text color="muted">Where the file doesn’t say, use:</Text>
      )}
      {shown.length > 0 && <Grid columnWidth={240}>{shown}</Grid>}
      {kind === 'employees' && changes('restDays') && (
        <Labelled label="Rest days">
          <Chips
            label="Rest days"
            options={REST_DAY_OPTIONS}
            chosen={choices.restDays}
            onPress={(day) => choose({ restDays: toggled(choices.restDays, day) })}
          />
        </Labelled>
      )}
    </>
  );
}

export function DateQuestions({
  file: { choices, choose },
  questions,
}: {
  file: ImportFile;
  questions: DateQuestion[];
}) {
  return questions.map((question) => {
    const label = `In “${question.column}”, which date is ${question.written}?`;
    return (
      <Labelled key={question.field} label={label}>
        <Chips
          label={label}
          options={optionsOf(DATE_ORDERS).map((order) => ({
            value: order.value,
            label: `${formatDate(question[order.value])} (${order.label.toLowerCase()})`,
          }))}
          chosen={choices.dateOrders[question.field]}
          onPress={(order) => order && choose({ dateOrders: { ...choices.dateOrders, [question.field]: order } })}
        />
      </Labelled>
    );
  });
}

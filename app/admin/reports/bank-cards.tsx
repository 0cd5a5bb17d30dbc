import { useState } from 'react';
import { Labelled } from '@/components/form/labelled';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { useApi } from '@/hooks/use-api';
import type { ApiForm } from '@/hooks/use-api-form';
import { useEmployers } from '@/hooks/use-employers';
import type { BankSettings, FileSettings, fileSettingsApi } from '@/shared/api/file-settings';
import { payoutApi } from '@/shared/api/payouts';
import { type Bank, BANKS } from '@/shared/banks';
import { codesOf } from '@/shared/collections';
import type { Sent } from '@/shared/contract/route';
import { TemplateRow } from './bank-template/template-row';
import { CsvColumns } from './csv-columns';

type BankWithCodes = keyof FileSettings['banks'];

const BANK_FIELDS: Partial<Record<Bank, [field: keyof BankSettings, label: string, hint: string][]>> = {
  bpi: [
    ['companyCode', 'company code', '5 characters. BizLink’s sheet needs none.'],
    ['fundingAccount', 'funding account', '10 digits'],
    ['branchCode', 'presenting office', '3 digits. BizLink’s sheet needs none.'],
  ],
  bdo: [
    ['companyCode', 'company code', 'It starts the file’s name'],
    ['fundingAccount', 'funding account', '10 digits, for the fixed-width file only'],
  ],
  metrobank: [
    ['companyCode', 'company code', '5 characters'],
    ['branchCode', 'branch code', '3 digits'],
    ['accountName', 'account name', 'If empty, the registered name'],
  ],
  security_bank: [
    ['fundingAccount', 'funding account', '13 digits'],
    ['branchCode', 'code', 'The 4-digit bank code'],
  ],
  chinabank: [['accountType', 'account type', 'Of your people’s accounts, as the bank writes it']],
  rcbc: [['branchCode', 'branch code', '3 digits']],
};

interface Props {
  form: ApiForm<Sent<typeof fileSettingsApi.update>>;
  employerId: string | undefined;
}

/** Only the banks that have people, batches or codes. Another can be set up before anyone is paid through it. */
export function BankCards({ form, employerId }: Props) {
  const { employers } = useEmployers();
  const inUse = useApi(payoutApi.banksInUse, { employerId: employerId ?? employers[0]?.id }).data ?? [];
  const [opened, setOpened] = useState(() =>
    codesOf(BANKS).filter((bank) =>
      Object.values(form.getValues('banks')?.[bank as BankWithCodes] ?? {}).some(Boolean),
    ),
  );
  // A card never closes again, since a field that leaves the screen is saved as empty.
  const unopened = inUse.map(({ payMethod }) => payMethod).filter((bank) => !opened.includes(bank));
  if (unopened.length) setOpened([...opened, ...unopened]);
  const others = optionsOf(BANKS).filter(({ value }) => !opened.includes(value));
  return (
    <>
      {opened.map((bank) => (
        <Card key={bank} title={BANKS[bank]}>
          {BANK_FIELDS[bank] && (
            <Grid columnWidth={200}>
              {BANK_FIELDS[bank].map(([field, label, hint]) => (
                <TextField
                  key={field}
                  control={form.control}
                  name={`banks.${bank as BankWithCodes}.${field}`}
                  label={`${BANKS[bank]} ${label}`}
                  hint={hint}
                  keyboardType={field === 'fundingAccount' || field === 'branchCode' ? 'number-pad' : 'default'}
                />
              ))}
            </Grid>
          )}
          <TemplateRow
            bank={bank}
            employerId={employerId}
            isMatched={inUse.some(({ payMethod, hasTemplate }) => payMethod === bank && hasTemplate)}
          />
        </Card>
      ))}
      {others.length > 0 && (
        <Card>
          <Labelled label="Set up a bank or wallet" hint="Those that your people are paid through show by themselves.">
            <Select<Bank | undefined>
              label="Set up a bank or wallet"
              options={[{ value: undefined, label: 'Choose one' }, ...others]}
              value={undefined}
              onChange={(bank) => bank && setOpened([...opened, bank])}
            />
          </Labelled>
        </Card>
      )}
      {opened.length > 0 && <CsvColumns form={form} />}
    </>
  );
}

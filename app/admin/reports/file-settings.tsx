import type { StaticScreenProps } from '@react-navigation/native';
import { SettingsScreen } from '@/components/form/settings-screen';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { FoldingCard } from '@/components/ui/folding-card';
import { Grid } from '@/components/ui/layout';
import { useEmployers } from '@/hooks/use-employers';
import { PAY_METHODS } from '@/shared/api/employees';
import { type BankSettings, fileSettingsApi, JOURNAL_ACCOUNTS } from '@/shared/api/file-settings';
import { codesOf } from '@/shared/collections';
import { CsvColumns } from './csv-columns';

const BANK_FIELDS = {
  bpi: [
    ['companyCode', 'company code', '5 characters'],
    ['fundingAccount', 'funding account', '10 digits'],
    ['branchCode', 'presenting office', '3 digits'],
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
} satisfies Record<string, [field: keyof BankSettings, label: string, hint: string][]>;

export function FileSettingsScreen({ route }: StaticScreenProps<{ employerId?: string } | undefined>) {
  const employerId = route.params?.employerId;
  const { employers, nameOf } = useEmployers();
  return (
    <SettingsScreen
      key={employerId}
      api={fileSettingsApi}
      whose={{ employerId }}
      back
      eyebrow={nameOf(employerId ?? employers[0]?.id) ?? 'Reports'}
      title="File settings"
      subtitle="Fill in only the banks that you pay through."
    >
      {(form) => (
        <>
          <Card title="Who signs for the company" subtitle="On certificates, final pay statements and BIR 2316.">
            <Grid columnWidth={240}>
              <TextField control={form.control} name="signatoryName" label="Name" autoCapitalize="words" />
              <TextField control={form.control} name="signatoryPosition" label="Position" />
            </Grid>
          </Card>
          {codesOf(BANK_FIELDS).map((bank) => (
            <Card key={bank} title={PAY_METHODS[bank]}>
              <Grid columnWidth={200}>
                {BANK_FIELDS[bank].map(([field, label, hint]) => (
                  <TextField
                    key={field}
                    control={form.control}
                    name={`banks.${bank}.${field}`}
                    label={`${PAY_METHODS[bank]} ${label}`}
                    hint={hint}
                    keyboardType={field === 'fundingAccount' || field === 'branchCode' ? 'number-pad' : 'default'}
                  />
                ))}
              </Grid>
            </Card>
          ))}
          <CsvColumns form={form} />
          <FoldingCard
            title="Journal account codes"
            subtitle="From your own chart of accounts"
            reveal={Boolean(form.formState.errors.accountCodes)}
          >
            <Grid columnWidth={280}>
              {codesOf(JOURNAL_ACCOUNTS).map((account) => (
                <TextField
                  key={account}
                  control={form.control}
                  name={`accountCodes.${account}`}
                  label={JOURNAL_ACCOUNTS[account].name}
                />
              ))}
            </Grid>
          </FoldingCard>
        </>
      )}
    </SettingsScreen>
  );
}

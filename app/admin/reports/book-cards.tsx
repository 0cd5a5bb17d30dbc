import { CheckField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { FoldingCard } from '@/components/ui/folding-card';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ApiForm } from '@/hooks/use-api-form';
import { type fileSettingsApi, JOURNAL_ACCOUNTS } from '@/shared/api/file-settings';
import { codesOf } from '@/shared/collections';
import type { Sent } from '@/shared/contract/route';

export function BookCards({ form: { control, formState } }: { form: ApiForm<Sent<typeof fileSettingsApi.update>> }) {
  return (
    <>
      <FoldingCard
        title="Journal account codes"
        subtitle="From your own chart of accounts"
        reveal={Boolean(formState.errors.accountCodes)}
      >
        <Grid columnWidth={280}>
          {codesOf(JOURNAL_ACCOUNTS).map((account) => (
            <TextField
              key={account}
              control={control}
              name={`accountCodes.${account}`}
              label={JOURNAL_ACCOUNTS[account].name}
            />
          ))}
        </Grid>
      </FoldingCard>
      <FoldingCard
        title="Xero and QuickBooks"
        subtitle="Tracking, the tax rate and account names, as your books have them"
        reveal={Boolean(formState.errors.books)}
      >
        <CheckField
          control={control}
          name="books.tracksOffices"
          label="Track cost by office"
          hint="If you have several. Each must be a tracking option in Xero, or a location in QuickBooks."
        />
        <CheckField
          control={control}
          name="books.tracksDepartments"
          label="Track by department"
          hint="Each must be a tracking option in Xero, or a class in QuickBooks."
        />
        <Text variant="strong">Xero</Text>
        <Grid columnWidth={200}>
          <TextField control={control} name="books.xeroTaxRate" label="Tax rate" hint="The full name of one at 0%" />
          <TextField control={control} name="books.xeroOfficeCategory" label="Offices’ tracking category" />
          <TextField control={control} name="books.xeroDepartmentCategory" label="Departments’ tracking category" />
        </Grid>
        <Text variant="strong">QuickBooks</Text>
        <Text color="muted">It finds an account by its name. Write a sub-account as Parent:Sub-account.</Text>
        <Grid columnWidth={280}>
          {codesOf(JOURNAL_ACCOUNTS).map((account) => (
            <TextField
              key={account}
              control={control}
              name={`books.accountNames.${account}`}
              label={`Name for: ${JOURNAL_ACCOUNTS[account].name}`}
            />
          ))}
        </Grid>
      </FoldingCard>
    </>
  );
}

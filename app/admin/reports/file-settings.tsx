import type { StaticScreenProps } from '@react-navigation/native';
import { SettingsScreen } from '@/components/form/settings-screen';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { useEmployers } from '@/hooks/use-employers';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { BankCards } from './bank-cards';
import { BookCards } from './book-cards';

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
      subtitle="What your banks, Pag-IBIG and your books need in their files."
    >
      {(form) => (
        <>
          <Card title="Who signs for the company" subtitle="On certificates, final pay statements and BIR 2316.">
            <Grid columnWidth={240}>
              <TextField control={form.control} name="signatoryName" label="Name" autoCapitalize="words" />
              <TextField control={form.control} name="signatoryPosition" label="Position" />
            </Grid>
          </Card>
          <BankCards form={form} employerId={employerId} />
          <Card title="Pag-IBIG">
            <TextField
              control={form.control}
              name="pagibigBranch"
              label="Pag-IBIG branch code"
              hint="2 digits, for the Fund’s text file only"
              keyboardType="number-pad"
            />
          </Card>
          <BookCards form={form} />
        </>
      )}
    </SettingsScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ActionCard, Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { saveDownload } from '@/lib/download';
import { IMPORT_KINDS, importApi } from '@/shared/api/imports';
import { codesOf } from '@/shared/collections';
import { FormatButtons } from './format-buttons';
import { KINDS } from './kinds';

export function ImportsScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen
      wide
      eyebrow="Company"
      title="Imports"
      subtitle="You see what a file will do before anything is saved. Start with the masterlist."
    >
      <Grid columnWidth={280}>
        {codesOf(KINDS).map((kind) => (
          <ActionCard
            key={kind}
            icon={KINDS[kind].icon}
            color={KINDS[kind].color}
            label={kind === 'register' ? 'Parallel run' : IMPORT_KINDS[kind]}
            detail={KINDS[kind].purpose}
            onPress={() => (kind === 'register' ? navigate('ParallelRun') : navigate('Import', { kind }))}
          />
        ))}
      </Grid>
      <Card
        title="Export the masterlist"
        subtitle="Edit it in Excel and import it again. It holds rates and government numbers, so keep it safe."
        action={
          <FormatButtons label="Export" save={(format) => saveDownload(importApi.exportMasterlist, { format })} />
        }
      />
      <Card>
        <ListRow
          icon="keypad"
          color="blue"
          title="Terminal numbers"
          detail="Who each number on an office’s clock belongs to."
          onPress={() => navigate('TerminalNumbers')}
        />
      </Card>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { IfAllowed } from '@/components/access';
import { ActionCard, Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { useAccess } from '@/hooks/use-access';
import { saveDownload } from '@/lib/download';
import { SEES_PAY } from '@/shared/access';
import { IMPORT_KINDS, importApi, IMPORTED_WITH } from '@/shared/api/imports';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { codesOf } from '@/shared/collections';
import { FormatButtons } from './format-buttons';
import { KINDS } from './kinds';

export function ImportsScreen() {
  const { navigate } = useNavigation();
  const { holds } = useAccess();
  const kinds = codesOf(KINDS).filter((kind) => holds(IMPORTED_WITH[kind]));
  return (
    <Screen
      wide
      eyebrow="Company"
      title="Imports"
      subtitle={`You see what a file will do before anything is saved.${holds('people') ? ' Start with the masterlist.' : ''}`}
    >
      <Grid columnWidth={280}>
        {kinds.map((kind) => (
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
      <IfAllowed to={importApi.exportMasterlist}>
        <Card
          title="Export the masterlist"
          subtitle={`Edit it in Excel and import it again. It holds ${holds(SEES_PAY) ? 'rates and ' : ''}government numbers, so keep it safe.`}
          action={
            <FormatButtons label="Export" save={(format) => saveDownload(importApi.exportMasterlist, { format })} />
          }
        />
      </IfAllowed>
      <IfAllowed to={terminalNumberApi.list}>
        <Card>
          <ListRow
            icon="finger-print"
            title="Terminals"
            detail="A ZKTeco terminal can send its punches by itself, with no file to carry."
            onPress={() => navigate('Terminals')}
          />
          <ListRow
            icon="keypad"
            color="blue"
            title="Terminal numbers"
            detail="Who each number on an office’s clock belongs to."
            onPress={() => navigate('TerminalNumbers')}
          />
        </Card>
      </IfAllowed>
    </Screen>
  );
}

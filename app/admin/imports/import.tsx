import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NotInRoleScreen } from '@/components/access';
import { WritePreview } from '@/components/effect/write-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useJob } from '@/hooks/use-api';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import { IMPORT_KINDS, importApi, importCounts, IMPORTED_WITH, type ImportKind } from '@/shared/api/imports';
import { codesOf } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { FileReview } from './file-review';
import { KINDS } from './kinds';
import { ChangeList, Counts } from './lists';
import { LoggedNamesCard } from './logged-names-card';
import { RowDialog } from './row-dialog';
import { UnmatchedCard } from './unmatched-card';
import { useDraftAdvice } from './use-draft-advice';
import { type ImportFile, useImportFile } from './use-import-file';

function whyNotYet({ preview: { data, error }, isChecking }: ImportFile) {
  if (isChecking) return 'Checking the file…';
  if (!data || error) return 'The file could not be checked.';
  if (data.problems.total) return `Settle ${countOf(data.problems.total, 'problem')} first.`;
  if (data.changes.total) return undefined;
  const hasStrangers = data.unmatched.length > 0 || data.loggedNames.some(({ person }) => !person);
  return hasStrangers ? 'Nothing is new until you match its people.' : 'This file has nothing new.';
}

function readinessOf({ preview: { data } }: ImportFile) {
  const numbers = data?.unmatched.length;
  const names = data?.loggedNames.filter(({ person }) => !person).length;
  const rows = data?.rows.filter(({ leftOut }) => leftOut).length;
  const left = [
    numbers && countOf(numbers, 'unmatched number'),
    names && countOf(names, 'unmatched name'),
    rows && `${countOf(rows, 'row')} that you left out`,
  ].filter(Boolean);
  return left.length ? `Ready, without ${left.join(' and ')}.` : 'Ready to import.';
}

function ImportFlow({ kind }: { kind: ImportKind }) {
  const { navigate } = useNavigation();
  const runsPayroll = useAccess().holds('payroll');
  const draftAdvice = useDraftAdvice();
  const file = useImportFile(kind);
  const { fileId, choices } = file;
  const unsettled = whyNotYet(file);
  const look = usePreviewedWrite(
    importApi.save,
    { id: fileId ?? '', choices },
    {
      enabled: Boolean(fileId) && !unsettled,
      basis: [file.preview.data?.counts, file.preview.data?.changes, file.preview.data?.matches],
    },
  );
  const [openRow, setOpenRow] = useState<number>();
  const [importedId, setImportedId] = useState<string>();
  const save = useJob(look.save, {
    onDone() {
      setImportedId(fileId);
      file.close();
    },
  });
  const saved = !fileId && importCounts.safeParse(save.result).data;
  const obstacle = unsettled ?? (look.query.isFetching ? 'Working out the effect on pay…' : undefined);
  const readiness = readinessOf(file);

  const footer = (
    <>
      {save.progress && <ProgressBar label="Importing" {...save.progress} />}
      <Row justify="space-between">
        <Text role="status" color="muted" style={{ flex: 1 }}>
          {save.busy ? 'Importing…' : (obstacle ?? readiness)}
        </Text>
        <Button icon="checkmark" label="Import" busy={save.busy} disabled={Boolean(obstacle)} onPress={save.run} />
      </Row>
    </>
  );

  return (
    <Screen
      wide
      back
      eyebrow="Imports"
      title={IMPORT_KINDS[kind]}
      subtitle={KINDS[kind].purpose}
      footer={fileId ? footer : undefined}
    >
      {saved ? (
        <>
          <Banner
            tone="good"
            title="Imported"
            message={
              kind === 'employees'
                ? 'New people have not been invited yet. You can do that from Employees.'
                : draftAdvice
            }
          />
          <Counts counts={saved} />
          <Row wrap gap={8}>
            {kind === 'employees' ? (
              <Button label="See employees" onPress={() => navigate('Employees')} />
            ) : (
              runsPayroll && <Button label="Go to payroll" onPress={() => navigate('Payroll')} />
            )}
            <Button
              kind="secondary"
              label="Import another file"
              onPress={() => navigate('Imports', undefined, { pop: true })}
            />
            {importedId && (
              <Button
                kind="secondary"
                icon="arrow-undo"
                label="Undo this import"
                onPress={() => navigate('Undo', { id: importedId })}
              />
            )}
          </Row>
        </>
      ) : (
        <FileReview file={file}>
          {({ unmatched, loggedNames, changes, problems }) => (
            <>
              {choices.officeId && unmatched.length > 0 && (
                <UnmatchedCard officeId={choices.officeId} unmatched={unmatched} />
              )}
              {choices.officeId && loggedNames.length > 0 && (
                <LoggedNamesCard officeId={choices.officeId} names={loggedNames} />
              )}
              {!problems.total && changes.total > 0 && (
                <Card title="Effect on pay">
                  <WritePreview look={look} />
                </Card>
              )}
              {!problems.total && <ChangeList title="What will be saved" changes={changes} onOpenRow={setOpenRow} />}
              {openRow && <RowDialog file={file} row={openRow} onClose={() => setOpenRow(undefined)} />}
            </>
          )}
        </FileReview>
      )}
    </Screen>
  );
}

export function ImportScreen({
  route,
}: StaticScreenProps<{ kind: Exclude<ImportKind, 'register'>; choices?: string }>) {
  const kind = codesOf(IMPORT_KINDS).find((each) => each !== 'register' && each === route.params.kind) ?? 'employees';
  return useAccess().holds(IMPORTED_WITH[kind]) ? <ImportFlow key={kind} kind={kind} /> : <NotInRoleScreen />;
}

import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { saveDownload } from '@/lib/download';
import { IMPORT_KINDS, IMPORT_LIMITS, importApi, type ImportPreview, largestMbOf } from '@/shared/api/imports';
import { ApiError } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { ChoiceFields, DateQuestions } from './choice-fields';
import { ColumnsCard } from './columns-card';
import { DecisionCards } from './decisions-card';
import { FormatButtons } from './format-buttons';
import { KINDS } from './kinds';
import { Counts, LeftOutList } from './lists';
import { MadeMatches, WaitingMatches } from './matches-card';
import { MendsCard } from './mends-card';
import { ProblemsCard } from './problems-card';
import type { ImportFile } from './use-import-file';

function ChooseFile({ file: { kind, upload, pick } }: { file: ImportFile }) {
  const { icon, color, advice } = KINDS[kind];
  return (
    <Card>
      <EmptyState
        icon={icon}
        color={color}
        title={`Choose your ${IMPORT_KINDS[kind].toLowerCase()} file`}
        message={advice}
      >
        <Button icon="cloud-upload" label="Choose a file" busy={upload.busy} onPress={pick} />
        <Text variant="caption" align="center">
          {kind === 'punches' ? 'One or more .dat, text or Excel files' : 'Excel or CSV'}, up to {largestMbOf(kind)} MB.
          It is stored encrypted, and erased after {IMPORT_LIMITS.keptHours} hours.
        </Text>
        {kind !== 'punches' && (
          <FormatButtons label="Template" save={(format) => saveDownload(importApi.template, { kind, format })} />
        )}
      </EmptyState>
    </Card>
  );
}

/** From choosing a file to seeing how it was read. `children` shows what the file would do. */
export function FileReview({ file, children }: { file: ImportFile; children: (preview: ImportPreview) => ReactNode }) {
  const { fileId, upload, preview } = file;
  const refusal =
    fileId && preview.error instanceof ApiError && preview.error.status >= 400 && preview.error.status < 500
      ? preview.error
      : undefined;
  const more = file.choices.moreFiles.length;
  const failure = upload.error ?? refusal;
  return (
    <>
      {failure && <Banner tone="danger" title="That file can’t be used" message={failure.message} />}
      {!fileId || refusal ? (
        <ChooseFile file={file} />
      ) : (
        <QueryView query={{ ...preview, data: preview.data?.id === fileId ? preview.data : undefined }}>
          {(data) => (
            <>
              <Card
                title={more ? `${data.fileName} and ${countOf(more, 'more file')}` : data.fileName}
                subtitle={
                  file.isChecking
                    ? 'Checking…'
                    : data.problems.total
                      ? `${countOf(data.problems.total, 'problem')} to settle`
                      : 'Checked'
                }
                action={
                  <Button
                    kind="secondary"
                    size="small"
                    label="Choose another file"
                    busy={upload.busy}
                    onPress={file.pick}
                  />
                }
              >
                <ChoiceFields file={file} layout={data.layout} />
                <DateQuestions file={file} questions={data.dateQuestions} />
              </Card>
              <WaitingMatches file={file} preview={data} />
              <DecisionCards file={file} decisions={data.decisions.rows} />
              <ProblemsCard file={file} preview={data} />
              <MadeMatches file={file} preview={data} />
              <MendsCard file={file} rows={data.rows} />
              {!data.problems.total && <Counts counts={data.counts} />}
              {data.layout && data.layout.columns.length > 0 && <ColumnsCard file={file} layout={data.layout} />}
              {children(data)}
              <LeftOutList leftOut={data.leftOut} />
            </>
          )}
        </QueryView>
      )}
    </>
  );
}

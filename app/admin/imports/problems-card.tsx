import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Input } from '@/components/ui/input';
import { Row, Stack } from '@/components/ui/layout';
import { MomentPicker } from '@/components/ui/moment-picker';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { COLUMN_TOPIC, type FileRow, LONGEST_MENDED_CELL, type SentMend, UNUSED } from '@/shared/api/import-mends';
import type { ImportPreview, Problem } from '@/shared/api/imports';
import { groupBy } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { FirstRows } from './lists';
import { RowDialog, rowTitle } from './row-dialog';
import type { ImportFile } from './use-import-file';

/** From this many on, the same problem in one column is shown once. */
const FOLDED_FROM = 5;

interface Props {
  file: ImportFile;
  preview: ImportPreview;
}

type Shown = Problem & { fileRow: FileRow | undefined };

/** A question or a match that waits is a problem too, but has a card of its own. */
function problemsToCorrect({ problems, decisions, matches, rows }: ImportPreview) {
  const waiting = [...decisions.rows.filter(({ answer }) => !answer), ...matches.rows.filter((match) => match.waiting)];
  const asked = new Set(waiting.map(({ row, message }) => `${row} ${message}`));
  const shown = problems.rows
    .filter(({ row, message }) => !asked.has(`${row} ${message}`))
    .map((problem): Shown => ({ ...problem, fileRow: rows.find(({ row }) => row === problem.row) }));
  return { shown, total: Math.max(shown.length, problems.total - waiting.length) };
}

const columnAt = ({ layout }: ImportPreview, cell: string | undefined) =>
  layout?.columns.find(({ index }) => String(index) === cell);

function CellCorrection({ file, preview, row, cell, label }: Props & { row: FileRow; cell: string; label: string }) {
  const field = columnAt(preview, cell)?.field ?? cell;
  const isDate = preview.layout?.fields.some((each) => each.value === field && each.isDate);
  const written = row.cells[Number(cell)] ?? row.corrections.find((each) => each.cell === cell)?.now ?? '';
  const [typed, setTyped] = useState(isDate ? '' : written);
  const correct = () => file.mend([{ rowKey: row.key, cells: { [cell]: typed } }]);
  return (
    <Row gap={8} style={styles.correction}>
      <View style={{ flex: 1 }}>
        {isDate ? (
          <MomentPicker mode="date" label={label} value={typed || null} onChange={(date) => setTyped(date ?? '')} />
        ) : (
          <Input
            aria-label={label}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={LONGEST_MENDED_CELL}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={correct}
          />
        )}
      </View>
      <Button
        kind="secondary"
        size="small"
        label={typed || !written ? 'Correct' : 'Clear'}
        disabled={typed === written}
        onPress={correct}
      />
    </Row>
  );
}

function OneProblem({ file, preview, problem }: Props & { problem: Shown }) {
  const [isOpen, setOpen] = useState(false);
  const { row, column, value, message, cell, fileRow } = problem;
  const place = [fileRow ? rowTitle(fileRow) : row && `Row ${row}`, column, value].filter(Boolean).join(' · ');
  return (
    <Stack role="group" aria-label={place || message} gap={8}>
      <Stack gap={2}>
        {place ? (
          <Text variant="label" color="danger">
            {place}
          </Text>
        ) : null}
        <Text>{message}</Text>
      </Stack>
      {fileRow && (cell || !column) && (
        <Row wrap gap={8}>
          {cell && (
            <CellCorrection file={file} preview={preview} row={fileRow} cell={cell} label={`${column}, row ${row}`} />
          )}
          <Button kind="quiet" size="small" label="Open the row" onPress={() => setOpen(true)} />
          <Button
            kind="quiet"
            size="small"
            label="Leave it out"
            onPress={() => file.mend([{ rowKey: fileRow.key, leftOut: true }])}
          />
        </Row>
      )}
      {isOpen && fileRow && <RowDialog file={file} row={fileRow.row} onClose={() => setOpen(false)} />}
    </Stack>
  );
}

function ManyAlike({ file, preview, problems, onUnfold }: Props & { problems: Shown[]; onUnfold: () => void }) {
  const { column, cell, message, value } = problems[0]!;
  const key = columnAt(preview, cell)?.key;
  const mendAll = (change: Omit<SentMend, 'rowKey'>) =>
    file.mend(problems.flatMap(({ fileRow }) => (fileRow ? { rowKey: fileRow.key, ...change } : [])));
  return (
    <Stack gap={8}>
      <Stack gap={2}>
        <Text variant="label" color="danger">
          {[countOf(problems.length, 'row'), column, value && `such as ${value}`].filter(Boolean).join(' · ')}
        </Text>
        <Text>{message}</Text>
      </Stack>
      <Row wrap gap={8}>
        <Button kind="secondary" size="small" label="Show each" onPress={onUnfold} />
        {key && cell && value && (
          <>
            <Button
              kind="quiet"
              size="small"
              label="Clear these cells"
              onPress={() => mendAll({ cells: { [cell]: '' } })}
            />
            <Button
              kind="quiet"
              size="small"
              label="Don’t use the column"
              onPress={() => file.match([{ topic: COLUMN_TOPIC, key, value: UNUSED }])}
            />
          </>
        )}
        {problems[0]!.fileRow && (
          <Button kind="quiet" size="small" label="Leave them out" onPress={() => mendAll({ leftOut: true })} />
        )}
      </Row>
    </Stack>
  );
}

export function ProblemsCard({ file, preview }: Props) {
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const { shown, total } = problemsToCorrect(preview);
  const entries = [...groupBy(shown, ({ cell, message }) => `${cell} ${message}`)].flatMap(([kind, alike]) =>
    alike.length < FOLDED_FROM || unfolded.includes(kind)
      ? alike.map((problem) => ({ kind, problems: [problem] }))
      : [{ kind, problems: alike }],
  );
  if (!shown.length) return null;
  return (
    <Card
      title="Problems"
      subtitle="Correct these here, or correct the file and choose it again."
      action={<Pill tone="danger" label={total.toLocaleString('en-US')} />}
    >
      <FirstRows page={{ rows: entries, total: entries.length }}>
        {({ kind, problems }) =>
          problems.length > 1 ? (
            <ManyAlike
              file={file}
              preview={preview}
              problems={problems}
              onUnfold={() => setUnfolded([...unfolded, kind])}
            />
          ) : (
            <OneProblem
              key={`${problems[0]!.fileRow?.key} ${problems[0]!.value} ${kind}`}
              file={file}
              preview={preview}
              problem={problems[0]!}
            />
          )
        }
      </FirstRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  correction: { flexGrow: 1, flexShrink: 1, flexBasis: 260, maxWidth: 440 },
});

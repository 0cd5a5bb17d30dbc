import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import type { Edit, TextCell, TextSheet } from '@/components/grid/use-text-grid';
import { Button, IconButton } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useIsDesktop } from '@/hooks/use-theme';
import { showError } from '@/lib/notices';
import { refreshAll } from '@/lib/query-client';
import { countOf } from '@/shared/format';

interface Props<Cell extends TextCell> {
  sheet: TextSheet<Cell>;
  /** What one cell is called. */
  noun: string;
  faultOf: (cell: Cell, text: string) => string | undefined;
  /** What a cell with no fault counts as. */
  describe: (cell: Cell, text: string) => string | undefined;
  /** Said of the whole sheet, where no slip needs saying. */
  warning?: string;
  /** Saves the edits that have no fault, and gives them. The others stay in their cells. */
  saveSound: () => Promise<{ undoId: string | null; saved: Edit<Cell>[] }>;
  /** Buttons that act on the selection. */
  children?: ReactNode;
}

/** Stays in view under a sheet: what the active cell counts as, what is still wrong, and Save. */
export function SaveBar<Cell extends TextCell>({
  sheet,
  noun,
  faultOf,
  describe,
  warning,
  saveSound,
  children,
}: Props<Cell>) {
  const showSaved = useUndoNotice();
  const desktop = useIsDesktop();
  const { active, rows, cursor, textOf } = sheet;
  const edits = Object.values(sheet.edits);
  const slips = edits.filter((edit) => faultOf(edit, edit.text));
  const activeFault = active && faultOf(active, textOf(active));
  const elsewhere = slips.find(({ key }) => key !== active?.key);
  const remark = sheet.notice ?? (elsewhere ? `${elsewhere.label}: ${faultOf(elsewhere, elsewhere.text)}` : warning);

  const save = useAction(
    async () => {
      const { saved, undoId } = await saveSound();
      if (!saved.length) return showError(new Error('Nothing was saved. Correct the cells in red first.'));
      const left = edits.length - saved.length;
      sheet.forget(saved);
      showSaved(`Saved ${countOf(saved.length, noun)}${left ? `. ${left} still to correct` : ''}`, { undoId });
    },
    {
      onError(error) {
        showError(error);
        void refreshAll();
      },
    },
  );

  function goToSlip() {
    const { key } = elsewhere ?? slips[0]!;
    const row = rows.findIndex(({ cells }) => cells.some((cell) => cell?.key === key));
    if (row >= 0) cursor.goTo({ row, column: rows[row]!.cells.findIndex((cell) => cell?.key === key) });
  }

  return (
    <Stack gap={8}>
      <Stack gap={0} style={styles.words}>
        <Text role="status" variant="caption" color={activeFault ? 'danger' : 'ink'}>
          {active && `${active.label}: ${activeFault ?? describe(active, textOf(active)) ?? '…'}`}
        </Text>
        <Text role="status" variant="caption" color={!sheet.notice && elsewhere ? 'danger' : 'warning'}>
          {remark}
        </Text>
      </Stack>
      <Row gap={8}>
        <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
          <Row gap={8}>
            {slips.length > 0 && (
              <Button kind="danger" size="small" label={`${slips.length} to correct`} onPress={goToSlip} />
            )}
            {children}
            <IconButton icon="arrow-undo" label="Undo typing" disabled={!sheet.undo} onPress={() => sheet.undo?.()} />
          </Row>
        </ScrollView>
        {desktop && (
          <Text color="muted">{edits.length ? `${countOf(edits.length, noun)} not saved yet` : 'Nothing to save'}</Text>
        )}
        <Button
          icon="checkmark"
          size="small"
          label="Save"
          busy={save.busy}
          disabled={!edits.length}
          onPress={save.run}
        />
      </Row>
    </Stack>
  );
}

// Room for two lines, so that the grid doesn't jump as they come and go.
const styles = StyleSheet.create({ words: { minHeight: 36 } });

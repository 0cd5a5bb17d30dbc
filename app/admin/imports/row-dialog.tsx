import { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { type FileRow, LONGEST_MENDED_CELL } from '@/shared/api/import-mends';
import { importApi } from '@/shared/api/imports';
import type { ImportFile } from './use-import-file';

const typedCells = z.record(z.string(), z.string().max(LONGEST_MENDED_CELL).nullable());

export const rowTitle = ({ row, who }: FileRow) => [`Row ${row}`, who].filter(Boolean).join(' · ');

interface Props {
  file: ImportFile;
  row: number;
  onClose: () => void;
}

function RowForm({ file, shown, onClose }: Omit<Props, 'row'> & { shown: FileRow }) {
  const rowKey = shown.key;
  const cells = (file.preview.data?.layout?.columns ?? [])
    .filter(({ field }) => field)
    .map(({ index, header }) => ({ index, header, name: `column${index}`, text: shown.cells[index] ?? '' }));
  const form = useApiForm(
    typedCells,
    async (typed) => {
      const changed = cells.filter(({ name, text }) => (typed[name] ?? '') !== text);
      const corrected = Object.fromEntries(changed.map(({ index, name }) => [index, typed[name] ?? '']));
      await call(importApi.mend, { id: file.reading.id, rows: [{ rowKey, cells: corrected }] });
      onClose();
    },
    Object.fromEntries(cells.map(({ name, text }) => [name, text || null])),
  );
  function leaveOut() {
    void file.mend([{ rowKey, leftOut: true }]);
    onClose();
  }
  return (
    <FormDialog
      title={rowTitle(shown)}
      form={form}
      submitLabel="Correct the row"
      otherActions={<Button kind="quiet" label="Leave it out" onPress={leaveOut} />}
      onClose={onClose}
    >
      {cells.map(({ name, header }) => (
        <TextField key={name} control={form.control} name={name} label={header} />
      ))}
    </FormDialog>
  );
}

/** One row of the file, to correct any of its cells or leave it out. */
export function RowDialog({ file, row, onClose }: Props) {
  const shown = file.preview.data?.rows.find((each) => each.row === row);
  return shown ? <RowForm file={file} shown={shown} onClose={onClose} /> : null;
}

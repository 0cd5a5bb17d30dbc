import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { codesOf } from '@/shared/collections';
import { SPREADSHEET_FORMATS, type SpreadsheetFormat } from '@/shared/spreadsheet-formats';

interface Props {
  label: string;
  save: (format: SpreadsheetFormat) => Promise<unknown>;
}

function FormatButton({ label, save, format }: Props & { format: SpreadsheetFormat }) {
  const { run, busy } = useAction(() => save(format));
  return (
    <Button
      kind="secondary"
      size="small"
      icon="download-outline"
      label={`${label} (${SPREADSHEET_FORMATS[format]})`}
      busy={busy}
      onPress={run}
    />
  );
}

export function FormatButtons(props: Props) {
  return (
    <Row wrap gap={8} justify="center">
      {codesOf(SPREADSHEET_FORMATS).map((format) => (
        <FormatButton key={format} format={format} {...props} />
      ))}
    </Row>
  );
}

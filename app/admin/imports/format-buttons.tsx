import { DownloadButton } from '@/components/download-button';
import { Row } from '@/components/ui/layout';
import { codesOf } from '@/shared/collections';
import { SPREADSHEET_FORMATS, type SpreadsheetFormat } from '@/shared/spreadsheet-formats';

interface Props {
  label: string;
  save: (format: SpreadsheetFormat) => Promise<unknown>;
}

export function FormatButtons({ label, save }: Props) {
  return (
    <Row wrap gap={8} justify="center">
      {codesOf(SPREADSHEET_FORMATS).map((format) => (
        <DownloadButton key={format} label={`${label} (${SPREADSHEET_FORMATS[format]})`} save={() => save(format)} />
      ))}
    </Row>
  );
}

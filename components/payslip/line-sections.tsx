import { Card } from '@/components/ui/card';
import { LINE_SECTIONS, PAYSLIP_SECTIONS, type WordedLine } from '@/shared/api/payslips';
import { codesOf } from '@/shared/collections';
import { t } from '@/shared/translate';
import { Line, type Tracing } from './line';

export function LineSections({ lines, ...tracing }: Tracing & { lines: WordedLine[] }) {
  return codesOf(PAYSLIP_SECTIONS).map((section) => {
    const own = lines.filter(({ code }) => LINE_SECTIONS[code] === section);
    return (
      own.length > 0 && (
        <Card key={section} title={t(PAYSLIP_SECTIONS[section])} style={{ gap: 4 }}>
          {own.map((line, index) => (
            <Line key={index} line={line} {...tracing} />
          ))}
        </Card>
      )
    );
  });
}

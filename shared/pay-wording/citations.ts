import { formatISO } from 'date-fns/formatISO';
import { parse } from 'date-fns/parse';
import { type Citations, LINE_SECTIONS, type PayslipLine } from '@/shared/api/payslips';
import { codesOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { say, t } from '@/shared/translate';
import { distinctRules, wordGroupRule } from './group-rules';

/** A run stores its citations in English. The name of a law or a table stays as it is. */
function wordCitation(english: string) {
  const [, source, day] = /^(.*), applied from (\d+ \w{3} \d{4})$/.exec(english) ?? [];
  if (!source || !day) return say(english);
  const date = formatDate(formatISO(parse(day, 'd MMM yyyy', 0), { representation: 'date' }));
  return t('{{source}}, applied from {{date}}', { source, date });
}

/** A run's citations as they hold for one payslip. */
export function wordCitations(ofRun: Citations, lines: PayslipLine[]): Citations {
  const citations: Citations = {};
  for (const code of codesOf(LINE_SECTIONS)) {
    const groupRules = distinctRules(lines.flatMap((line) => (line.code === code && line.groupRules) || [])) ?? [];
    const parts = [...groupRules.map(wordGroupRule), ...(ofRun[code]?.split('; ').map(wordCitation) ?? [])];
    if (parts.length) citations[code] = parts.join('; ');
  }
  return citations;
}

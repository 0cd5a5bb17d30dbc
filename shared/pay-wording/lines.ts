import { LINE_NAMES, type LoanBalance, type PayslipLine, type WordedLine } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { t } from '@/shared/translate';
import { recoverStep } from './earlier-steps';
import { explainLine } from './explanations';
import { wordLabel } from './labels';
import { keyAndValues } from './phrase';
import { wordStep } from './steps';

/** What a line is called by itself, whatever else its payslip holds. */
export const nameOfLine = ({ code, label }: PayslipLine) =>
  label ? wordLabel(label) : { name: t(LINE_NAMES[code]), qualifier: undefined };

/** A reader sees no difference in case or spacing. */
const asRead = (name: string) => name.normalize().toLowerCase().replace(/\s+/g, ' ');

/** Namesakes get their qualifiers where those differ, and a number where nothing else tells them apart. */
export function distinctNames(lines: PayslipLine[]): string[] {
  const named = lines.map(nameOfLine);
  const namesakes = groupBy(named, ({ name }) => asRead(name));
  const taken = new Set<string>();
  return named.map(({ name, qualifier }, index) => {
    // A payslip that was posted in words keeps them.
    if (lines[index]!.label?.[0] === 'verbatim') return name;
    const differs = namesakes.get(asRead(name))!.some((other) => other.qualifier !== qualifier);
    const qualified = qualifier && differs ? `${name}, ${qualifier}` : name;
    let distinct = qualified;
    for (let number = 2; taken.has(asRead(distinct)); number++) distinct = `${qualified} (${number})`;
    taken.add(asRead(distinct));
    return distinct;
  });
}

/** All of a payslip's lines in words, no two under one name. */
export function wordLines(lines: PayslipLine[]): WordedLine[] {
  const names = distinctNames(lines);
  return lines.map((line, index) => {
    const recovered = line.workings.map(recoverStep);
    const steps = line.workings.map((step) => ({ ...keyAndValues(step), ...wordStep(step) }));
    return {
      ...line,
      label: names[index]!,
      labelData: line.label && keyAndValues(line.label),
      explanation: explainLine({ ...line, workings: recovered }),
      workings: steps.map(({ heading, arithmetic }) => `${heading}: ${arithmetic}`),
      // A step that was posted in words keeps its arithmetic, under today's heading.
      steps: steps.map((step, at) =>
        step.key === 'verbatim' ? { ...step, heading: wordStep(recovered[at]!).heading } : step,
      ),
    };
  });
}

/** Tells two loans of one name apart in the way that their lines are. */
export function namedAsTheirLines(loans: LoanBalance[], lines: PayslipLine[]): LoanBalance[] {
  const names = new Map(distinctNames(lines).map((name, index) => [lines[index]!.sourceId, name]));
  return loans.map((loan) => ({ ...loan, name: names.get(loan.id) ?? loan.name }));
}

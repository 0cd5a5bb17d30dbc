import { addsToNetPay, type LineChange, type PayslipLine } from '@/shared/api/payslips';
import { distinctNames, nameOfLine } from '@/shared/pay-wording/lines';

function comparable(lines: PayslipLine[]) {
  const labels = distinctNames(lines);
  return lines.map((line, index) => ({ ...line, ...nameOfLine(line), label: labels[index]! }));
}
type Line = ReturnType<typeof comparable>[number];

/** How a line finds its earlier self, surest first. An allowance may have been renamed, or replaced under its name. */
const LIKENESSES: ((a: Line, b: Line) => boolean)[] = [
  (a, b) => a.sourceId === b.sourceId && a.name === b.name && a.qualifier === b.qualifier,
  (a, b) => a.sourceId === b.sourceId && a.name === b.name,
  (a, b) => a.sourceId === b.sourceId && a.sourceId !== undefined,
  (a, b) => a.name === b.name,
];

const changeOf = ({ code, label }: Line, before: number, now: number): LineChange => ({
  code,
  label,
  before,
  now,
  netEffect: addsToNetPay(code) ? now - before : before - now,
});

/** The lines that differ between two payslips, largest move first. Their effects add up to the change in net pay. */
export function lineChanges(earlier: PayslipLine[], later: PayslipLine[]): LineChange[] {
  const unmatched = comparable(earlier);
  const lines = comparable(later);
  const matches = new Map<Line, Line>();
  for (const areAlike of LIKENESSES)
    for (const line of lines.filter((each) => !matches.has(each))) {
      const index = unmatched.findIndex((old) => old.code === line.code && areAlike(old, line));
      if (index >= 0) matches.set(line, unmatched.splice(index, 1)[0]!);
    }
  return [
    ...lines.map((line) => changeOf(line, matches.get(line)?.amount ?? 0, line.amount)),
    ...unmatched.map((old) => changeOf(old, old.amount, 0)),
  ]
    .filter(({ netEffect }) => netEffect)
    .sort((a, b) => Math.abs(b.netEffect) - Math.abs(a.netEffect));
}

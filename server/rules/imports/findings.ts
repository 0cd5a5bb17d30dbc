import type { FileRow, ValueMatch } from '@/shared/api/import-mends';
import type { DateOrder, DateQuestion, Decision, Problem } from '@/shared/api/imports';
import { formatDate } from '@/shared/format';
import type { Filled } from './cells';
import { dateColumn } from './dates';

const LONGEST_QUOTE = 80;
const MOST_LEFT_OUT_AT_ONCE = 100;

export const quoted = (text: string) => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

type Place = Partial<Omit<Problem, 'message'>>;
const noted = (message: string, { row = null, column = null, value, cell }: Place): Problem => ({
  row,
  column,
  value: value ? quoted(value) : null,
  message,
  ...(cell && { cell }),
});

type Match = Omit<ValueMatch, 'rowCount' | 'rowKeys'>;

/** What HR should know about a file. A problem stops the import, and something left out does not. */
export class Findings {
  readonly problems: Problem[] = [];
  readonly leftOut: Problem[] = [];
  readonly dateQuestions: DateQuestion[] = [];
  private readonly decisions = new Map<string, Decision>();
  private readonly matches = new Map<string, Match & { rows: number[] }>();
  private mendedRows: number[] = [];
  private rowAt: (row: number) => FileRow | undefined = () => undefined;

  refuse(message: string, place: Place = {}) {
    this.problems.push(noted(message, place));
  }

  leaveOut(message: string, place: Place = {}) {
    this.leftOut.push(noted(message, place));
  }

  /** A decision about the whole file is noted once, however many rows need it. */
  noteDecision(decision: Decision) {
    const { key, row, message, answer } = decision;
    if (this.decisions.has(key)) return;
    this.decisions.set(key, decision);
    if (!answer) this.refuse(message, { row });
  }

  /** Adds what was found in one of several files. They share their questions, and the rest gets the prefix. */
  include(file: Findings, prefix: string) {
    const asked = [...file.decisions.values()];
    const prefixed = (problem: Problem) => ({ ...problem, message: prefix + problem.message });
    for (const decision of asked) this.noteDecision(decision);
    for (const problem of file.problems)
      if (!asked.some(({ message }) => message === problem.message)) this.problems.push(prefixed(problem));
    for (const problem of file.leftOut) this.leftOut.push(prefixed(problem));
    if (!this.dateQuestions.length) this.dateQuestions.push(...file.dateQuestions);
  }

  /** A value is one problem, however many rows have it. */
  noteMatch(id: string, row: number, describe: () => Match) {
    const match = this.matches.get(id) ?? { ...describe(), rows: [] as number[] };
    if (!match.rows.length && match.waiting)
      this.refuse(match.message, { row, column: match.column, value: match.written });
    match.rows.push(row);
    this.matches.set(id, match);
    return match;
  }

  showRowsWith(mended: number[], rowAt: (row: number) => FileRow | undefined) {
    this.mendedRows = mended;
    this.rowAt = rowAt;
  }

  /** These rows of the file, and those that HR has changed. */
  fileRows(rows: number[]) {
    return [...new Set([...rows, ...this.mendedRows])].sort((a, b) => a - b).flatMap((row) => this.rowAt(row) ?? []);
  }

  /** What concerns the whole file comes first, and then each row's. */
  inOrder() {
    const byRow = <Item extends Pick<Problem, 'row'>>(list: Item[]) =>
      list.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0));
    return {
      problems: byRow(this.problems),
      leftOut: byRow(this.leftOut),
      decisions: byRow([...this.decisions.values()]),
      dateQuestions: this.dateQuestions,
      matches: [...this.matches.values()]
        .sort((a, b) => Number(b.waiting) - Number(a.waiting) || a.topic.localeCompare(b.topic))
        .map(({ rows, ...match }): ValueMatch => ({
          ...match,
          rowCount: rows.length,
          rowKeys: rows.length > MOST_LEFT_OUT_AT_ONCE ? [] : rows.flatMap((row) => this.rowAt(row)?.key ?? []),
        })),
    };
  }

  /** Gives the reader of a column of dates, and asks about its order where the column can't settle it. */
  settleDates(field: string, column: string, cells: Filled[], answer: DateOrder | undefined) {
    const { doubt, read } = dateColumn(cells, answer, column);
    if (doubt) this.dateQuestions.push({ field, column, ...doubt });
    if (doubt && !answer)
      this.refuse(
        `${doubt.written} could be ${formatDate(doubt.mdy)} or ${formatDate(doubt.dmy)}. Say whether the month or the day comes first.`,
        { column, value: doubt.written },
      );
    return read;
  }
}

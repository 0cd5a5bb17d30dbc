import type { DateOrder, DateQuestion, Decision, Problem } from '@/shared/api/imports';
import { formatDate } from '@/shared/format';
import type { Filled } from './cells';
import { dateColumn } from './dates';

const LONGEST_QUOTE = 80;

export const quoted = (text: string) => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

type Place = Partial<Omit<Problem, 'message'>>;
const noted = (message: string, { row = null, column = null, value }: Place): Problem => ({
  row,
  column,
  value: value ? quoted(value) : null,
  message,
});

/** What HR should know about a file. A problem stops the import, and something left out does not. */
export class Findings {
  readonly problems: Problem[] = [];
  readonly leftOut: Problem[] = [];
  readonly dateQuestions: DateQuestion[] = [];
  private readonly decisions = new Map<string, Decision>();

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

  /** What concerns the whole file comes first, and then each row's. */
  inOrder() {
    const byRow = <Item extends Pick<Problem, 'row'>>(list: Item[]) =>
      list.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0));
    return {
      problems: byRow(this.problems),
      leftOut: byRow(this.leftOut),
      decisions: byRow([...this.decisions.values()]),
      dateQuestions: this.dateQuestions,
    };
  }

  /** Gives the reader of a column of dates, and asks about its order where the column can't settle it. */
  settleDates(field: string, column: string, cells: Filled[], answer: DateOrder | undefined) {
    const { doubt, read } = dateColumn(cells, answer);
    if (doubt) this.dateQuestions.push({ field, column, ...doubt });
    if (doubt && !answer)
      this.refuse(
        `${doubt.written} could be ${formatDate(doubt.mdy)} or ${formatDate(doubt.dmy)}. Say whether the month or the day comes first.`,
        { column, value: doubt.written },
      );
    return read;
  }
}

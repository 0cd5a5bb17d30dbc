import type { DateOrder, DateQuestion, Problem } from '@/shared/api/imports';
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

  refuse(message: string, place: Place = {}) {
    this.problems.push(noted(message, place));
  }

  leaveOut(message: string, place: Place = {}) {
    this.leftOut.push(noted(message, place));
  }

  /** What concerns the whole file comes first, and then each row's. */
  inOrder() {
    const byRow = (list: Problem[]) => list.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0));
    return { problems: byRow(this.problems), leftOut: byRow(this.leftOut), dateQuestions: this.dateQuestions };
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

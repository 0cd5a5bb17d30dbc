import { type Cell, type Filled, textOf } from '@/server/rules/imports/cells';
import { headingOf, isOfHoursOrShift, isPersonField } from './headings';
import { weekdayIn } from './written-dates';

const CAPTION_ROWS = 10;

export const NOT_OF_A_NAME =
  /\b(daily|time|records?|reports?|attendance|sheet|timesheet|log|logs|logbook|dtr|csv|data|export|card|form|inc|corp|corporation|company|co|department|dept|office|branch|totals?|signature|charge|by|of|the|for|day|rest|leave|absent|holiday|summary|copy|in|out|file|upload|table|page)\b/gi;
const OF_A_DAY =
  /^[ap]\W*m\W*$|noon\b|\b(morning|evening|night|umaga|tanghali|hapon|gabi|lunch|break|regular|extra|first|second|half|shift|duty|actual|official|present)\b/i;
const OF_SOMETHING_ELSE =
  /dep(ar)?t|branch|site|project|client|store|location|area|post|company|group|team|section|position|designation|shift|remark|note|sign|lagda|device|door|mode|week|month|buwan|super|approv/i;

export const mayBeName = (text: string) => /^\p{L}[\p{L}.,'’ -]{2,60}$/u.test(text) && text.search(NOT_OF_A_NAME) < 0;

/** Stricter, for a cell inside a table, where other words abound. */
export const isLikelyName = (cell: Cell | undefined): cell is string =>
  typeof cell === 'string' &&
  mayBeName(cell) &&
  !(OF_A_DAY.test(cell) || weekdayIn(cell) || headingOf(cell) || isOfHoursOrShift(cell));

/** For a column whose heading is not known. Without it, everyone's times would go to whomever a title seems to name. */
export const holdsNames = (header: string, values: Filled[]) =>
  !OF_SOMETHING_ELSE.test(header) && values.filter(isLikelyName).length * 2 > values.length;

function isPersonLabel(cell: Cell) {
  const { field, isLoose } = headingOf(textOf(cell).split(':')[0]) ?? {};
  return isPersonField(field) && !isLoose;
}

/** Whether a heading or a label such as “Name:”, on this row or a little above it, says whose a table is. */
export const saysWhose = (rows: readonly (readonly Cell[])[], index: number) =>
  rows.slice(Math.max(0, index - CAPTION_ROWS), index + 1).some((cells) => cells.some(isPersonLabel));

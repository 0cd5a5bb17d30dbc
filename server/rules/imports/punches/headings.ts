import { type Cell, squashed } from '@/server/rules/imports/cells';
import type { PunchType } from '@/shared/api/punches';

const PERSON_FIELDS = {
  terminalNo: 'Terminal number',
  employeeNo: 'Employee number',
  name: 'Name',
  lastName: 'Last name',
  firstName: 'First name',
};
export const PUNCH_FIELDS = {
  ...PERSON_FIELDS,
  date: 'Date',
  time: 'Time',
  key: 'In or out',
  in: 'Time in',
  out: 'Time out',
  outDate: 'Date of the time out',
};
export type PersonField = keyof typeof PERSON_FIELDS;
export type PunchField = keyof typeof PUNCH_FIELDS;
export type Half = 'am' | 'pm';

export const isPersonField = (field: PunchField | null | undefined): field is PersonField =>
  Object.hasOwn(PERSON_FIELDS, field ?? '');
export const isTimeField = (field: PunchField | null | undefined) =>
  field === 'time' || field === 'in' || field === 'out';

export interface Heading {
  field: PunchField;
  /** It often means something else: “No.” may count the rows, and “On duty” may be the schedule. */
  isLoose?: boolean;
  isBreak?: boolean;
}

const LONGEST_HEADING = 50;
const BREAK = 'lunch|break|meal';
const AROUND = `(?:time|log(?:ged)?|clock(?:ed)?|check(?:ed)?|punch|sign|swipe|scan|tap|actual|first|second|third|last|earliest|latest|am|pm|morning|(?:after)?noon|evening|night|ot|overtime|regular|work|duty|bio(?:metrics?)?|dtr|oras(?:ng)?|(?:sa)?(?:umaga|hapon|gabi)|date|stamp|st|nd|rd|of|at|c|${BREAK})*`;
const NUMBER = '(?:id|no|code|idno)';
const EVENT =
  '(?:log|punch|check|clock|scan|swipe|tap|event|access|attendance|att|record|recorded|tran(?:s(?:action)?)?|txn|authentication)';
const WORKER =
  '(?:employee|emp|staff|person|personnel|member|worker|user|guard|crew|agent|associate|teacher|faculty|empleyado|kawani|manggagawa)s?';

/** By a heading's letters alone. The first that fits counts. */
const MEANINGS = (
  [
    [`(?:in|start)date|date(?:in|start)`, { field: 'date' }],
    [`(?:out|end)date|date(?:out|end)`, { field: 'outDate' }],
    [`(?:${BREAK})+start|start(?:of)?(?:${BREAK})`, { field: 'out' }],
    [`(?:${BREAK})+end|(?:end(?:of)?|(?:back|return)from)(?:${BREAK})|resume`, { field: 'in' }],
    [`${AROUND}(?:in|arrival|arrived?|entry|entrance|(?:pag)?(?:pasok|dating|sulod))${AROUND}`, { field: 'in' }],
    [
      `${AROUND}(?:out|departure|depart(?:ed)?|exit|(?:pag)?(?:labas|uwi(?:an)?|alis|gawas))${AROUND}`,
      { field: 'out' },
    ],
    [`(?:first|earliest)(?:${EVENT}|time)`, { field: 'in' }],
    [`(?:last|latest)(?:${EVENT}|time)`, { field: 'out' }],
    [`${AROUND}(?:onduty|dutyon|start(?:ed)?|from)${AROUND}`, { field: 'in', isLoose: true }],
    [`${AROUND}(?:offduty|dutyoff|end(?:ed)?|finish(?:ed)?|stop|to)${AROUND}`, { field: 'out', isLoose: true }],
    [
      `${EVENT}?(?:date(?:and)?)?time(?:stamp|s)?|(?:time)?(?:punch(?:es|records?)?|logs?|scans?)|oras`,
      { field: 'time' },
    ],
    [
      `(?:${EVENT}|work|dtr|shift|duty)?date(?:week|day|weekday)?|(?:dtr)?days?|daydate|ddww|weekdate|petsa|araw`,
      { field: 'date' },
    ],
    [
      `(?:${EVENT}|entry|inout)?(?:state|status|type)|(?:time)?in(?:or)?(?:time)?out(?:mode)?|io(?:md|mode)?|direction`,
      { field: 'key' },
    ],
    [
      `(?:en|ac|user|person|personnel|enroll?(?:ment)?|bio|biometrics?|finger(?:print)?|fp|badge|deviceuser)${NUMBER}|pin|uid`,
      { field: 'terminalNo' },
    ],
    [`(?:employees?|emp|staff|member|worker|payroll|ee)${NUMBER}|eid`, { field: 'employeeNo' }],
    ['id|no', { field: 'terminalNo', isLoose: true }],
    [`idno|code|(?:company|dtr|timecard)${NUMBER}`, { field: 'employeeNo', isLoose: true }],
    ['(?:employees?|emp)?(?:lastname|surname|familyname|lname)|apelyido', { field: 'lastName' }],
    ['(?:employees?|emp)?(?:firstname|givenname|fname)', { field: 'firstName' }],
    [`(?:${WORKER})?(?:full|complete)?names?(?:of(?:the)?${WORKER})?`, { field: 'name' }],
    [`${WORKER}|(?:buong)?(?:pa)?ngalan(?:ng${WORKER})?`, { field: 'name' }],
  ] satisfies [string, Heading][]
).map(([pattern, heading]): [RegExp, Heading] => [new RegExp(`^(?:${pattern})$`), heading]);

const lettersOf = (cell: Cell | undefined) =>
  typeof cell === 'string' && cell.length <= LONGEST_HEADING
    ? squashed(cell.replace(/(?<=.)\(.*\)/, '').replace(/#|number|\bnum\b/gi, 'no')).replace(/\d/g, '')
    : '';

/** What a column's heading, or a label beside a value, means. */
export function headingOf(cell: Cell | undefined): Heading | undefined {
  const letters = lettersOf(cell);
  const heading = letters ? MEANINGS.find(([pattern]) => pattern.test(letters))?.[1] : undefined;
  return heading && new RegExp(`${BREAK}|resume`).test(letters) ? { ...heading, isBreak: true } : heading;
}

export function halfOf(cell: Cell | undefined): Half | undefined {
  const letters = typeof cell === 'string' ? lettersOf(cell.replace(/[()]/g, '')) : '';
  if (/ampm/.test(letters)) return undefined;
  // Amy and William are no mornings.
  const isAm = letters === 'am' || (/^am|am$/.test(letters) && (headingOf(cell) || /\ba\W*m\b/i.test(String(cell))));
  if (isAm || /morning|beforenoon|forenoon|umaga/.test(letters)) return 'am';
  return /^pm|pm$|afternoon|hapon/.test(letters) ? 'pm' : undefined;
}

/** What stands under such a heading looks like a time of day, and is no punch. */
export const isOfHoursOrShift = (cell: Cell | undefined) =>
  /^(total|duration|late|tardi|early|undertime|sched)|^(overtime|ot|ut|break|worktime|shift(start|end)?)$|hours|hrs/.test(
    lettersOf(cell),
  );

/** `C/In`, `Check-out`, `DutyOn`, `I` and the like. */
export function keyOfWord(cell: Cell | undefined): PunchType | null {
  const letters = lettersOf(cell);
  const field = /^(i|outback)$/.test(letters) ? 'in' : letters === 'o' ? 'out' : headingOf(cell)?.field;
  return field === 'in' || field === 'out' ? field : null;
}

const isValue = (cell: Cell) => cell !== null && (typeof cell !== 'string' || /^\d+([-/:.]\d|$)/.test(cell));

/** How many headings a row has, if it could head a table of punches. */
export function headingCount(cells: readonly Cell[]) {
  if (cells.some(isValue)) return 0;
  // “(Times)” is a unit.
  const fields = cells.flatMap((cell) => (!String(cell).startsWith('(') && headingOf(cell)?.field) || []);
  return fields.length > 1 && !fields.every(isPersonField) ? fields.length : 0;
}

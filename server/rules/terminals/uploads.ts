import type { PunchType } from '@/shared/api/punches';
import { withoutLeadingZeros } from '@/shared/api/terminal-numbers';
import { dateAt } from '@/shared/company-time';
import { keyOfState } from './taps';

// Reads what ZKTeco terminals send. Passwords, cards and fingerprints come in the same lines, and never leave this file.

export interface SentTap {
  terminalNo: string;
  /** By the terminal's clock, in milliseconds since 1970. */
  at: number;
  pressed: PunchType | null;
}

/** Undefined for a line that is no tap. */
export type TapReader = (line: string) => SentTap | 'unreadable' | undefined;

const USER_NUMBER = /^\w{1,20}$/;
const LOCAL_TIME = /^((?:19[7-9]|20\d)\d-\d\d-\d\d)[ T](\d\d:\d\d:\d\d)$/;
const REFUSED_AT_DOOR = { first: 20, last: 99 };
const LONGEST_NAME = 60;

/** A value may hold `=` itself. */
function fieldsOf(line: string, separator: string) {
  const fields = new Map<string, string>();
  for (const field of line.split(separator)) {
    const equals = field.indexOf('=');
    if (equals > 0) fields.set(field.slice(0, equals).trim().toLowerCase(), field.slice(equals + 1).trim());
  }
  return fields;
}

function tapOf(number = '', written = '', state?: string): SentTap | 'unreadable' {
  const [, date, time] = LOCAL_TIME.exec(written) ?? [];
  const at = Date.parse(`${date}T${time}+08:00`);
  // `Date.parse` takes 31 June for 1 July.
  if (!USER_NUMBER.test(number) || Number.isNaN(at) || dateAt(at) !== date) return 'unreadable';
  return { terminalNo: withoutLeadingZeros(number), at, pressed: keyOfState(state) };
}

/** A line of `ATTLOG`. Its state is the third field, where a log file has it fourth. */
export const readAttendanceLine: TapReader = (line) => {
  const [number, time, state] = line.split('\t', 3).map((field) => field.trim());
  return tapOf(number, time, state);
};

/** A line of `rtlog`, which also tells of the door itself and of those who were turned away. */
export const readDoorLine: TapReader = (line) => {
  const fields = fieldsOf(line, '\t');
  const number = fields.get('pin');
  const event = Number(fields.get('event'));
  if (number === '0' || number === '') return undefined;
  if (event >= REFUSED_AT_DOOR.first && event <= REFUSED_AT_DOOR.last) return undefined;
  const direction = fields.get('inoutstatus');
  return tapOf(number, fields.get('time'), direction === '0' || direction === '1' ? direction : undefined);
};

const asLabel = (text = '') => [...text.replace(/[\s\p{C}]+/gu, ' ').trim()].slice(0, LONGEST_NAME).join('');

/** The number and name in a line of `OPERLOG` or `USERINFO`, if it is about a user. */
export function readUserLine(line: string) {
  const user = /^(?:USER )?(PIN=.*)/i.exec(line)?.[1];
  const fields = fieldsOf(user ?? '', '\t');
  const number = fields.get('pin') ?? '';
  const name = asLabel(fields.get('name'));
  return name && USER_NUMBER.test(number) ? { terminalNo: withoutLeadingZeros(number), name } : undefined;
}

export const saysClockWasSet = (line: string) => line.startsWith('OPLOG 21\t');

/** `ID=7&Return=0&CMD=DATA`. A query may return its count, so only a negative number is a failure. */
export function readResultLine(line: string) {
  const fields = fieldsOf(line, '&');
  const id = Number.parseInt(fields.get('id') ?? '');
  const returned = Number.parseInt(fields.get('return') ?? '');
  return Number.isNaN(id + returned) ? undefined : { id, succeeded: returned >= 0 };
}

/** The first field of a poll's `INFO`. */
export const readFirmware = (info: string) => asLabel(info.split(',')[0]);

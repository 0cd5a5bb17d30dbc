import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { across, calendarDate, id, instant, oneOf, text, wholeNumber, withId } from '@/shared/contract/fields';
import { pageOf } from '@/shared/contract/records';
import { nothing, type Received, route } from '@/shared/contract/route';
import { terminalNo } from './terminal-numbers';
import { undoable } from './undo';

/** Why a terminal's tap waits for HR. */
export const TAP_HOLDS = {
  unproven: 'Sent without the secret',
  late: 'Sent long afterwards',
  clock: 'Wrong clock',
  rematched: 'Voided for someone else',
};
export type TapHold = keyof typeof TAP_HOLDS;

/** Whose clock gives the time of a tap that was held for a wrong one. */
export const TAP_CLOCKS = { server: 'When they arrived', terminal: 'The terminal’s times' };
export type TapClock = keyof typeof TAP_CLOCKS;

export const serialNumber = z
  .string()
  .trim()
  .toUpperCase()
  .max(40)
  .regex(/^[\w-]{4,}$/, 'Write the serial number from the terminal’s label, such as CKJ9201760123.');

const terminalFields = z.object({ officeId: id, name: text(60), serial: serialNumber });

const days = { start: calendarDate, end: calendarDate };
const inOrder = () =>
  across<Record<keyof typeof days, string>, keyof typeof days>(['start', 'end'], ({ start, end }, refuse) => {
    if (end < start) refuse('end', 'The last day can’t be before the first.');
  });

const standing = z.object({
  id,
  name: z.string(),
  officeName: z.string(),
  lastHeardAt: instant.nullable(),
  /** It has not called for an hour. */
  isSilent: z.boolean(),
  /** How many of its taps need HR before they count. */
  waiting: z.number(),
});

const listedTerminal = standing.extend({
  officeId: id,
  serial: z.string(),
  isRevoked: z.boolean(),
  usesSecret: z.boolean(),
});

const unmatchedNumber = z.object({
  terminalNo: z.string(),
  /** As the terminal has it. Only someone who keeps time for the whole office is told. */
  name: z.string().nullable(),
  taps: z.number(),
  /** Those of them that must still be accepted once it is matched. */
  held: z.number(),
  lastDate: calendarDate,
  ignored: z.boolean(),
  /** Who has the number, if they were not employed at its last tap. */
  notEmployed: z.string().nullable(),
  likely: z.object({ id, name: z.string(), by: z.enum(['name', 'employee_number', 'terminal_number']) }).nullable(),
});

/** The terminal's server address is the server's own, followed by `secretPath`. */
const secretAddress = z.object({ id, publicUrl: z.string().nullable(), secretPath: z.string() });

export const terminalApi = {
  list: route({
    method: 'GET',
    path: '/admin/terminals',
    scope: 'admin',
    permission: 'time',
    summary: 'List terminals',
    input: z.object({ officeId: id.optional() }),
    output: z.array(listedTerminal),
  }),
  callers: route({
    method: 'GET',
    path: '/admin/terminals/callers',
    scope: 'admin',
    permission: 'time',
    summary: 'List the unknown terminals that have called in the last hour',
    input: nothing,
    output: z.array(z.object({ serial: z.string(), lastHeardAt: instant })),
  }),
  get: route({
    method: 'GET',
    path: '/admin/terminals/:id',
    scope: 'admin',
    permission: 'time',
    summary: 'Read a terminal',
    input: withId,
    output: listedTerminal.extend({
      firmware: z.string().nullable(),
      isAccessControl: z.boolean(),
      clock: z.object({ aheadMin: z.number(), readAt: instant, isWrong: z.boolean() }).nullable(),
      /** Its latest upload of the past week that had such lines. */
      unreadable: z.object({ lines: z.number(), at: instant }).nullable(),
      /** The latest request for its history. */
      history: z.object({ ...days, status: z.enum(['queued', 'sent', 'done', 'failed']) }).nullable(),
      heldDays: z.array(z.object({ hold: oneOf(TAP_HOLDS), date: calendarDate, taps: z.number(), people: z.number() })),
      unmatched: pageOf(unmatchedNumber),
    }),
  }),
  /** Whoever has the address can punch for anyone with a number at its office, so giving one is a company matter. */
  approve: route({
    method: 'POST',
    path: '/admin/terminals',
    scope: 'admin',
    permission: 'time',
    about: 'company',
    summary: 'Approve a terminal',
    input: terminalFields,
    output: secretAddress,
    secretAnswer: true,
  }),
  update: route({
    method: 'PUT',
    path: '/admin/terminals/:id',
    scope: 'admin',
    permission: 'time',
    about: 'company',
    summary: 'Change a terminal',
    input: terminalFields.extend({ id }),
    output: nothing,
  }),
  /** It also brings a revoked terminal back. */
  renew: route({
    method: 'POST',
    path: '/admin/terminals/:id/secret',
    scope: 'admin',
    permission: 'time',
    about: 'company',
    summary: 'Give a terminal a new address',
    input: withId,
    output: secretAddress,
    secretAnswer: true,
  }),
  revoke: route({
    method: 'POST',
    path: '/admin/terminals/:id/revoke',
    scope: 'admin',
    permission: 'time',
    about: 'offices',
    summary: 'Revoke a terminal',
    input: withId,
    output: nothing,
  }),
  askForHistory: route({
    method: 'POST',
    path: '/admin/terminals/:id/history',
    scope: 'admin',
    permission: 'time',
    about: 'offices',
    summary: 'Ask a terminal for earlier punches',
    input: withId.extend(days).check(inOrder()),
    output: nothing,
  }),
  setClock: route({
    method: 'POST',
    path: '/admin/terminals/:id/clock',
    scope: 'admin',
    permission: 'time',
    about: 'offices',
    summary: 'Set a terminal’s clock',
    input: withId,
    output: nothing,
  }),
  ignoreNumber: route({
    method: 'PUT',
    path: '/admin/terminals/:id/numbers/:terminalNo',
    scope: 'admin',
    permission: 'time',
    about: 'offices',
    summary: 'Say whether a terminal number is ignored',
    input: withId.extend({ terminalNo, ignored: z.boolean() }),
    output: nothing,
  }),
  ofRun: route({
    method: 'GET',
    path: '/admin/pay-periods/:id/terminals',
    scope: 'admin',
    permission: SEES_PAY,
    about: 'run',
    summary: 'List the terminals whose punches a run may lack',
    input: withId,
    output: z.array(standing),
  }),
};
export type ListedTerminal = Received<typeof terminalApi.list>[number];
export type TerminalDetails = Received<typeof terminalApi.get>;

const heldTaps = withId.extend({ ...days, hold: oneOf(TAP_HOLDS), timeBy: oneOf(TAP_CLOCKS).default('server') });
/** `taps` is how many were listed, so that none is decided unseen. */
const decision = heldTaps.extend({ taps: wholeNumber(1, 10_000_000) });

/** The held taps of people in the caller's reach. Those of an unmatched number join them once it is matched. */
export const heldTapApi = {
  list: route({
    method: 'GET',
    path: '/admin/terminals/:id/held-taps',
    scope: 'admin',
    permission: 'time',
    summary: 'List a terminal’s held punches',
    input: heldTaps,
    output: z.object({
      taps: z.number(),
      /** How many of them accepting would count. */
      countable: z.number(),
      /** Some came without the secret, so they are accepted only a day at a time. */
      hasUnproven: z.boolean(),
      people: pageOf(
        z.object({
          employeeId: id,
          employeeName: z.string(),
          taps: pageOf(
            z.object({
              /** The time that would count, or else the terminal's. */
              at: instant,
              receivedAt: instant,
              obstacle: z.enum(['not_employed', 'no_time']).nullable(),
            }),
          ),
        }),
      ),
    }),
  }),
  accept: route({
    method: 'POST',
    path: '/admin/terminals/:id/held-taps/accept',
    scope: 'admin',
    permission: 'time',
    summary: 'Accept a terminal’s punches',
    input: decision,
    output: undoable.extend({ counted: z.number() }),
    slow: true,
  }),
  discard: route({
    method: 'POST',
    path: '/admin/terminals/:id/held-taps/discard',
    scope: 'admin',
    permission: 'time',
    summary: 'Discard a terminal’s punches',
    input: decision,
    output: undoable,
    slow: true,
  }),
};

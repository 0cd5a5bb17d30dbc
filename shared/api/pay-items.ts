import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { daysBetween } from '@/shared/calendar';
import { plannedChanges, revision } from '@/shared/contract/dated-terms';
import {
  across,
  amount,
  calendarDate,
  centavos,
  id,
  oneOf,
  optional,
  positiveAmount,
  text,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { listQuery, pageOf, recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { sumOf } from '@/shared/money';
import { translatable } from '@/shared/translate';
import { DE_MINIMIS_KINDS } from './earnings';
import { undoable } from './undo';

/** Each has its own item of BIR 2316. */
export const TAX_KINDS = translatable({
  de_minimis: 'De minimis benefit',
  exempt: 'Other non-taxable allowance',
  benefits: 'Bonus or incentive',
  allowance: 'Taxable allowance',
  transport: 'Transportation allowance',
  representation: 'Representation allowance',
  housing: 'Housing allowance',
  cola: 'Cost of living allowance',
  hazard: 'Hazard pay',
  commission: 'Commission',
  taxable: 'Other taxable pay',
});
export type TaxKind = keyof typeof TAX_KINDS;

/** A wage order's COLA, and hazard pay for a certified posting, are tax-free on minimum-wage days. */
export const mayBeMinimumWagePay = (kind: TaxKind | null | undefined) => kind === 'cola' || kind === 'hazard';

export const usuallyContributes = (kind: TaxKind) => kind !== 'de_minimis' && kind !== 'exempt';

export const BASES = {
  cutoff: 'Each cutoff',
  month: 'Each month, split among its cutoffs',
  month_end: 'Each month, at its end',
  day: 'Each day worked',
  paid_day: 'Each day worked or paid',
  hour: 'Each hour worked',
  quantity: 'A quantity that you enter',
  amount: 'An amount that you enter',
  piece: 'Piece rate, in place of basic pay',
};
export type Basis = keyof typeof BASES;

type ChosenBasis = Basis | null | undefined;
/** A sum for a stretch of time, which is paid whole or pro rata. */
export const isFlat = (basis: ChosenBasis) => basis === 'cutoff' || basis === 'month' || basis === 'month_end';
/** Paid on what HR types or imports, and not on attendance. */
export const isEntered = (basis: ChosenBasis) => basis === 'quantity' || basis === 'amount' || basis === 'piece';

/** The first two judge a whole cutoff or month, and all must hold. The others pick days, and either will do. */
export const CONDITIONS = {
  no_absence: 'No absence',
  little_lateness: 'Lateness under a limit',
  night_shift: 'A night shift',
  overtime: 'Overtime',
};
export type Condition = keyof typeof CONDITIONS;

export const LIMIT_OF_CONDITION = {
  little_lateness: 'lateUnderMin',
  night_shift: 'leastNightMin',
  overtime: 'leastOvertimeMin',
} as const;

const minutes = optional(wholeNumber(1, 1440));
const ids = z.array(id).max(500).default([]);
const names = z.array(text(60)).max(200).default([]);

/** Anyone who fits one of these on a day gets the item for that day, once. An office is their home office. */
const audience = z.object({
  everyone: z.boolean().default(false),
  payGroupIds: ids,
  officeIds: ids,
  departments: names,
  positions: names,
  employeeIds: ids,
  /** If any are listed, nobody gets it outside them. That is how a payroll officer's item stays in their own groups. */
  withinPayGroupIds: ids,
});
export type ItemAudience = z.output<typeof audience>;
export const NO_AUDIENCE = audience.parse({});
export const hasAudience = (item: Omit<ItemAudience, 'withinPayGroupIds'>) =>
  item.everyone ||
  [item.payGroupIds, item.officeIds, item.departments, item.positions, item.employeeIds].some(({ length }) => length);

/** All that can change from a date. */
const payItemTerms = z.object({
  basis: oneOf(BASES),
  /** For one cutoff, month, day, hour or unit. */
  amount: optional(positiveAmount),
  /** In proportion to the time paid. */
  prorated: z.boolean().default(false),
  conditions: z.array(oneOf(CONDITIONS)).max(4).default([]),
  lateUnderMin: minutes,
  leastNightMin: minutes,
  leastOvertimeMin: minutes,
  /** A piece rate has none, since it is basic pay. */
  taxKind: optional(oneOf(TAX_KINDS)),
  deMinimis: optional(oneOf(DE_MINIMIS_KINDS)),
  exemptAtMinimumWage: optional(z.boolean()),
  /** For SSS and Pag-IBIG. If left out, it counts unless it is a non-taxable allowance or de minimis. */
  contributes: optional(z.boolean()),
  inThirteenthMonth: z.boolean().default(false),
  ...audience.shape,
  endDate: optional(calendarDate),
});
export type PayItemTerms = z.output<typeof payItemTerms>;

const REQUIRED = 'This is required.';

const definition = payItemTerms.extend({
  name: text(60),
  startDate: calendarDate,
  /** Its own row in the journal. Without one it joins the other allowances, or bonuses and other pay. */
  accountCode: optional(text(40)),
  /** It needs no audience, since its people have amounts of their own. A masterlist adds such items. */
  byOwnAmounts: z.boolean().optional(),
});

export const payItemFields = definition
  .extend({
    ...revision.shape,
    /** When changed terms take effect. If left out, it is the first day that no payslip has paid the item for. */
    effectiveFrom: optional(calendarDate),
  })
  .check(
    across(['basis', 'amount', 'taxKind', 'deMinimis', 'exemptAtMinimumWage'], (item, refuse) => {
      if (item.basis !== 'amount' && !item.amount) refuse('amount', REQUIRED);
      if (item.basis === 'piece') return;
      if (!item.taxKind) refuse('taxKind', REQUIRED);
      if (item.taxKind === 'de_minimis' && !item.deMinimis) refuse('deMinimis', REQUIRED);
      if (mayBeMinimumWagePay(item.taxKind) && item.exemptAtMinimumWage === null)
        refuse('exemptAtMinimumWage', 'Choose one, since it decides the tax.');
    }),
    across(['basis', 'conditions', 'lateUnderMin', 'leastNightMin', 'leastOvertimeMin'], (item, refuse) => {
      if (isEntered(item.basis)) return;
      for (const condition of item.conditions)
        if (condition !== 'no_absence' && !item[LIMIT_OF_CONDITION[condition]])
          refuse(LIMIT_OF_CONDITION[condition], REQUIRED);
    }),
    across(
      ['everyone', 'payGroupIds', 'officeIds', 'departments', 'positions', 'employeeIds', 'byOwnAmounts'],
      (item, refuse) => {
        if (!hasAudience(item) && !item.byOwnAmounts) refuse('everyone', 'Choose who gets it.');
      },
    ),
  );
export type PayItemFields = z.output<typeof payItemFields>;

const path = '/admin/pay-items';

const records = recordApi({
  path,
  noun: 'pay item',
  permission: 'pay',
  toRead: SEES_PAY,
  fields: payItemFields,
  row: definition.extend({
    ...storedRecord,
    planned: plannedChanges(payItemTerms),
    /** The terms that it had before today's, oldest first. */
    earlier: plannedChanges(payItemTerms),
    /** When today's terms began. */
    since: calendarDate,
    /** When a change with no date would take effect. */
    unpaidFrom: calendarDate,
    /** Who gets it, in words. This and the audience are empty if it also reaches pay groups that the caller can't see. */
    givenTo: z.array(z.string()),
    /** The pay groups of its people, among those that the caller sees. */
    paidByGroupIds: z.array(id),
    changeable: z.boolean(),
    /** For a piece rate that a wage order has overtaken: the rate raised by the order's percentage. */
    wageOrderRaise: z.object({ from: calendarDate, source: z.string(), amount: centavos }).nullable(),
  }),
});

const person = z.object({ employeeId: id, employeeNo: z.string(), employeeName: z.string() });
const pageOfPeople = listQuery.pick({ search: true, offset: true, limit: true });

/** It holds until the person's next. Zero is none of the item, and null is back to what the item says. */
const ownAmount = z.object({ from: calendarDate, amount: amount.nullable() });
export type OwnAmount = z.output<typeof ownAmount>;

/** How an item stands for one person: today, or on the day when they or the item start. */
const holding = z.object({
  getsIt: z.boolean(),
  amount: centavos.nullable(),
  ownAmounts: z.array(ownAmount),
  changeable: z.boolean(),
});
export type Holding = z.output<typeof holding>;

export const payItemApi = {
  ...records,
  people: route({
    method: 'GET',
    path: `${path}/:id/people`,
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List who gets a pay item, or has their own amount of it',
    input: pageOfPeople.extend({ id }),
    output: pageOf(person.extend(holding.shape)),
  }),
  ofEmployee: route({
    method: 'GET',
    path: '/admin/employees/:id/pay-items',
    scope: 'admin',
    permission: SEES_PAY,
    about: 'employee',
    summary: 'List an employee’s pay items',
    input: withId,
    output: z.array(holding.extend({ id, name: z.string(), basis: oneOf(BASES), unpaidFrom: calendarDate })),
  }),
};

const ofPerson = { scope: 'admin', permission: 'pay', about: 'employee', path: `${path}/:id/amounts` } as const;

export const ownAmountApi = {
  /** An amount gives them the item even if none of its groups is theirs. */
  set: route({
    ...ofPerson,
    method: 'PUT',
    summary: 'Set a person’s own amount of a pay item',
    input: ownAmount.extend({ id, employeeId: id }),
    output: nothing,
  }),
  remove: route({
    ...ofPerson,
    method: 'DELETE',
    summary: 'Remove a person’s own amount of a pay item',
    input: z.object({ id, employeeId: id, from: calendarDate }),
    output: nothing,
  }),
};

export const quantity = z
  .number({ error: (issue) => (issue.input ? 'Enter a number, such as 80 or 2.5.' : undefined) })
  .min(0)
  .max(1_000_000)
  .multipleOf(0.01, 'Use at most two decimals.');

/** An item that is paid as an entered amount has that, and the others a quantity. */
const figure = z.object({ quantity: optional(quantity), amount: optional(amount) });
export type Figure = z.output<typeof figure>;
export const figureNameOf = (basis: Basis): keyof Figure => (basis === 'amount' ? 'amount' : 'quantity');

/** In centavos, or as a quantity. */
export const totalFigureOf = (figures: Figure[]) =>
  sumOf(figures, (each) => Math.round((each.quantity ?? each.amount ?? 0) * 100)) / 100;

const entry = figure.extend({ date: calendarDate });
export type ItemEntry = z.output<typeof entry>;

const MOST_DAYS_REPLACED = 31;
const MOST_SEEN = MOST_DAYS_REPLACED * amount.maxValue!;

/** It replaces what the person has from `date` to `through`, and is kept on the first of those days that has the item. */
const newEntry = entry
  .extend({
    employeeId: id,
    through: optional(calendarDate),
    /** What the sender saw there, as a quantity or in centavos. If that has changed, nothing is saved. */
    seen: optional(z.number().min(0).max(MOST_SEEN)),
  })
  .check(
    across(['date', 'through'], ({ date, through }, refuse) => {
      if (through && (through < date || daysBetween(date, through) >= MOST_DAYS_REPLACED))
        refuse('through', `Choose a day within ${MOST_DAYS_REPLACED} days from the date.`);
    }),
  );
export type NewEntry = z.output<typeof newEntry>;

export const quantityApi = {
  sheet: route({
    method: 'GET',
    path: `${path}/:id/quantities`,
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'Read a pay item’s quantities for one cutoff',
    /** Without a date, it is the group's first cutoff that is not posted. */
    input: pageOfPeople.extend({ id, payGroupId: id, date: calendarDate.optional() }),
    output: pageOf(
      person.extend({
        /** The cutoff's days on which they have the item. */
        dates: z.array(calendarDate),
        entries: z.array(entry),
        /** What those entries pay, before any top-up. */
        worth: centavos,
      }),
    ).extend({ start: calendarDate, end: calendarDate, posted: z.boolean(), isFirst: z.boolean() }),
  }),
  set: route({
    method: 'PUT',
    path: `${path}/:id/quantities`,
    scope: 'admin',
    permission: 'pay',
    summary: 'Enter quantities of a pay item',
    /** An empty or zero figure clears. */
    input: withId.extend({ entries: z.array(newEntry).min(1).max(2000) }),
    output: undoable,
  }),
};

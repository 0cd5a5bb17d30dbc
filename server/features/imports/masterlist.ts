import { NIL, v5 as idFromName } from 'uuid';
import { newId } from '@/server/db/columns';
import { chooseHiringEmployer } from '@/server/features/employees/hire';
import { nameOf } from '@/server/features/employees/lookup';
import { guardingMoves } from '@/server/features/employees/moves';
import { asRecordChange } from '@/server/features/employees/record-access';
import { meansRehire } from '@/server/features/employees/save-form';
import { whyTooEarly } from '@/server/features/employees/save-terms';
import { withTermsOn } from '@/server/features/employees/terms';
import { type Directory, fieldInWords, masterlistCell } from '@/server/rules/imports/masterlist-cells';
import { MASTERLIST_FIELDS } from '@/server/rules/imports/masterlist-fields';
import { masterlistMerger } from '@/server/rules/imports/masterlist-merge';
import { type Refuse, refuseRepeats } from '@/server/rules/imports/sheet-reader';
import { type Context, today } from '@/server/services/context';
import { isTrial } from '@/server/services/trial';
import { mapInTurns } from '@/server/services/turns';
import { noteChangedFields } from '@/server/services/undo/record';
import { holds } from '@/shared/access';
import { formatRate } from '@/shared/api/employees';
import type { CalendarDate } from '@/shared/calendar';
import { byId, codesOf, idsOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { planAllowances } from './allowances';
import { firstOf, type Importer, partToSave } from './importer';
import { fieldsSetBy, refuseOthersChanges, rowsOpenTo, withNumbers } from './masterlist-access';
import { askAboutPeople } from './masterlist-questions';
import { readMasterlist } from './read';
import { hasNewTerminalNo, type MergedEmployee, saveMasterlist } from './save-masterlist';
import { loadMasterlist, type StoredMasterlist } from './stored-masterlist';
import { planSupervisors } from './supervisors';

function describe({ row, before, after, changed, allowances }: MergedEmployee, directory: Directory) {
  const details = before
    ? [
        meansRehire(after, before) && 'Rehired',
        ...changed.map(
          (name) =>
            `${MASTERLIST_FIELDS[name].label}: ${fieldInWords(before, name, directory)} → ${fieldInWords(after, name, directory)}`,
        ),
      ]
    : [
        `New, hired ${formatDate(after.hiredOn)}`,
        after.rate ? formatRate(after.rate, after.rateKind) : 'not on the payroll',
        ...(['officeIds', 'shiftId', 'payGroupId', 'payMethod'] as const).map((name) =>
          masterlistCell(after, name, directory),
        ),
        after.reportsTo && `reports to ${after.reportsTo}`,
      ];
  const given = allowances.map(
    ({ name, had, amount }) => `${name}: ${had ? `${formatPeso(had)} → ` : ''}${formatPeso(amount)}`,
  );
  return {
    row,
    subject: `${nameOf(after)} (${after.employeeNo})`,
    detail: [...details, ...given].filter(Boolean).join(' · '),
  };
}

/** A number may pass from one person to another only if the file also gives its holder a new one. */
function refuseTakenTerminalNumbers(merged: MergedEmployee[], { people, numbers }: StoredMasterlist, refuse: Refuse) {
  const stored = byId(people);
  const holders = new Map(
    numbers.map(({ officeId, terminalNo, employeeId }) => [`${officeId} ${terminalNo}`, employeeId]),
  );
  const renumbered = merged.filter(hasNewTerminalNo);
  const released = new Set(renumbered.map(({ before, after }) => `${after.officeIds[0]} ${before?.id}`));
  const keyOf = ({ after }: MergedEmployee) => `${after.officeIds[0]} ${after.terminalNo}`;
  refuseRepeats(renumbered, 'terminalNo', keyOf, refuse);
  for (const each of renumbered) {
    const holderId = holders.get(keyOf(each));
    if (holderId && !released.has(`${each.after.officeIds[0]} ${holderId}`))
      refuse(
        each.row,
        'terminalNo',
        `${stored.get(holderId)?.name ?? 'Someone else'} has this number at the same office.`,
      );
  }
}

/** The fields that change from a date, and the history that each is kept in. */
const RATE_AND_SCHEDULE = { rate: 'rate', rateKind: 'rate', shiftId: 'schedule', restDays: 'schedule' } as const;
const DATED_FIELDS = {
  ...RATE_AND_SCHEDULE,
  payGroupId: 'payGroupId',
  department: 'department',
  position: 'position',
  daysPerYear: 'daysPerYear',
  overtimeExempt: 'overtimeExempt',
  punchExempt: 'punchExempt',
  minimumWageEarner: 'minimumWage',
} as const;

function refuseTooEarlyChanges(
  merged: MergedEmployee[],
  names: (keyof typeof DATED_FIELDS)[],
  date: CalendarDate,
  refuse: Refuse,
) {
  for (const { row, before, changed } of merged)
    for (const name of names) {
      const why = before && changed.includes(name) && whyTooEarly(DATED_FIELDS[name], date, before);
      if (why) refuse(row, name, why);
    }
}

/** A raise or a shift that an earlier import set for the same coming date is no change. */
async function dropPlannedChanges(context: Context, merged: MergedEmployee[], date: CalendarDate) {
  if (date <= today(context)) return;
  const changing = merged.filter(({ changed }) => changed.length);
  const onThatDay = await withTermsOn(
    context.db,
    changing.map(({ before }) => before!),
    date,
  );
  for (const [index, each] of changing.entries()) {
    const planned: string[] = codesOf(DATED_FIELDS).filter(
      (name) => String(each.after[name]) === String(onThatDay[index]![name]),
    );
    each.changed = each.changed.filter((name) => !planned.includes(name));
  }
}

/** Trials go through people in the order of their ids, so a new person has the same one in each. */
function withIds({ db }: Context, merged: MergedEmployee[]) {
  const idFor = (employeeNo: string) => (isTrial(db) ? idFromName(employeeNo, NIL) : newId());
  return merged.map((each) => ({ ...each, id: each.before?.id ?? idFor(each.after.employeeNo) }));
}

export const planMasterlist: Importer = async (context, source) => {
  const sheet = await readMasterlist(source);
  const { layout, refuse } = sheet;
  const stored = await loadMasterlist(context);
  const numbered = await withNumbers(context, sheet, stored);
  const rows = await rowsOpenTo(context, { rows: numbered, refuse }, stored, source.findings);
  const choices = holds(context.caller.access, 'pay')
    ? source.choices
    : { ...source.choices, payGroupId: null, rateKind: null };
  const merged = await mapInTurns(rows, masterlistMerger(stored.people, stored.directory, choices, sheet));
  const hiringEmployerId = await chooseHiringEmployer(context, choices.employerId);
  for (const { before, after } of merged) if (!before) after.hiringEmployerId = hiringEmployerId;
  refuseRepeats(merged, 'employeeNo', ({ before }) => before?.id, refuse);
  refuseTakenTerminalNumbers(merged, stored, refuse);
  const isWhole = merged.length === sheet.recordCount || !source.findings.problems.length;
  const saveSupervisors = await planSupervisors(context, { ...sheet, rows }, stored.people, merged, isWhole);
  const allowances = await planAllowances(context, { ...sheet, rows }, merged, choices);
  refuseOthersChanges(context, merged, stored, refuse);
  const date = source.choices.date ?? today(context);
  await dropPlannedChanges(context, merged, date);
  // With no date given, only rates and schedules start today. The other terms start on the first unpaid day.
  refuseTooEarlyChanges(merged, source.choices.date ? codesOf(DATED_FIELDS) : codesOf(RATE_AND_SCHEDULE), date, refuse);
  const toSave = merged.filter((each) => !each.before || fieldsSetBy(each).length);
  const added = toSave.filter(({ before }) => !before).length;
  return {
    layout,
    counts: {
      'New people': added,
      Changed: toSave.length - added,
      Unchanged: merged.length - toSave.length,
      ...(allowances?.newItemCount ? { 'New pay items': allowances.newItemCount } : {}),
    },
    changes: firstOf(toSave, (each) => describe(each, stored.directory)),
    async save(saving, report) {
      const people = await partToSave(saving, withIds(saving, toSave), ({ id }) => id);
      if (isTrial(saving.db)) await askAboutPeople(saving, people, date);
      for (const person of people) noteChangedFields(saving.db, person.id, fieldsSetBy(person));
      const changes = await guardingMoves(saving, idsOf(people), () =>
        saveMasterlist(saving, people, source.choices.date, report),
      );
      // Supervisors move no pay, and a trial may hold someone without theirs.
      if (!isTrial(saving.db)) await saveSupervisors(saving, people);
      return [...changes.map(asRecordChange), ...((await allowances?.save(saving, people)) ?? [])];
    },
  };
};

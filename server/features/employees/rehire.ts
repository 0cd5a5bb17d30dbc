import { and, eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import type { Employee } from '@/server/db/schema/employees';
import { employments, type StoredEmployment } from '@/server/db/schema/employments';
import { payGroups } from '@/server/db/schema/pay-groups';
import { entriesOf } from '@/server/rules/employee-terms';
import type { LeavingTerms } from '@/server/rules/pay/leaving-pay';
import type { Context } from '@/server/services/context';
import { notePayAdded } from '@/server/services/pay-changes/record';
import type { NewEmployment, Transfer } from '@/shared/api/employments';
import { addDays } from '@/shared/calendar';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { mayChange } from '@/shared/record-parts';
import { setEmploymentDates } from './employment-dates';
import { type EmploymentDates, refuseClosedEmployer } from './hire';
import { findHistory, type History } from './history';
import { leavingTermsOf, NO_LEAVING_TERMS } from './leaving-terms';
import { refuseBringingBackStaff } from './logins';
import { accessTo, refuseOthersFields } from './record-access';
import { reviseEmployees } from './revise';
import { saveChangedTerms, type WantedTerms } from './save-terms';
import { statusAfter } from './separation';
import { type EmployeeWithTerms, withTermsOn } from './terms';
import { findOpenPayGroup, writeTerms } from './write-terms';

type Carried = Partial<
  Pick<StoredEmployment, 'employerId' | 'carriesService' | 'carriesLeave' | 'carriesLoans'> & LeavingTerms
>;

/** Someone who can't choose a pay group rehires without one where the old one is closed. Payroll then sees to it. */
async function withoutClosedPayGroup(context: Context, employeeId: string, payGroupId: string | null) {
  if (!payGroupId || !(await context.db.$count(payGroups, and(eq(payGroups.id, payGroupId), payGroups.archived))))
    return payGroupId;
  return mayChange(await accessTo(context, employeeId), 'payGroupId') ? payGroupId : null;
}

/** Adds an employment after one that has ended. Its pay group decides the employer, and changed terms start with it. */
export async function startNextEmployment(
  context: Context,
  shown: EmployeeWithTerms,
  wanted: WantedTerms & EmploymentDates,
  carried: Carried = {},
) {
  const { db } = context;
  const { hiredOn, separatedOn } = wanted;
  const payGroupId = await withoutClosedPayGroup(context, shown.id, wanted.payGroupId);
  await refuseBringingBackStaff(context, [shown.id]);
  const id = newId();
  const ended = (await findHistory(db, shown.id)).employments.at(-1)!;
  const { employerId } = payGroupId ? await findOpenPayGroup(db, payGroupId) : ended;
  await db
    .update(employments)
    .set({ lastPosition: shown.position, lastStatus: shown.employmentStatus })
    .where(eq(employments.id, ended.id));
  const leavingReason = separatedOn ? wanted.leavingReason : null;
  await db
    .insert(employments)
    .values({ id, employeeId: shown.id, employerId, hiredOn, separatedOn, leavingReason, ...carried });
  notePayAdded(db, 'rehire', [{ employeeId: shown.id, hiredOn }]);
  await writeTerms(context, [{ employeeId: shown.id, term: 'payGroupId', from: hiredOn, value: payGroupId }]);
  await saveChangedTerms(
    context,
    { ...shown, payGroupId, inForceSince: { employment: hiredOn } },
    { ...wanted, payGroupId },
    hiredOn,
  );
  return id;
}

async function employAgain(
  context: Context,
  employee: Employee,
  asked: NewEmployment & Omit<EmploymentDates, 'hiredOn'>,
  carried?: Carried,
) {
  const { hiredOn, separatedOn, leavingReason } = asked;
  const shown = (await withTermsOn(context.db, [employee], hiredOn))[0]!;
  const wanted = {
    ...shown,
    hiredOn,
    separatedOn,
    leavingReason,
    payGroupId: carried?.employerId ? asked.payGroupId : (asked.payGroupId ?? shown.payGroupId),
    rate: asked.rate ?? shown.rate,
    rateKind: asked.rateKind ?? shown.rateKind,
    shiftId: asked.shiftId ?? shown.shiftId,
    restDays: asked.restDays ?? shown.restDays,
    officeIds: asked.officeIds.length ? asked.officeIds : shown.officeIds,
    department: asked.department ?? shown.department,
    position: asked.position ?? shown.position,
  };
  if (wanted.rateKind !== shown.rateKind && !asked.rate) throw invalid({ rate: 'Give the new rate.' });
  if (wanted.payGroupId && !wanted.rate) throw invalid({ rate: 'Someone in a pay group needs a rate.' });
  if (wanted.payGroupId && !wanted.shiftId) throw invalid({ shiftId: 'Someone in a pay group needs a shift.' });
  await reviseEmployees(context.db, [employee.id], {
    employmentStatus: asked.employmentStatus ?? statusAfter(employee, asked),
  });
  return startNextEmployment(context, shown, wanted, carried);
}

async function refuseOthersTerms(context: Context, asked: NewEmployment) {
  const given = Object.entries(asked).flatMap(([field, value]) => (value === null ? [] : field));
  refuseOthersFields(await accessTo(context, asked.id), given);
}

export async function rehire(context: Context, employee: Employee, history: History, asked: NewEmployment) {
  await refuseOthersTerms(context, asked);
  const { separatedOn: leftOn } = history.employments.at(-1)!;
  if (!leftOn) throw conflict('still_employed', 'They are still employed. Record their separation first.');
  if (asked.hiredOn <= leftOn)
    throw invalid({ hiredOn: `Their last day is ${formatDate(leftOn)}. Choose a later day.` });
  return employAgain(context, employee, { ...asked, separatedOn: null, leavingReason: null });
}

async function findNewEmployer(db: Db, history: History, { payGroupId, employerId, hiredOn }: Transfer) {
  const present = history.employments.at(-1)!.employerId;
  if (payGroupId) {
    const group = await findOpenPayGroup(db, payGroupId);
    if (group.employerId !== present) return group.employerId;
    throw invalid({ payGroupId: 'They already work for this employer. Choose another employer’s pay group.' });
  }
  await refuseClosedEmployer(db, 'employerId', employerId!);
  if (employerId === present) throw invalid({ employerId: 'They already work for this employer. Choose another.' });
  if (entriesOf(history.terms, 'payGroupId').some(({ from, value }) => value && from > hiredOn))
    throw invalid({
      hiredOn: 'Payroll has planned a later change for them with this employer. Have it removed first.',
    });
  return employerId!;
}

export async function transfer(context: Context, employee: Employee, history: History, asked: Transfer) {
  await refuseOthersTerms(context, asked);
  const { carriesService, carriesLeave, carriesLoans } = asked;
  const present = history.employments.at(-1)!;
  const lastDay = addDays(asked.hiredOn, -1);
  const paidThrough = present.position?.paidThrough;
  const endsThen = present.separatedOn === lastDay;
  const employerId = await findNewEmployer(context.db, history, asked);
  if (lastDay < present.hiredOn)
    throw invalid({ hiredOn: `Choose a day after their hire date, ${formatDate(present.hiredOn)}.` });
  if (present.separatedOn && present.separatedOn < lastDay)
    throw invalid({
      hiredOn: `Their last day is ${formatDate(present.separatedOn)}. Choose the next day, or rehire them.`,
    });
  // The first employer would have no later pay to take those days back from.
  if (paidThrough && paidThrough > lastDay && !endsThen)
    throw invalid({ hiredOn: `Their pay is posted through ${formatDate(paidThrough)}. Choose a later day.` });

  await setEmploymentDates(
    context.db,
    history,
    present,
    {
      ...present,
      separatedOn: lastDay,
      leavingReason: 'transferred',
    },
    endsThen ? leavingTermsOf(present) : NO_LEAVING_TERMS,
  );
  // A last day that is further on, as of a fixed term, goes with them.
  const { separatedOn = null, leavingReason = null } = endsThen ? {} : present;
  return employAgain(
    context,
    employee,
    { ...asked, separatedOn, leavingReason },
    { employerId, carriesService, carriesLeave, carriesLoans, ...(!endsThen && leavingTermsOf(present)) },
  );
}

import { eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Employee } from '@/server/db/schema/employees';
import { employments, type StoredEmployment } from '@/server/db/schema/employments';
import type { LeavingTerms } from '@/server/rules/pay/leaving-pay';
import type { Context } from '@/server/services/context';
import type { NewEmployment } from '@/shared/api/employments';
import { addDays } from '@/shared/calendar';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { setEmploymentDates } from './employment-dates';
import type { EmploymentDates } from './hire';
import { findHistory, type History } from './history';
import { leavingTermsOf, NO_LEAVING_TERMS } from './leaving-terms';
import { reviseEmployees } from './revise';
import { saveChangedTerms, type WantedTerms } from './save-terms';
import { statusAfter } from './separation';
import { type EmployeeWithTerms, withTermsOn } from './terms';
import { findOpenPayGroup, writeTerms } from './write-terms';

type Carried = Partial<Pick<StoredEmployment, 'carriesService' | 'carriesLeave' | 'carriesLoans'> & LeavingTerms>;

/** Adds an employment after one that has ended. Its pay group decides the employer, and changed terms start with it. */
export async function startNextEmployment(
  context: Context,
  shown: EmployeeWithTerms,
  wanted: WantedTerms & EmploymentDates,
  carried: Carried = {},
) {
  const { db } = context;
  const { hiredOn, separatedOn, payGroupId } = wanted;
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
  await writeTerms(context, [{ employeeId: shown.id, term: 'payGroupId', from: hiredOn, value: payGroupId }]);
  await saveChangedTerms(context, { ...shown, payGroupId, inForceSince: { employment: hiredOn } }, wanted, hiredOn);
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
    payGroupId: asked.payGroupId ?? shown.payGroupId,
    rate: asked.rate ?? shown.rate,
    rateKind: asked.rateKind ?? shown.rateKind,
    shiftId: asked.shiftId ?? shown.shiftId,
    restDays: asked.restDays ?? shown.restDays,
    officeIds: asked.officeIds.length ? asked.officeIds : shown.officeIds,
    department: asked.department ?? shown.department,
  };
  if (wanted.rateKind !== shown.rateKind && !asked.rate) throw invalid({ rate: 'Give the new rate.' });
  if (wanted.payGroupId && !wanted.rate) throw invalid({ rate: 'Someone in a pay group needs a rate.' });
  if (wanted.payGroupId && !wanted.shiftId) throw invalid({ shiftId: 'Someone in a pay group needs a shift.' });
  await reviseEmployees(context.db, [employee.id], {
    position: asked.position ?? employee.position,
    employmentStatus: asked.employmentStatus ?? statusAfter(employee, asked),
  });
  return startNextEmployment(context, shown, wanted, carried);
}

export function rehire(context: Context, employee: Employee, history: History, asked: NewEmployment) {
  const { separatedOn: leftOn } = history.employments.at(-1)!;
  if (!leftOn) throw conflict('still_employed', 'They are still employed. Record their separation first.');
  if (asked.hiredOn <= leftOn)
    throw invalid({ hiredOn: `Their last day is ${formatDate(leftOn)}. Choose a later day.` });
  return employAgain(context, employee, { ...asked, separatedOn: null, leavingReason: null });
}

export async function transfer(
  context: Context,
  employee: Employee,
  history: History,
  asked: NewEmployment & { payGroupId: string } & Carried,
) {
  const { carriesService, carriesLeave, carriesLoans } = asked;
  const present = history.employments.at(-1)!;
  const lastDay = addDays(asked.hiredOn, -1);
  const paidThrough = present.position?.paidThrough;
  const endsThen = present.separatedOn === lastDay;
  if ((await findOpenPayGroup(context.db, asked.payGroupId)).employerId === present.employerId)
    throw invalid({ payGroupId: 'They already work for this employer. Choose another employer’s pay group.' });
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
    { carriesService, carriesLeave, carriesLoans, ...(!endsThen && leavingTermsOf(present)) },
  );
}

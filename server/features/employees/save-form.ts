import type { Employee } from '@/server/db/schema/employees';
import { type Context, today } from '@/server/services/context';
import type { EmployeeFields } from '@/shared/api/employees';
import { haveSameDates, setEmploymentDates } from './employment-dates';
import { followHistory } from './follow-history';
import { type EmploymentDates, startFirstEmployments } from './hire';
import { findHistory } from './history';
import { refuseBringingBackStaff } from './logins';
import { startNextEmployment } from './rehire';
import { saveChangedTerms } from './save-terms';
import { withTermsOn } from './terms';
import { findOpenPayGroup } from './write-terms';

/** A hire date after the recorded last day can be no correction of that employment. */
export const meansRehire = ({ hiredOn }: EmploymentDates, { separatedOn }: EmploymentDates) =>
  separatedOn !== null && hiredOn > separatedOn;

/** Stores what the employee form holds beyond the employee's own row. */
export async function saveForm(context: Context, person: Employee, fields: EmployeeFields, before?: Employee) {
  const { db } = context;
  const readShown = async () => (await withTermsOn(db, [person], today(context)))[0]!;
  if (!before) {
    if (fields.payGroupId) await findOpenPayGroup(db, fields.payGroupId);
    await startFirstEmployments(db, [{ ...fields, id: person.id }]);
  }
  const shown = await readShown();
  if (before && meansRehire(fields, shown)) {
    const { position, employmentStatus } = before;
    return startNextEmployment(context, { ...shown, position, employmentStatus }, fields);
  }
  if (!haveSameDates(fields, shown)) {
    await refuseBringingBackStaff(context, [person.id]);
    if (shown.separatedOn && !fields.separatedOn && fields.payGroupId) await findOpenPayGroup(db, fields.payGroupId);
    const history = await findHistory(db, person.id);
    await setEmploymentDates(db, history, history.employments.at(-1)!, fields);
    await followHistory(context, [person.id]);
    shown.inForceSince = (await readShown()).inForceSince;
  }
  return saveChangedTerms(context, shown, fields, fields.effectiveFrom);
}

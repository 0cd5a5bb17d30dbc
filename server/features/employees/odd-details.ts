import type { Employee } from '@/server/db/schema/employees';
import { whyBirthDateIsWrong } from '@/server/rules/employment';
import { type Context, today } from '@/server/services/context';
import { askFirst } from '@/server/services/trial';
import type { EmployeeFields } from '@/shared/api/employees';
import { addMonths } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import { nameOf } from './lookup';
import { askAboutAccount } from './pay-methods';

export const STAFF_NEED_EMAIL =
  'Someone with a role needs an e-mail address, because their sign-in code goes only there.';

const YOUNGEST_AT_HIRE = 15;
const OLDEST_USUAL = 90;

/** Refuses what can't be meant on the employee form, and asks about what hardly can. What was already stored passes. */
export function checkOddDetails(context: Context, fields: EmployeeFields, before?: Employee) {
  const { role, email, birthDate, hiredOn } = fields;
  if (role === 'admin' && !email && (role !== before?.role || before.email)) throw invalid({ email: STAFF_NEED_EMAIL });
  askAboutAccount(context.db, nameOf(fields), fields, before);
  if (!birthDate || birthDate === before?.birthDate) return;
  const wrong = whyBirthDateIsWrong(fields);
  if (wrong) throw invalid({ birthDate: wrong });
  const turns = (age: number) => addMonths(birthDate, age * 12);
  if (turns(YOUNGEST_AT_HIRE) > hiredOn)
    askFirst(context.db, ['hired_too_young', nameOf(fields), birthDate, YOUNGEST_AT_HIRE]);
  if (turns(OLDEST_USUAL) < today(context)) askFirst(context.db, ['very_old', nameOf(fields), birthDate, OLDEST_USUAL]);
}

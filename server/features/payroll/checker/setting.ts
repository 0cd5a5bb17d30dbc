import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { makerChecker, reopenedPay } from '@/server/db/schema/maker-checker';
import { payGroups } from '@/server/db/schema/pay-groups';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { holds } from '@/shared/access';
import { makerCheckerApi } from '@/shared/api/maker-checker';
import { conflict } from '@/shared/contract/api-error';
import { takePresentAccountsAsChecked } from './accounts';
import { tellStaff } from './news';
import { loadPayrollStaff, namesOf, type PayrollStaff, withDuty } from './staff';

export const isCheckerRequired = async (db: Db) => (await db.$count(makerChecker)) > 0;

const approversAmong = (staff: PayrollStaff) => staff.filter(({ access }) => holds(access, 'approve_payroll'));

async function whyImpossible(db: Db, staff: PayrollStaff) {
  const advice = 'Give someone else the role of Payroll approver or Payroll officer.';
  if (staff.length < 2) return `Only one person can prepare or approve payroll. ${advice}`;
  const hasTwoPeople = (id: string) =>
    withDuty(staff, 'payroll', id).some((maker) => withDuty(staff, 'approve_payroll', id).some((one) => one !== maker));
  const groups = await db.select().from(payGroups).where(eq(payGroups.archived, false)).orderBy(payGroups.name);
  const short = groups.filter(({ id }) => !hasTwoPeople(id)).map(({ name }) => name);
  return short.length ? `Only one person can prepare or approve the payroll of ${short.join(', ')}. ${advice}` : null;
}

/** Each says whether that changed anything. */
async function turnOn(db: Db, staff: PayrollStaff) {
  const [{ affectedRows }] = await db.insert(makerChecker).ignore().values({ id: 1 });
  if (!affectedRows) return false;
  const why = await whyImpossible(db, staff);
  if (why) throw conflict('no_checker', why);
  await takePresentAccountsAsChecked(db);
  return true;
}

async function turnOff(db: Db) {
  const [{ affectedRows }] = await db.delete(makerChecker);
  await db.delete(reopenedPay);
  return affectedRows > 0;
}

/** A file's columns and its bank's codes decide where pay goes, and no run's approval covers them. */
export async function tellOfBankSettings(context: Context, employerId: string) {
  if (!(await isCheckerRequired(context.db))) return;
  const staff = await loadPayrollStaff(context);
  const groups = await context.db.select().from(payGroups).where(eq(payGroups.employerId, employerId));
  const approvers = new Set(groups.flatMap(({ id }) => withDuty(staff, 'approve_payroll', id)));
  await tellStaff(context, [...approvers], '/hr/reports', (name) => ['bank_settings_changed', name]);
}

export const settingHandlers = [
  handle(makerCheckerApi.get, async (context) => {
    const staff = await loadPayrollStaff(context);
    return {
      required: await isCheckerRequired(context.db),
      approvers: namesOf(approversAmong(staff)),
      whyImpossible: await whyImpossible(context.db, staff),
    };
  }),

  handle(makerCheckerApi.set, async (context) => {
    const { db } = context;
    const { required } = context.input;
    const staff = await loadPayrollStaff(context);
    const changed = await (required ? turnOn(db, staff) : turnOff(db));
    context.audit({ subject: 'Maker and checker', before: { required: changed ? !required : required } });
    if (changed) await tellStaff(context, staff, '/hr/payroll', (name) => ['checker_setting_changed', required, name]);
  }),
];

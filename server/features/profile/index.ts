import { eq } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { storeEmail } from '@/server/features/accounts/assists';
import { acceptCode, hasTooManyCodes, issueCode, spendCode } from '@/server/features/accounts/codes';
import { loadEmployerNames } from '@/server/features/company/employers';
import { approvesRequests } from '@/server/features/employees/approving';
import { findAddressAssist } from '@/server/features/employees/assists';
import { loadEmployments } from '@/server/features/employees/history';
import { followOwnNewAddress } from '@/server/features/employees/logins';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { reviseEmployees } from '@/server/features/employees/revise';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { type Feature, handle } from '@/server/http/handler';
import { employmentOn } from '@/server/rules/employment';
import { isStaff } from '@/server/services/access';
import { today } from '@/server/services/context';
import { sendCodeMail, sendMail } from '@/server/services/mail-outbox';
import { CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { profileApi } from '@/shared/api/profile';
import { isClearedFor, referenceOf } from '@/shared/clearance';
import { invalid } from '@/shared/contract/api-error';
import { inLanguage, t, translatable } from '@/shared/translate';

const NO_NUMBERS = { sss: null, tin: null, philhealth: null, hdmf: null, taxStatus: null };

export const profile: Feature = {
  handlers: [
    handle(profileApi.get, async ({ db, clock, actor }) => {
      const employee = await findEmployee(db, actor.employeeId);
      const group = employee.payGroupId ? await findPayGroup(db, employee.payGroupId) : undefined;
      const employments = (await loadEmployments(db, [employee.id])).get(employee.id)!;
      const { hiredOn, separatedOn, employerId } = employmentOn(employments, today({ clock }));
      const holdsRole = await isStaff(db, employee.id);
      const awaitsOwner = holdsRole && !isClearedFor('roles', await findAddressAssist(db, employee));
      const { assist } = actor;
      const hidesNumbers = !isClearedFor('numbers', assist);
      return {
        ...employee,
        ...(hidesNumbers && NO_NUMBERS),
        hiredOn,
        separatedOn,
        employerName: (await loadEmployerNames(db))(employerId),
        name: nameOf(employee),
        opensAdminArea: holdsRole && !awaitsOwner,
        isApprover: await approvesRequests({ db, clock }, employee),
        payFrequency: group?.frequency ?? null,
        hasLeft: actor.hasLeft,
        awaitsOwner,
        unconfirmed: assist && !isClearedFor('pay', assist) ? { reference: referenceOf(assist), hidesNumbers } : null,
      };
    }),

    handle(profileApi.update, async (context) => {
      const { email, ...contact } = context.input;
      const employee = await findEmployee(context.db, context.actor.employeeId, { lock: true });
      if (email === null && employee.email)
        throw invalid({ email: translatable('You sign in with this address, so it can be changed but not removed.') });
      await reviseEmployees(context.db, [employee.id], contact);
      if (!email || email === employee.email) return { emailToConfirm: null };
      if (!isClearedFor('pay', context.actor.assist))
        throw invalid({
          email: translatable('You can change your address once someone in payroll has confirmed your sign-in.'),
        });
      if (await hasTooManyCodes(context, employee.id, 'new_email'))
        throw invalid({
          email: () => t('Too many codes were sent. Try again in {{minutes}} minutes.', { minutes: CODE_LIFETIME_MIN }),
        });
      const code = await issueCode(context, { employeeId: employee.id, purpose: 'new_email', newEmail: email });
      const mail = inLanguage(context.language, () => ({
        subject: t('Confirm your new address for Tapat'),
        text: t(
          'Enter {{code}} in Tapat to sign in with this address from now on. The code lasts {{minutes}} minutes.',
          { code, minutes: CODE_LIFETIME_MIN },
        ),
      }));
      await sendCodeMail(context, { to: email, ...mail });
      return { emailToConfirm: email };
    }),

    // No form has this column, so it leaves the record's version alone.
    handle(profileApi.setLanguage, async ({ db, actor, input }) => {
      await db.update(employees).set(input).where(eq(employees.id, actor.employeeId));
    }),

    handle(profileApi.confirmEmail, async (context) => {
      const { employee, code } = await acceptCode(context, {
        employeeId: context.actor.employeeId,
        code: context.input.code,
        purposes: ['new_email'],
      });
      await spendCode(context, code);
      const newEmail = code.newEmail!;
      const mail = inLanguage(context.language, () => ({
        subject: t('Your e-mail address was changed'),
        text: t('You now sign in to Tapat as {{newEmail}}. If you did not do this, tell HR at once.', { newEmail }),
      }));
      if (employee.email) await sendMail(context, { to: employee.email, ...mail });
      await storeEmail(context, employee.id, newEmail, 'code');
      await followOwnNewAddress(context, employee, newEmail, context.actor.assist);
    }),
  ],
};

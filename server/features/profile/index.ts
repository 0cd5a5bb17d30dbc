import { brokenUniqueKey } from '@/server/db/errors';
import { acceptCode, hasTooManyCodes, issueCode } from '@/server/features/accounts/codes';
import { loadEmployerNames } from '@/server/features/company/employers';
import { approvesRequests } from '@/server/features/employees/approving';
import { endLostAccess } from '@/server/features/employees/consequences';
import { loadEmployments } from '@/server/features/employees/history';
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
import { invalid } from '@/shared/contract/api-error';

export const profile: Feature = {
  handlers: [
    handle(profileApi.get, async ({ db, clock, actor }) => {
      const employee = await findEmployee(db, actor.employeeId);
      const group = employee.payGroupId ? await findPayGroup(db, employee.payGroupId) : undefined;
      const employments = (await loadEmployments(db, [employee.id])).get(employee.id)!;
      const { hiredOn, separatedOn, employerId } = employmentOn(employments, today({ clock }));
      return {
        ...employee,
        hiredOn,
        separatedOn,
        employerName: (await loadEmployerNames(db))(employerId),
        name: nameOf(employee),
        opensAdminArea: await isStaff(db, employee.id),
        isApprover: await approvesRequests({ db, clock }, employee),
        payFrequency: group?.frequency ?? null,
        hasLeft: actor.hasLeft,
      };
    }),

    handle(profileApi.update, async (context) => {
      const { email, ...contact } = context.input;
      const employee = await findEmployee(context.db, context.actor.employeeId, { lock: true });
      if (email === null && employee.email)
        throw invalid({ email: 'You sign in with this address, so it can be changed but not removed.' });
      await reviseEmployees(context.db, [employee.id], contact);
      if (!email || email === employee.email) return { emailToConfirm: null };
      if (await hasTooManyCodes(context, employee.id, 'new_email'))
        throw invalid({ email: `Too many codes were sent. Try again in ${CODE_LIFETIME_MIN} minutes.` });
      const code = await issueCode(context, { employeeId: employee.id, purpose: 'new_email', newEmail: email });
      await sendCodeMail(context, {
        to: email,
        subject: 'Confirm your new address for Tapat',
        text: `Enter ${code} in Tapat to sign in with this address from now on. The code lasts ${CODE_LIFETIME_MIN} minutes.`,
      });
      return { emailToConfirm: email };
    }),

    handle(profileApi.confirmEmail, async (context) => {
      const { employee, code } = await acceptCode(context, {
        employeeId: context.actor.employeeId,
        code: context.input.code,
        purposes: ['new_email'],
        spend: true,
      });
      const { newEmail } = code;
      if (employee.email)
        await sendMail(context, {
          to: employee.email,
          subject: 'Your e-mail address was changed',
          text: `You now sign in to Tapat as ${newEmail}. If you did not do this, tell HR at once.`,
        });
      await reviseEmployees(context.db, [employee.id], { email: newEmail }).catch((error: unknown) => {
        throw brokenUniqueKey(error) ? invalid({ code: 'Another employee has this address.' }) : error;
      });
      await endLostAccess(context.db, employee, { ...employee, email: newEmail });
    }),
  ],
};

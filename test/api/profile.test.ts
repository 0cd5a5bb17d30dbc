import { expect, test } from 'vitest';
import { codeIn } from '@/dev/server/mail-catcher';
import { authApi } from '@/shared/api/auth';
import { profileApi } from '@/shared/api/profile';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';

const server = serverForTests();

test('an employee changes only contact fields, and can’t remove the address they sign in with', async () => {
  const ana = await (await setUpCompany(server)).hire({ sss: '3412345678' });
  await ana.call(profileApi.update, { phone: '0917 555 0101', sss: '0000000000', role: 'admin' } as never);
  expect((await refusalOf(ana.call(profileApi.update, { email: null, phone: null }))).fields).toHaveProperty('email');
  expect(await ana.call(profileApi.get, {})).toMatchObject({
    phone: '0917 555 0101',
    email: ana.email,
    sss: '3412345678',
    role: 'employee',
    payFrequency: 'semi_monthly',
  });
});

test('the old address is told when a new one is confirmed', async () => {
  const ana = await (await setUpCompany(server)).hire();
  await ana.call(profileApi.update, { email: 'ana@example.test' });
  await ana.call(profileApi.confirmEmail, { code: codeIn(await server.inbox.take('ana@example.test', 'Confirm')) });
  expect((await server.inbox.take(ana.email, 'was changed')).text).toContain('ana@example.test');
});

test('a code that went to the old address ends when the new one is confirmed', async () => {
  const ana = await (await setUpCompany(server)).hire();
  const signIn = { email: ana.employeeNo, code: await server.mailedCode(ana.email) };
  await ana.call(profileApi.update, { email: 'ana@example.test' });
  await ana.call(profileApi.confirmEmail, { code: codeIn(await server.inbox.take('ana@example.test', 'Confirm')) });
  expect((await refusalOf(server.anonymous(authApi.checkCode, signIn))).fields).toHaveProperty('code');
});

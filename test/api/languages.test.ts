import { expect, test } from 'vitest';
import { sessionOf } from '@/dev/company/actors';
import { authApi } from '@/shared/api/auth';
import { employeeApi } from '@/shared/api/employees';
import { messageApi } from '@/shared/api/messages';
import { payslipApi } from '@/shared/api/payslips';
import { profileApi } from '@/shared/api/profile';
import { reportApi } from '@/shared/api/reports';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { requestApi } from '@/shared/api/requests';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { clientIn, readerOf } from '@/test/support/languages';
import { setUpPayroll } from '@/test/support/payroll';
import { pagesOf, setUpFiling } from '@/test/support/reports';

const server = serverForTests();

test('each caller is refused in the language that they ask for, and otherwise in English', async () => {
  const { hire } = await setUpCompany(server);
  const ana = await hire();
  await ana.call(profileApi.setLanguage, { language: 'fil' });
  const { token } = await sessionOf(server, ana.id, 'mobile');
  const callers = ['tl-PH', undefined, 'xx'].map((language) => clientIn(server, token, language));
  const slips = { phone: 'none', address: 'a'.repeat(251) };
  const [filipino, ...english] = await Promise.all(callers.map((call) => refusalOf(call(profileApi.update, slips))));
  expect(filipino).toMatchObject({
    code: 'invalid',
    message: 'May mga kailangan pang itama.',
    fields: { phone: 'Maglagay ng phone number, gaya ng 0917 123 4567.', address: 'Hanggang 250 character lang.' },
  });
  for (const { fields } of english)
    expect(fields).toEqual({
      phone: 'Enter a phone number, such as 0917 123 4567.',
      address: 'Use at most 250 characters.',
    });
});

test('a chosen language is kept, and leaves a form that HR has open good to save', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  const { version } = await hr(employeeApi.get, { id: ana.id });
  expect((await ana.call(profileApi.get, {})).language).toBeNull();
  await ana.call(profileApi.setLanguage, { language: 'fil' });
  expect((await refusalOf(ana.call(profileApi.setLanguage, { language: 'xx' }))).status).toBe(422);
  expect((await ana.call(profileApi.get, {})).language).toBe('fil');
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ version });
});

test('a request’s preview and its refusal say the same, in the caller’s language', async () => {
  const ana = await (await setUpCompany(server)).hire();
  const inFilipino = await readerOf(server, ana.id);
  const claim = { type: 'ot', dateFrom: '2026-06-01', dateTo: '2026-06-01', timeFrom: '09:00', timeTo: '10:00' };
  const { refusal } = await inFilipino(requestPreviewApi.preview, claim);
  expect(refusal.timeFrom).toMatch(/^Nasa loob ito ng shift, 8:00 AM/);
  expect((await refusalOf(inFilipino(requestApi.file, { ...claim, reason: 'Stock' }))).fields).toEqual(refusal);
  expect((await ana.call(requestPreviewApi.preview, claim)).refusal.timeFrom).toMatch(/^This lies inside the shift/);
});

test('mail is in the language that its reader chose, and a code in that of the screen that asked for it', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  const inFilipino = await readerOf(server, ana.id);
  await inFilipino(authApi.requestCode, { email: ana.email });
  expect((await server.inbox.take(ana.email, 'sign-in code')).text).toMatch(/^\d{6} ang sign-in code mo\./);

  await ana.call(profileApi.setLanguage, { language: 'fil' });
  const record = await hr(employeeApi.get, { id: ana.id });
  await hr(employeeApi.update, { ...record, payMethod: 'bpi', bankAccount: '1234567890' });
  expect((await server.inbox.take(ana.email, 'Pinalitan ng HR')).text).toContain('BPI account mong nagtatapos sa 7890');
});

test('one posted payslip, its PDF and its message read in each reader’s language', async () => {
  const { hr, hire, run } = await setUpFiling(server);
  const ana = await hire();
  const [{ id, payPeriodId }] = await run('2026-06-01');
  const inFilipino = await readerOf(server, ana.id);

  const { lines, citations } = await inFilipino(payslipApi.myPayslip, { id });
  expect(lines[0].explanation).toMatch(/^Kalahati ng suweldo mong ₱[\d,]+ kada buwan\.$/);
  expect(lines[0].steps[0].heading).toBe('Suweldo para sa cutoff');
  expect(citations.sss).toBe('SSS Circular 2024-006, gamit mula 1 Ene 2025');
  const [page] = await pagesOf(await inFilipino(reportApi.downloadMine, { report: 'payslips', payPeriodId }));
  expect(page).toContain(lines[0].explanation);
  expect((await inFilipino(messageApi.list, {})).rows).toMatchObject([
    { title: 'Nandito na ang payslip mo', body: 'Para sa 1–15 Hun 2026' },
  ]);

  const english = await hr(payslipApi.get, { id });
  expect(english.lines[0].explanation).toMatch(/^Half of your salary/);
  expect(english.citations.sss).toBe('SSS Circular 2024-006, applied from 1 Jan 2025');
});

test('so does pay so far, with the rules behind it', async () => {
  const ana = await (await setUpPayroll(server, {}, '2026-06-02 19:00')).hire();
  await ana.work('2026-06-01', '2026-06-02');
  const inFilipino = await readerOf(server, ana.id);
  const [{ lines, citations }] = await inFilipino(payslipApi.soFar, {});
  expect(lines[0].explanation).toBe('Pumasok ka nang 2 araw sa ₱800 kada araw.');
  expect(citations.sss).toBe('SSS Circular 2024-006, gamit mula 1 Ene 2025');
});

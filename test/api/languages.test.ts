import { expect, test } from 'vitest';
import { employeeApi } from '@/shared/api/employees';
import { profileApi } from '@/shared/api/profile';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { readerOf } from '@/test/support/languages';

const server = serverForTests();

test('each caller is refused in the language that they ask for, and otherwise in English', async () => {
  const { hire } = await setUpCompany(server);
  const ana = await hire();
  await ana.call(profileApi.setLanguage, { language: 'fil' });
  const callers = [await readerOf(server, ana.id, 'tl-PH'), ana.call, await readerOf(server, ana.id, 'xx')];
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

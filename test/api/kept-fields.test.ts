import { expect, test } from 'vitest';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { leaveTypeApi } from '@/shared/api/leave';
import { officeApi } from '@/shared/api/offices';
import { shiftApi } from '@/shared/api/shifts';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI, setUpCompany } from '@/test/support/company';

const server = serverForTests();

test.each([
  ['an office', officeApi, { ...MAKATI, radiusM: 50, allowsBrowser: true }, { wageTier: 'lowest' }, { wageTier: null }],
  [
    'a shift',
    shiftApi,
    { start: '07:00', end: '15:00' },
    { latestStart: '09:00', breakPaid: true, gapsUnpaid: true },
    { latestStart: null, breakPaid: false, gapsUnpaid: false },
  ],
  [
    'a leave type',
    leaveTypeApi,
    { grant: 'yearly', days: 5 },
    { kind: 'sick', proRata: false, departments: ['Sales'] },
    { kind: 'ordinary', proRata: true, departments: [] },
  ],
])(
  'a program that knows only the older fields of %s leaves the newer alone',
  async (_what, api, older, newer, cleared) => {
    const { hr } = await setUpCompany(server);
    const { id, version } = await hr(api.create, { name: 'First', ...older, ...newer });
    const renamed = await hr(api.update, { id, version, name: 'Second', ...older });
    expect(renamed).toMatchObject({ name: 'Second', ...newer });
    expect(await hr(api.update, { ...renamed, ...cleared })).toMatchObject(cleared);
  },
);

test('a kept field is checked together with those that are sent', async () => {
  const { hr, shift } = await setUpCompany(server, { shift: { latestStart: '09:00' } });
  const { id, version, name } = shift;
  const { fields } = await refusalOf(hr(shiftApi.update, { id, version, name, start: '10:00', end: '19:00' }));
  expect(fields).toHaveProperty('latestStart');
});

test('an account that is left out of the file settings keeps its code', async () => {
  const { hr } = await setUpCompany(server);
  const { version } = await hr(fileSettingsApi.update, { accountCodes: { mp2Payable: 'MP2' } });
  const { accountCodes } = await hr(fileSettingsApi.update, { version, accountCodes: { leavingPay: 'SEP' } });
  expect(accountCodes).toMatchObject({ mp2Payable: 'MP2', leavingPay: 'SEP', reimbursements: '6210' });
});

import { expect, test } from 'vitest';
import { earningApi } from '@/shared/api/earnings';
import { officeApi } from '@/shared/api/offices';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { grossOf } from '@/shared/tax-items';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpEmployments } from '@/test/support/employments';

const server = serverForTests();

const AT_THE_MINIMUM = { rate: 695_00, punchExempt: true };

test('a raise ends HR’s exemption from its day, and pay at the minimum needs none', async () => {
  const { hire, run } = await setUpEmployments(server);
  const raised = await hire({ ...AT_THE_MINIMUM, minimumWageEarner: true });
  await hire(AT_THE_MINIMUM);
  expect(await raised.change({ rate: 2000_00, effectiveFrom: '2026-06-08' })).toMatchObject({
    minimumWageEarner: false,
  });

  const [mixed, exempt] = await run('2026-06-01');
  expect(mixed).toMatchObject({ taxable: 6 * 2000_00 - mixed.contributions, items: { minimumWageBasic: 5 * 695_00 } });
  expect(grossOf(mixed.items)).toBe(mixed.gross);
  expect(exempt).toMatchObject({ taxable: 0, terms: { minimumWageEarner: true } });
});

test('a move to a region with a lower minimum is taxed from its day', async () => {
  const { hr, hire, run, office } = await setUpEmployments(server);
  const baguio = await hr(officeApi.create, { ...office, name: 'Baguio', wageRegion: 'CAR' });
  await (await hire(AT_THE_MINIMUM)).setTerm('homeOfficeId', '2026-06-08', baguio.id);
  const [payslip] = await run('2026-06-01');
  expect(payslip.taxable).toBe(6 * 695_00 - payslip.contributions);
});

test('only an exemption above the minimum needs a reason', async () => {
  const { hire, draft, stored } = await setUpEmployments(server);
  await (await hire(AT_THE_MINIMUM)).setTerm('minimumWage', '2026-06-01', 'exempt');
  const above = await hire({ punchExempt: true });
  expect((await refusalOf(above.setTerm('minimumWage', '2026-06-01', 'exempt'))).fields.reason).toMatch('₱695.00');
  await above.setTerm('minimumWage', '2026-06-01', 'exempt', 'Our industry’s wage order');
  await hire({ punchExempt: true, minimumWageEarner: true });

  const drafts = await stored(await draft('2026-06-01'));
  expect(drafts.map(({ taxable }) => taxable)).toEqual([0, 0, 0]);
  expect(drafts.map(({ problemKinds }) => problemKinds.includes('exempt_above_minimum'))).toEqual([false, false, true]);
});

test('of a minimum-wage earner’s ₱260,000, only the commission is taxable, and no tax is due', async () => {
  const { hire, run } = await setUpEmployments(server, { firstPeriodStart: '2026-12-16' });
  const earner = await hire({ rate: 755_00 });
  const items = { minimumWageBasic: 175_000_00 - 755_00, minimumWageOvertime: 40_000_00, minimumWageNight: 25_000_00 };
  await earner.add(openingBalanceApi.set, { year: 2026, periods: 23, items });
  await earner.add(earningApi.create, {
    kind: 'other_comp',
    name: 'Commission',
    amount: 20_000_00,
    recurring: false,
    startDate: '2026-12-16',
  });
  await earner.work('2026-12-16');
  expect(await run('2026-12-16')).toMatchObject([{ yearToDate: { taxable: 20_000_00, tax: 0 } }]);
});

import { ownAmountApi, payItemApi, quantityApi } from '@/shared/api/pay-items';
import { timeRecordApi } from '@/shared/api/time-records';
import { pesos } from '@/shared/money';
import { periodsTouching } from '@/shared/pay-calendar';
import type { Demo } from './organisation';

/** One stock clerk packs boxes by the piece, and needs the top-up on some days. */
async function addPieceWork({ hr, people, payGroup, firstDay, today }: Demo) {
  const { id: employeeId } = people.findLast(({ position }) => position === 'Stock Clerk')!;
  const { id } = await hr(payItemApi.create, {
    name: 'Boxes packed',
    basis: 'piece',
    amount: pesos(8),
    employeeIds: [employeeId],
    startDate: firstDay,
  });
  for (const { start } of periodsTouching(payGroup, { start: firstDay, end: today })) {
    const { days } = await hr(timeRecordApi.ofEmployee, { id: employeeId, period: start });
    const entries = days
      .filter(({ regularMin }) => regularMin > 0)
      .map(({ date }, index) => ({ employeeId, date, quantity: 88 + ((index * 13) % 35) }));
    if (entries.length) await hr(quantityApi.set, { id, entries });
  }
}

/** Rice for everyone, and a few items that follow the work. */
export async function addCompanyItems(demo: Demo) {
  const { hr, people, payGroup, firstDay: startDate, today } = demo;
  const rice = await hr(payItemApi.create, {
    name: 'Rice allowance',
    basis: 'month',
    amount: pesos(2000),
    taxKind: 'de_minimis',
    deMinimis: 'rice',
    everyone: true,
    startDate,
  });
  await hr(ownAmountApi.set, { id: rice.id, employeeId: people[1]!.id, from: startDate, amount: pesos(2500) });
  await hr(payItemApi.create, {
    name: 'Overtime and night meal',
    basis: 'day',
    amount: pesos(100),
    conditions: ['night_shift', 'overtime'],
    leastNightMin: 240,
    leastOvertimeMin: 120,
    taxKind: 'de_minimis',
    deMinimis: 'meal',
    departments: ['Operations', 'Support', 'Warehouse'],
    startDate,
  });
  await hr(payItemApi.create, {
    name: 'Perfect attendance',
    basis: 'month_end',
    amount: pesos(1000),
    prorated: true,
    conditions: ['no_absence', 'little_lateness'],
    lateUnderMin: 30,
    taxKind: 'benefits',
    positions: ['Dispatcher', 'Night Agent', 'Support Agent'],
    startDate,
  });
  const commission = await hr(payItemApi.create, {
    name: 'Upsell commission',
    basis: 'amount',
    taxKind: 'commission',
    inThirteenthMonth: true,
    positions: ['Support Agent'],
    startDate,
  });
  for (const { start: date } of periodsTouching(payGroup, { start: startDate, end: today })) {
    const { rows } = await hr(quantityApi.sheet, { id: commission.id, payGroupId: payGroup.id, date });
    const entries = rows.flatMap(({ employeeId, dates }, index) =>
      dates[0] ? { employeeId, date: dates[0], amount: pesos(900 + 350 * index) } : [],
    );
    if (entries.length) await hr(quantityApi.set, { id: commission.id, entries });
  }
  await addPieceWork(demo);
}

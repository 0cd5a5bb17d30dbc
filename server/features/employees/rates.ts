import { handle } from '@/server/http/handler';
import { rateApi } from '@/shared/api/employees';
import { inForceOn } from '@/shared/calendar';
import { about, findEmployee } from './lookup';
import { loadRates, setRate } from './terms';

export const rateHandlers = [
  handle(rateApi.list, async ({ db, input }) => (await loadRates(db, [input.id])).get(input.id) ?? []),

  handle(rateApi.set, async ({ db, input: { id, ...rate }, audit }) => {
    const employee = await findEmployee(db, id, { lock: true });
    const before = inForceOn((await loadRates(db, [id])).get(id) ?? [], rate.from);
    await setRate(db, { ...rate, employeeId: id });
    audit({ ...about(employee), before, after: { ...rate, employeeId: id } });
  }),
];

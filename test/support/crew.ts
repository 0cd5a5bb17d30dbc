import { chainSetApi } from '@/shared/api/approval-chains';
import { shiftApi } from '@/shared/api/shifts';
import { addDays } from '@/shared/calendar';
import { manila } from './company';
import { setUpPayroll } from './payroll';

/** On Monday, 1 June. Ana works days and rests on Sundays, Ben works nights and rests on Wednesdays, and Marco approves. */
export async function setUpCrew(server) {
  const company = await setUpPayroll(server, {}, '2026-06-01 07:00');
  const { hr, hire, run } = company;
  const night = await hr(shiftApi.create, { name: 'Night shift', start: '21:00', end: '06:00', breakStart: '01:00' });
  const marco = await hire({ firstName: 'Marco', lastName: 'Uy', department: 'Office', deviceLimit: 2 });
  const crew = { supervisorId: marco.id, department: 'Kitchen', deviceLimit: 2 };
  const ana = await hire({ ...crew, lastName: 'Cruz', restDays: ['sun'] });
  const ben = await hire({ ...crew, firstName: 'Ben', lastName: 'Reyes', shiftId: night.id, restDays: ['wed'] });
  await hr(chainSetApi.set, { tier1Superior: 'supervisor' });

  /** Posts the cutoff that ends on a date, and gives Ana's and Ben's payslips. */
  async function payThrough(date) {
    server.clock.set(manila(`${addDays(date, 1)} 19:00`));
    const payslips = await run(date);
    return [ana, ben].map(({ id }) => payslips.find(({ employeeId }) => employeeId === id));
  }
  return { ...company, night, marco, ana, ben, crew, payThrough };
}

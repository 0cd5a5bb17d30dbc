import { actingAs, addFirstAdmin } from '@/dev/company/actors';
import { enrol } from '@/dev/company/steps';
import { shootPortrait } from '@/dev/portraits/shoot';
import { seededRandom } from '@/dev/random';
import type { LocalServer } from '@/dev/server/local-server';
import { companyApi } from '@/shared/api/company';
import { employeeApi } from '@/shared/api/employees';
import { holidayApi } from '@/shared/api/holidays';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { presetApi } from '@/shared/api/presets';
import { shiftApi } from '@/shared/api/shifts';
import { addDays, type CalendarDate, yearOf } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';
import type { Sent } from '@/shared/contract/route';
import { pesos } from '@/shared/money';
import { DEMO_PEOPLE, TEST_LOGINS } from './logins';

const COMPANY = {
  name: 'Maaasahan Logistics, Inc.',
  address: '12F Sampaguita Tower, Ayala Avenue, Makati City',
  zipCode: '1226',
  phone: '(02) 8555 0142',
  tin: '000111222000',
  sss: '0300011122',
  philhealth: '000001112223',
  hdmf: '200001112223',
  rdoCode: '047',
};

const OFFICES = [
  { name: 'Makati Head Office', lat: 14.5547, lng: 121.0244, wageRegion: 'NCR', wageTier: 'highest' },
  {
    name: 'Pasig Warehouse',
    client: 'Sariwa Grocers',
    lat: 14.5764,
    lng: 121.0851,
    wageRegion: 'NCR',
    wageTier: 'highest',
  },
  { name: 'Cebu Support Centre', client: 'Bahaghari Online', lat: 10.3304, lng: 123.9058, wageRegion: 'VII' },
] as const;

const JOBS = [
  { department: 'Human Resources', position: 'HR Officer', office: 0, night: false, monthly: 42_000 },
  { department: 'Operations', position: 'Supervisor', office: 0, night: false, monthly: 55_000 },
  { department: 'Operations', position: 'Dispatcher', office: 0, night: false, daily: 850 },
  { department: 'Warehouse', position: 'Night Picker', office: 1, night: true, daily: 800 },
  { department: 'Finance', position: 'Accountant', office: 0, night: false, monthly: 34_000 },
  { department: 'Warehouse', position: 'Stock Clerk', office: 1, night: false, daily: 780 },
  { department: 'Support', position: 'Support Agent', office: 2, night: false, monthly: 24_000 },
  { department: 'Support', position: 'Night Agent', office: 2, night: true, monthly: 26_000 },
];
/** The first two jobs have one holder each. */
const jobOf = (index: number) => JOBS[index < 2 ? index : 2 + ((index - 2) % (JOBS.length - 2))]!;

/** The company, its offices, holidays, shifts, a pay group and enrolled people, all made through the API. */
export async function organise(server: LocalServer, firstDay: CalendarDate, today: CalendarDate) {
  const random = seededRandom(1);
  const digits = (count: number) => Array.from({ length: count }, () => random.between(0, 9)).join('');
  const admin = await addFirstAdmin(server, TEST_LOGINS[0]);
  const hr = admin.call;
  const offices = await Promise.all(
    OFFICES.map((office) => hr(officeApi.create, { ...office, radiusM: 100, allowsBrowser: true })),
  );
  await hr(companyApi.update, COMPANY);
  await hr(presetApi.holidays, {});
  await hr(holidayApi.create, {
    name: 'Cebu City Charter Day',
    date: `${yearOf(today)}-02-24`,
    type: 'special_non_working',
    officeIds: [offices[2]!.id],
  });
  const day = await hr(shiftApi.create, { name: 'Day shift', start: '08:00', end: '17:00', breakStart: '12:00' });
  const night = await hr(shiftApi.create, { name: 'Night shift', start: '22:00', end: '06:00', breakStart: '02:00' });
  const payGroup = await hr(payGroupApi.create, {
    name: 'All staff',
    frequency: 'semi_monthly',
    firstPeriodStart: firstDay,
  });

  const people = [];
  for (const [index, { portrait, ...person }] of DEMO_PEOPLE.entries()) {
    const { department, position, monthly, daily, ...job } = jobOf(index);
    const [office, shift] = [offices[job.office]!, job.night ? night : day];
    const fields: Sent<typeof employeeApi.create> = {
      ...person,
      department,
      position,
      phone: `0917 555 ${digits(4)}`,
      address: `${11 + index} Mabini Street, ${['Makati', 'Pasig', 'Cebu'][job.office]} City`,
      birthDate: addDays(firstDay, -random.between(22 * 365, 58 * 365)),
      hiredOn: addDays(firstDay, -random.between(200, 2500)),
      taxStatus: index % 3 ? 'Single' : 'Married',
      chartingType: 'Fixed shift',
      // A test login is tried from several browsers.
      deviceLimit: index < TEST_LOGINS.length ? 5 : 1,
      officeIds: [office.id],
      shiftId: shift.id,
      payGroupId: payGroup.id,
      restDays: monthly ? ['sat', 'sun'] : ['sun'],
      rateKind: monthly ? 'monthly' : 'daily',
      rate: pesos(monthly ? monthly + 500 * random.between(0, 6) : (daily ?? 0) + 10 * random.between(0, 6)),
      sss: `34${digits(8)}`,
      tin: digits(9),
      philhealth: digits(12),
      hdmf: `1${digits(11)}`,
      ...(index % 9 === 8 ? {} : { payMethod: 'bpi', bankAccount: digits(10) }),
    };
    const employee =
      index === 0
        ? await hr(employeeApi.update, { ...fields, id: admin.id, version: 1, role: 'admin' })
        : await hr(employeeApi.create, fields);
    people.push({ ...employee, portrait, office, shift, call: actingAs(server, employee.id) });
  }
  // On a busy computer, the matcher takes longer to load its models than an enrolment waits.
  await server.context.faces.read(await shootPortrait(people[0]!.portrait));
  // Each enrolment holds a connection while the matcher works, so all at once would run the pool dry.
  for (const few of batchesOf(people, 4))
    await Promise.all(few.map(async ({ id, portrait }) => enrol(hr, id, await shootPortrait(portrait))));
  return { server, hr, payGroup, people, firstDay, today, random };
}

export type Demo = Awaited<ReturnType<typeof organise>>;

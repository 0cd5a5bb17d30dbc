import { setTimeout as pause } from 'node:timers/promises';
import { and, ne } from 'drizzle-orm';
import { actingAs, addFirstAdmin, clientFor } from '@/dev/company/actors';
import { enrol, honestSubmission, uploadJpeg } from '@/dev/company/steps';
import { createScratchDatabase } from '@/dev/server/database';
import { startLocalServer } from '@/dev/server/local-server';
import { codeIn } from '@/dev/server/mail-catcher';
import { idBatches } from '@/server/db/id-batches';
import { recordSealingKey } from '@/server/db/key-rotation';
import { jobs } from '@/server/db/schema/jobs';
import { accessApi } from '@/shared/api/access';
import { authApi } from '@/shared/api/auth';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { punchApi } from '@/shared/api/punches';
import { shiftApi } from '@/shared/api/shifts';
import { pesos } from '@/shared/money';

export const MAKATI = { lat: 14.5547, lng: 121.0244 };

/** `manila('2026-06-01 08:12')` */
export const manila = (time) => new Date(`${time.replace(' ', 'T')}+08:00`);

const MONDAY_MORNING = '2026-06-01T07:55:00+08:00';

/** Drops the jobs that wait and lets those that run end, so that none races a test or mails into the next. */
async function endJobs({ db }) {
  const isIdle = ne(jobs.status, 'running');
  for (; ; await pause(10)) {
    for (const batch of await idBatches(db, jobs, isIdle)) await db.delete(jobs).where(and(batch, isIdle));
    if (!(await db.$count(jobs))) return;
  }
}

/**
 * A real server in a database of its own: a fresh install at 07:55 on Monday, 1 June 2026, and again after `reset`.
 * No job recurs by itself, so a test runs the one that it needs.
 */
export async function startTestServer({ openDatabase = createScratchDatabase, ...options } = {}) {
  const database = await openDatabase();
  const server = await startLocalServer(database.url, { now: MONDAY_MORNING, ...options });
  await endJobs(server.context);
  const anonymous = clientFor(server);
  return {
    ...server,
    anonymous,
    databaseUrl: database.url,
    async mailedCode(email) {
      await anonymous(authApi.requestCode, { email });
      return codeIn(await server.inbox.take(email, 'sign-in code'));
    },
    async reset() {
      await endJobs(server.context);
      await database.empty();
      // The server would otherwise put this row back on its timer, in the middle of a test.
      await recordSealingKey(server.context.db);
      server.inbox.received.length = 0;
      server.clock.set(MONDAY_MORNING);
    },
    close: () => server.close().then(database.drop),
  };
}

/** An administrator, an office, an 08:00–17:00 shift and a semi-monthly group that starts on 1 June 2026. */
export async function setUpCompany(
  server,
  { shift: shiftFields = {}, payGroup: groupFields = {}, office: officeFields = {} } = {},
) {
  const admin = await addFirstAdmin(server);
  const hr = admin.call;
  const [office, shift, payGroup] = await Promise.all([
    hr(officeApi.create, { name: 'Makati', ...MAKATI, radiusM: 100, allowsBrowser: true, ...officeFields }),
    hr(shiftApi.create, { name: 'Day shift', start: '08:00', end: '17:00', ...shiftFields }),
    hr(payGroupApi.create, {
      name: 'Staff',
      frequency: 'semi_monthly',
      firstPeriodStart: '2026-06-01',
      ...groupFields,
    }),
  ]);
  let hired = 0;

  /** ₱800 a day with weekends off, unless `fields` say otherwise. With `face`, enrolled too. */
  async function hire({ face = undefined, ...fields } = {}) {
    const number = ++hired;
    const employee = await hr(employeeApi.create, {
      employeeNo: `E${number}`,
      firstName: 'Ana',
      lastName: `Cruz ${number}`,
      email: `e${number}@example.test`,
      hiredOn: '2020-01-01',
      officeIds: [office.id],
      shiftId: shift.id,
      payGroupId: payGroup.id,
      restDays: ['sat', 'sun'],
      rate: pesos(800),
      ...fields,
    });
    if (face) await enrol(hr, employee.id, await face.reference());
    const call = actingAs(server, employee.id);
    const submission = async ({ of = face, ...changes } = {}) => {
      const selfieUrl = await uploadJpeg(call, await of.selfie(), 'selfie');
      return { ...honestSubmission(office, server.clock.now(), selfieUrl), ...changes };
    };
    return {
      ...employee,
      call,
      submission,
      /** Saved by HR, on the record as it now stands. */
      change: async (changes) =>
        hr(employeeApi.update, { ...(await hr(employeeApi.get, { id: employee.id })), ...changes }),
      /** Through the phone's route, now. `of` is whose face is in the selfie. */
      punch: async (changes = {}) => call(punchApi.submit, await submission(changes)),
      /** Entered by HR: `enter('2026-06-01 08:12 in', …)`. */
      enter: (...written) =>
        hr(punchApi.enter, {
          employeeId: employee.id,
          reason: 'From the logbook',
          punches: written
            .map((punch) => punch.trim().split(/\s+/))
            .map(([date, time, type]) => ({ type, at: manila(`${date} ${time}`).toISOString() })),
        }),
    };
  }

  /** Hires someone with roles, each for everyone unless it says: `appoint({ role: 'timekeeper', reach: 'offices', within: [id] })`. */
  async function appoint(grants, fields = {}) {
    const person = await hire(fields);
    await hr(accessApi.setRoles, {
      id: person.id,
      grants: [grants].flat().map((grant) => ({ reach: 'everyone', ...grant })),
    });
    return { ...person, asStaff: actingAs(server, person.id, 'admin') };
  }

  return { admin, hr, office, shift, payGroup, hire, appoint };
}

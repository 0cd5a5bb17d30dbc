import { create as createAxios } from 'axios';
import { and, eq, gt, sql } from 'drizzle-orm';
import express from 'express';
import { serveOnLoopback } from '@/dev/server/loopback';
import { newId } from '@/server/db/columns';
import { jobs } from '@/server/db/schema/jobs';
import { features } from '@/server/features';
import { issueCode } from '@/server/features/accounts/codes';
import { signInOnDevice } from '@/server/features/accounts/device-limit';
import { authenticate, startSession } from '@/server/features/accounts/sessions';
import { findEmployee } from '@/server/features/employees/lookup';
import { payMeasurer } from '@/server/features/payroll/measure';
import { apiRouter } from '@/server/middleware/api-router';
import { errorHandler, unknownRoute } from '@/server/middleware/error-handler';
import { requestLog } from '@/server/middleware/request-log';
import { DAY_SECONDS, secondsFromNow } from '@/server/services/jobs/queue';
import { deviceApi } from '@/shared/api/devices';
import { scheduleApi } from '@/shared/api/employees';
import { messageApi } from '@/shared/api/messages';
import { DAY_MS } from '@/shared/calendar';
import { ApiError } from '@/shared/contract/api-error';
import { createClient } from '@/shared/contract/client';
import { lastLook, PREVIEW_HEADER } from '@/shared/contract/preview';
import { startServerForFile } from '@/test/support/api';
import { faces } from '@/test/support/faces';
import { buildWholeCompany } from '@/test/support/whole-company';
import { adminRoutes } from './admin-routes';
import { addCheckedRuns } from './checked-runs';
import { employeeRoutes } from './employee-routes';
import { kioskRoutes, prepareKiosks } from './kiosks';
import { prepareSignIns } from './sign-ins';

export const handlers = features.flatMap((feature) => feature.handlers);
export const declaredJobs = features.flatMap((feature) => feature.jobs ?? []);

async function tokensOf({ context: { db, clock } }, company) {
  const longAgo = { now: () => new Date(+clock.now() - 31 * DAY_MS) };
  const mobile = async ({ id }, deviceId = `phone-of-${id}`, at = clock) =>
    (await signInOnDevice({ db, clock: at }, await findEmployee(db, id), { deviceId, model: deviceId, browser: false }))
      .token;
  const admin = async (at) =>
    (await startSession({ db, clock: at }, await findEmployee(db, company.admin.id), null)).token;
  const tokens = {
    nobody: undefined,
    expired: await mobile(company.owner, 'old', longAgo),
    expiredAdmin: await admin(longAgo),
    released: await mobile(company.owner, 'lost'),
    adminsPhone: await mobile(company.admin),
    admin: await admin(clock),
  };
  for (const name of ['owner', 'colleague', 'approver', 'otherApprover', 'leaver'])
    tokens[name] = await mobile(company[name]);
  const devices = await company.hr(deviceApi.ofEmployee, { id: company.owner.id });
  await company.hr(
    deviceApi.release,
    devices.find(({ model }) => model === 'lost'),
  );
  return { tokens, device: devices.find(({ model }) => model === 'old') };
}

/**
 * The whole company, and the real routes on one open transaction, so that whatever a call changes can be undone. What
 * `addRecords` gives joins the `world`.
 */
export async function openSandbox(addRecords = async (_server, _company) => ({})) {
  const server = await startServerForFile();
  const company = await buildWholeCompany(server);
  const { hr, admin, shift } = company;
  await hr(scheduleApi.set, { id: admin.id, from: '2026-06-01', shiftId: shift.id, restDays: ['sun'] });
  const added = await addRecords(server, company);
  const checked = await addCheckedRuns(company);
  const [message] = (await company.owner.call(messageApi.list, {})).rows;
  const { tokens, device } = await tokensOf(server, company);
  const codeOf = ({ id }, purpose = 'sign_in') => issueCode(server.context, { employeeId: id, purpose });
  const codes = {
    owner: await codeOf(company.owner),
    admin: await codeOf(company.admin),
    newEmail: await codeOf(company.owner, 'new_email'),
  };
  const [job] = await server.context.db.select().from(jobs).where(eq(jobs.status, 'done')).limit(1);
  const kiosks = await prepareKiosks(server, company);
  tokens.kiosk = kiosks.paired.pairing.token;
  const world = {
    ...company,
    ...added,
    ...(await prepareSignIns(server, company)),
    checked,
    kiosks,
    device,
    message,
    job,
    codes,
    jpeg: await faces.nobody.selfie(),
    now: server.clock.now(),
  };
  // Mail that the server has yet to send would wait on the transaction's locks.
  await server.context.db.update(jobs).set({ status: 'queued', dueAt: secondsFromNow(DAY_SECONDS) });
  const lastOldId = newId();

  // Drizzle makes each transaction inside this one a savepoint, so refusals and previews are rolled back as usual.
  let finish, finished;
  const db = await new Promise(
    (begun) =>
      (finished = server.context.db.transaction((tx) => new Promise((resolve) => ((finish = resolve), begun(tx))))),
  );
  const context = { ...server.context, db, clock: { now: () => world.now }, wakeJobs: () => {} };
  const listener = await serveOnLoopback(
    express().use(
      requestLog(context.log),
      apiRouter(context, handlers, authenticate, payMeasurer),
      unknownRoute,
      errorHandler(context.log),
    ),
  );
  await db.execute(sql`savepoint untouched`);
  const { url } = listener;
  const http = createAxios({ baseURL: url, proxy: false });
  const outcomeOf = (work) =>
    work.then(
      (reply) => ({ status: 200, reply }),
      (error) => (error instanceof ApiError ? { status: error.status, reply: error.body } : Promise.reject(error)),
    );
  const send = (caller, route, input, file, key = undefined, headers = {}) =>
    outcomeOf(createClient(http, () => tokens[caller], key, headers)(route, input, file && new Blob([file])));

  return {
    url,
    server,
    world,
    table: { ...employeeRoutes(world), ...adminRoutes(world), ...kioskRoutes(world) },
    tokens,
    context,
    /** Gives the status with the reply or the refusal. */
    send,
    preview: (caller, route, input, file, key = undefined) =>
      send(caller, { ...route, output: lastLook }, input, file, key, { [PREVIEW_HEADER]: 'true' }),
    /** Runs the jobs that calls have started, which the server's runner can't see. Only a fault is thrown. */
    async runJobs() {
      const started = await db
        .select()
        .from(jobs)
        .where(and(gt(jobs.id, lastOldId), sql`${jobs.dueAt} <= ${secondsFromNow(0)}`));
      const outcomes = [];
      const mail = [];
      const mailer = { send: async (letter) => void mail.push(letter) };
      for (const { kind, input, caller } of started) {
        const { run } = declaredJobs.find((each) => each.kind === kind);
        const asItsStarter = { ...context, mailer, caller: caller ?? context.caller };
        outcomes.push(await outcomeOf(run(asItsStarter, input, async () => {})));
      }
      return { outcomes, mail };
    },
    /** From now on, `undo` comes back to here. */
    keep: () => db.execute(sql`savepoint untouched`),
    undo: () => db.execute(sql`rollback to savepoint untouched`),
    async close() {
      listener.close();
      finish();
      await finished;
      await server.close();
    },
  };
}

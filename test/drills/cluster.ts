import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { and, eq, ne } from 'drizzle-orm';
import { jobs } from '@/server/db/schema/jobs';
import { authApi } from '@/shared/api/auth';
import { MAIL_JOB } from '@/shared/api/operations';
import { assertWeeksPaid, openCompany } from './company';
import { startCluster } from './mysql';
import { secondsSince, until } from './patience';
import { assertNothingLost, startPunching } from './punch-stream';
import { startSite } from './site';

/** Two servers on three MySQL members lose a server and then the primary, with mail waiting and a payroll under way. */
export async function cluster(drill) {
  const {
    url,
    nodes: [primary],
    rejoin,
  } = await startCluster(drill);
  const site = await startSite(drill, url, 2);
  const company = await openCompany(site);
  const stream = startPunching(drill, company.phones);
  const addresses = company.people.map(({ email }) => email).sort();
  await site.smtp.stop();
  await Promise.all(addresses.map((email) => company.hr(authApi.requestCode, { email })));
  await stream.more(20);

  await Promise.all([company.runWeek(0), pause(200).then(site.servers[0].kill)]);
  await stream.more(20);

  async function losePrimary() {
    await primary.stop('SIGKILL');
    const lost = performance.now();
    await pause(2000);
    await stream.more(1);
    drill.note(`Punches were taken again ${secondsSince(lost)} s after the primary was killed.`);
  }
  await Promise.all([company.runWeek(1), pause(200).then(losePrimary)]);

  // It comes back outside the group, writable and out of date, and must be left alone.
  await primary.start();
  const positionOfPrimary = () => primary.query('select @@gtid_executed');
  const before = await positionOfPrimary();
  await site.servers[0].restart();
  await stream.more(20);
  assert.deepEqual(await positionOfPrimary(), before, 'A server wrote to the old primary.');
  await rejoin(primary);

  await site.smtp.start();
  await until(
    'all mail was sent',
    async () => !(await site.context.db.$count(jobs, and(eq(jobs.kind, MAIL_JOB), ne(jobs.status, 'done')))),
  );
  assert.deepEqual(
    site.smtp.inbox.received
      .filter(({ subject }) => subject.includes('code'))
      .map(({ to }) => to)
      .sort(),
    addresses,
  );
  await assertWeeksPaid(company, 2);
  drill.note(
    `${addresses.length} mails that waited through both losses arrived once each, and two payrolls ran once each.`,
  );
  drill.note(await assertNothingLost(site, await stream.stop()));
}

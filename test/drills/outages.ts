import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { clientFor } from '@/dev/company/actors';
import { codeIn } from '@/dev/server/mail-catcher';
import { authApi } from '@/shared/api/auth';
import { healthApi } from '@/shared/api/health';
import { MAIL_JOB, operationsApi } from '@/shared/api/operations';
import { assertWeeksPaid, openCompany } from './company';
import { startDatabase } from './mysql';
import { secondsSince, until } from './patience';
import { assertNothingLost, startPunching } from './punch-stream';
import { startSite } from './site';

/** MySQL is stopped, then killed, under a payroll each time. Then SMTP is down for a while. */
export async function outages(drill) {
  const mysql = await startDatabase(drill);
  const site = await startSite(drill, mysql.url);
  const anonymous = clientFor(site);
  const company = await openCompany(site);
  const stream = startPunching(drill, company.phones);

  for (const [week, signal] of ['SIGTERM', 'SIGKILL'].entries()) {
    await stream.more(15);
    async function restartMysql() {
      await pause(150);
      await mysql.stop(signal);
      await assert.rejects(anonymous(healthApi.ready, {}), { status: 503 });
      await anonymous(healthApi.live, {});
      await pause(3000);
      await mysql.start();
      const back = performance.now();
      await stream.more(1);
      drill.note(`After ${signal}, punches were taken ${secondsSince(back)} s after MySQL was back.`);
    }
    await Promise.all([company.runWeek(week), restartMysql()]);
  }
  await assertWeeksPaid(company, 2);

  const { email } = company.people.at(-1);
  const hrIsTold = async () => (await company.hr(operationsApi.failing, {})).some(({ kind }) => kind === MAIL_JOB);
  await site.smtp.stop();
  await anonymous(authApi.requestCode, { email });
  await until('HR was told that mail is failing', hrIsTold);
  await pause(10_000);
  await site.smtp.start();
  await until('the warning went', async () => !(await hrIsTold()));
  const mails = site.smtp.inbox.received.filter(({ to, subject }) => to === email && subject.includes('code'));
  assert.equal(mails.length, 1);
  await anonymous(authApi.verify, { email, code: codeIn(mails[0]), deviceId: 'phone' });
  drill.note('A code asked for while SMTP was down arrived once, and signed its owner in.');
  drill.note(await assertNothingLost(site, await stream.stop()));
}

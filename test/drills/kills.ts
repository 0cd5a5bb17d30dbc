import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { seededRandom } from '@/dev/random';
import { jobs } from '@/server/db/schema/jobs';
import { secondsFromNow } from '@/server/services/jobs/queue';
import { assertWeeksPaid, openCompany } from './company';
import { startDatabase } from './mysql';
import { assertNothingLost, startPunching } from './punch-stream';
import { startSite } from './site';

const KILLS = 50;

/** The server is killed at random moments of punching, importing, computing and posting. */
export async function kills(drill) {
  const site = await startSite(drill, (await startDatabase(drill)).url);
  const [server] = site.servers;
  const company = await openCompany(site, 200);
  const stream = startPunching(drill, company.phones);
  const random = seededRandom(drill.seed);
  const steps = Object.entries({ ...company.steps, punching: () => stream.more(10) }).map(([name, run]) => ({
    name,
    run,
    usualMs: 0,
    kills: 0,
  }));
  const killCount = () => steps.reduce((sum, step) => sum + step.kills, 0);

  let week = 0;
  for (; killCount() < KILLS; week++) {
    assert.ok(week < 40, 'The steps kept ending before they could be interrupted.');
    for (const step of steps) {
      const start = performance.now();
      const work = step.run(week).then(() => 'finished');
      const moment = step.usualMs && killCount() < KILLS ? [pause(random.between(0, step.usualMs))] : [];
      if (await Promise.race([work, ...moment])) {
        step.usualMs = performance.now() - start;
        continue;
      }
      await server.kill();
      for (const [what, weeks] of Object.entries(await company.weeksStored()))
        assert.ok(Number.isInteger(weeks), `A kill while ${step.name} left ${weeks} weeks ${what}.`);
      // Each step's first kill waits for the dead server's leases to run out. The others skip that wait.
      if (step.kills++)
        await site.context.db
          .update(jobs)
          .set({ dueAt: secondsFromNow(0) })
          .where(eq(jobs.status, 'running'));
      await server.restart();
      await work;
    }
  }

  await assertWeeksPaid(company, week);
  drill.note(
    `${KILLS} kills over ${week} payrolls, seed ${drill.seed}: ${steps.map((step) => `${step.kills} ${step.name}`).join(', ')}.`,
  );
  drill.note(await assertNothingLost(site, await stream.stop()));
}

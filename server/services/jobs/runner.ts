import { and, eq, inArray, lt, lte, notInArray } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import { connect } from '@/server/db/connection';
import { idBatches } from '@/server/db/id-batches';
import { jobs } from '@/server/db/schema/jobs';
import type { Context } from '@/server/services/context';
import { loggable } from '@/server/services/logger';
import { attemptJob, heldAs, LEASE_SECONDS, RENEWAL_MS } from './attempt';
import { DAY_SECONDS, defineJob, type Job, secondsFromNow } from './queue';

const POLL_MS = 1000;
const MOST_OF_ONE_KIND = 4;

const forgetOldJobs = defineJob({
  kind: 'forget-old-jobs',
  everySeconds: DAY_SECONDS,
  async run({ db }) {
    const isOld = and(inArray(jobs.status, ['done', 'failed']), lt(jobs.dueAt, secondsFromNow(-7 * DAY_SECONDS)));
    for (const batch of await idBatches(db, jobs, isOld)) await db.delete(jobs).where(batch);
  },
});

/** Runs due jobs. A running job's `dueAt` is its lease: if its server stops renewing it, another takes the job over. */
export async function startJobRunner(context: Context, featureJobs: Job[]) {
  // Connections of its own, so that leases are renewed however busy the server's are.
  const { db, close } = connect(context.settings.DATABASE_URL, { connections: 2 });
  const known = new Map([...featureJobs, forgetOldJobs].map((job) => [job.kind, job]));
  const running = new Map<string, { kind: string; work: Promise<unknown> }>();
  const hasRoomFor = (kind: string) =>
    [...running.values()].filter((each) => each.kind === kind).length < MOST_OF_ONE_KIND;
  let stopped = false;
  let lookWaiting = false;
  let looking: Promise<unknown> = Promise.resolve();
  let lastOutage = -Infinity;

  function noteOutage(fault: unknown) {
    if (!followsOutage()) context.log.warn('Jobs can’t reach the database', loggable(fault));
    lastOutage = performance.now();
  }
  const followsOutage = () => performance.now() - lastOutage < 3 * RENEWAL_MS;
  // Leases run out while the database is away, so their holders get time to renew them.
  const isDue = () =>
    and(inArray(jobs.status, followsOutage() ? ['queued'] : ['queued', 'running']), lte(jobs.dueAt, secondsFromNow(0)));

  async function claimDueJobs() {
    const due = await db
      .select({ id: jobs.id, kind: jobs.kind, attempts: jobs.attempts })
      .from(jobs)
      .where(
        and(
          isDue(),
          inArray(jobs.kind, [...known.keys()].filter(hasRoomFor)),
          notInArray(jobs.id, [...running.keys()]),
        ),
      )
      .orderBy(jobs.dueAt)
      .limit(20);
    for (const candidate of due) {
      const { id, kind } = candidate;
      if (stopped || !hasRoomFor(kind)) return wake();
      const [claim] = await db
        .update(jobs)
        .set({ status: 'running', attempts: candidate.attempts + 1, dueAt: secondsFromNow(LEASE_SECONDS) })
        .where(and(heldAs(candidate), isDue()));
      const [row] = claim.affectedRows ? await db.select().from(jobs).where(eq(jobs.id, id)) : [];
      const job = known.get(kind);
      if (!row || !job) continue;
      const work = attemptJob(context, db, job, row)
        .catch(noteOutage)
        .finally(() => {
          running.delete(id);
          wake();
        });
      running.set(id, { kind, work });
    }
  }

  function wake() {
    if (lookWaiting || stopped) return;
    lookWaiting = true;
    looking = looking.then(() => {
      lookWaiting = false;
      return claimDueJobs().catch(noteOutage);
    });
  }

  const recurring = [...known.values()].filter((job) => job.everySeconds);
  await db
    .insert(jobs)
    .ignore()
    .values(
      recurring.map(({ kind }) => ({
        id: uuidFromName(kind, uuidFromName.URL),
        kind,
        status: 'queued' as const,
        dueAt: secondsFromNow(0),
      })),
    );
  const poll = setInterval(wake, POLL_MS);

  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(poll);
      await looking;
      await Promise.all([...running.values()].map(({ work }) => work));
      await close();
    },
  };
}

import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { auditEntries } from '@/server/db/schema/audit';
import { type UndoRecord, undoRecords } from '@/server/db/schema/undo';
import { namesById } from '@/server/features/employees/lookup';
import { guardingMoves } from '@/server/features/employees/moves';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { type AuditingContext, auditPeople } from '@/server/http/audit-people';
import { type Feature, handle } from '@/server/http/handler';
import type { Change } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { isOwner, narrowTo, reachedAmong, reachOf } from '@/server/services/reach';
import { meansToCut, shareToTry } from '@/server/services/trial';
import { takingTurns } from '@/server/services/turns';
import { UNDO_DAYS, UNDO_KINDS, undoApi, UNDONE_WITH, type UndoPlan } from '@/shared/api/undo';
import { dateAt } from '@/shared/company-time';
import { conflict, forbidden, notFound } from '@/shared/contract/api-error';
import { countOf, formatDate, formatTime } from '@/shared/format';
import { assess, describeSteps } from './assess';
import { expireUndoRecords, oldestUndoable } from './expiry';
import { deleteParts, listPeople } from './parts';
import { restore } from './restore';

type Assessment = Awaited<ReturnType<typeof assess>>;

const MOST_LISTED = 500;
const NOTHING_TO_DO = { people: 0, steps: [], blocked: { rows: [], total: 0 }, leaveOut: null };
const ALL_BLOCKED = {
  code: 'all_blocked',
  message: 'Too much has happened since, so none of it can be undone.',
} as const;

const NOT_ALLOWED = {
  code: 'forbidden',
  message: 'This changed more than your role can. Ask an owner to undo it.',
} as const;

const asConflict = ({ code, message }: NonNullable<UndoPlan['refusal']>, details?: unknown) =>
  conflict(code, message, details);
const whenOf = (at: Date) => `${formatDate(dateAt(at))}, ${formatTime(at)}`;
const nameOf = async (db: Db, id: string | null) => (await namesById(db, [id])).get(id ?? '') ?? null;
const firstBlocked = ({ blocked }: Assessment) => ({ rows: blocked.slice(0, MOST_LISTED), total: blocked.length });

async function whyClosed(context: Context, record: UndoRecord, people: string[]): Promise<UndoPlan['refusal']> {
  if (record.madeAt < oldestUndoable(context))
    return { code: 'too_old', message: `A change can be undone for ${UNDO_DAYS} days, and this one is older.` };
  if (people.length) return null;
  if (!record.undoneAt) return { code: 'all_blocked', message: 'Everyone whom it changed has been deleted since.' };
  const who = (await nameOf(context.db, record.undoneBy)) ?? 'An administrator';
  return { code: 'already_undone', message: `${who} undid this on ${whenOf(record.undoneAt)}.` };
}

/** The change's people whom the caller reaches with the permission that it took. The others' parts stay as they are. */
async function listPeopleInReach(context: Context, record: UndoRecord) {
  narrowTo(context, UNDONE_WITH[record.kind]);
  const all = await listPeople(context.db, record.id);
  const people = all.filter(await reachedAmong(context, all));
  const { id } = context.caller;
  const isOwn = record.undoneBy === id || (record.madeBy === id && !all.length);
  if (!people.length && !isOwn && reachOf(context) !== 'everyone') throw notFound('change');
  return people;
}

async function planWithoutRecord(context: Context, id: string) {
  const { db } = context;
  const [entry] = await db
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.id, id), eq(auditEntries.undoId, id)));
  if (!entry || !isOwner(context)) throw notFound('change');
  const message = 'This was done before the upgrade to Tapat 1.2, so nothing recorded what it replaced.';
  return {
    ...NOTHING_TO_DO,
    kind: null,
    subject: entry.subject,
    madeAt: entry.at,
    madeBy: await nameOf(db, entry.actorId),
    refusal: { code: 'before_upgrade' as const, message },
  };
}

const planHandler = handle(undoApi.plan, async (context) => {
  const { db, input } = context;
  const [record] = await db.select().from(undoRecords).where(eq(undoRecords.id, input.id));
  if (!record) return planWithoutRecord(context, input.id);
  const change = { ...record, madeBy: await nameOf(db, record.madeBy) };
  const people = await listPeopleInReach(context, record);
  const refusal = await whyClosed(context, record, people);
  if (refusal) return { ...change, ...NOTHING_TO_DO, refusal };
  const assessment = await assess(context, record, people);
  if (!assessment.isAllowed) return { ...change, ...NOTHING_TO_DO, refusal: NOT_ALLOWED };
  const { free, leaveOut } = assessment;
  return {
    ...change,
    refusal: free.length ? null : ALL_BLOCKED,
    people: free.length,
    steps: await describeSteps(db, free),
    blocked: firstBlocked(assessment),
    leaveOut,
  };
});

/** A part is undone only by someone who has seen exactly who is left out. */
function refuseUnlessChosen(assessment: Assessment, chosen: string | null) {
  const { free, blocked, leaveOut } = assessment;
  if (!free.length) throw asConflict(ALL_BLOCKED, firstBlocked(assessment));
  if (leaveOut === chosen) return;
  const [first] = blocked;
  const finding = first
    ? `It can’t be undone for ${countOf(blocked.length, 'person', 'people')}. ${first.employeeName}: ${first.reason}`
    : 'Nobody needs to be left out any more.';
  throw conflict('only_part', `Nothing was undone. ${finding}`, { ...firstBlocked(assessment), leaveOut });
}

async function auditUndo(context: AuditingContext, record: UndoRecord, { free, blocked }: Assessment) {
  const { db } = context;
  const undone = `The ${UNDO_KINDS[record.kind]} of ${whenOf(record.madeAt)}${record.subject ? ` (${record.subject})` : ''}`;
  const describe = async (parts: typeof free) => ({ undone, effect: (await describeSteps(db, parts)).join('. ') });
  // Only those who see pay may read that a rate was put back.
  if (free.some(({ recordParts }) => recordParts?.includes('pay'))) narrowTo(context, 'pay');
  const changes: Change[] = [];
  for await (const part of takingTurns(free))
    changes.push({ subject: part.employeeName, employeeId: part.employeeId, after: await describe([part]) });
  await auditPeople(context, changes, {
    action: 'Undo a change in bulk',
    summary: { ...(await describe(free)), peopleLeftOut: blocked.length },
  });
}

const undoHandler = handle(undoApi.undo, async (context) => {
  const { db, clock, input, actor } = context;
  // Two people who undo one change take turns here, and the second finds it done.
  const [record] = await db.select().from(undoRecords).where(eq(undoRecords.id, input.id)).for('update');
  if (!record) throw asConflict((await planWithoutRecord(context, input.id)).refusal);
  const people = await listPeopleInReach(context, record);
  const refusal = await whyClosed(context, record, people);
  if (refusal) throw asConflict(refusal);

  const share = await shareToTry(db, today(context), () => people);
  const assessment = await assess(context, record, share ?? people, { lock: true, isShare: Boolean(share) });
  if (!assessment.isAllowed) throw forbidden(NOT_ALLOWED.message);
  if (!share) refuseUnlessChosen(assessment, input.leaveOut ?? null);
  const { free, blocked } = assessment;
  meansToCut(db);
  await deleteParts(db, record.id, employeeIdsOf(free));
  await guardingMoves(context, employeeIdsOf(free.filter(({ recordParts }) => recordParts)), () =>
    restore(context, record, free),
  );
  await db
    .update(undoRecords)
    .set({ undoneAt: clock.now(), undoneBy: actor.employeeId })
    .where(eq(undoRecords.id, record.id));
  await auditUndo(context, record, assessment);
  return { done: free.length, leftOut: blocked.length };
});

export const undo: Feature = { handlers: [planHandler, undoHandler], jobs: [expireUndoRecords] };

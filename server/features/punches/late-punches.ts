import { and, count, countDistinct, eq, isNotNull, lte, max, min, not, sql } from 'drizzle-orm';
import { matching } from '@/server/db/paging';
import { kiosks } from '@/server/db/schema/kiosks';
import { isWithHr, punches, type StoredPunch } from '@/server/db/schema/punches';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { reachesOffice } from '@/server/features/offices/reach';
import { auditPeople } from '@/server/http/audit-people';
import { handle, type RequestContext } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { ofPeopleInReach } from '@/server/services/reach';
import { shareToTry } from '@/server/services/trial';
import { noteForUndo, undoably } from '@/server/services/undo/record';
import { latePunchApi, marksToShow, type ReviewMark } from '@/shared/api/punch-review';
import { PUNCH_TYPES } from '@/shared/api/punches';
import { idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { formatInstant } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { changePunches, lockPunches } from './intake';

const hasMark = (mark: ReviewMark) => matching(mark, [punches.marks])!;

const isTooOld = and(eq(punches.rejectReason, 'too_old'), not(hasMark('revoked_kiosk')));
const isFromRevokedKiosk = and(hasMark('revoked_kiosk'), sql`not (${punches.rejectReason} <=> 'clock_changed')`);

const waitsForCaller = (context: Context) =>
  and(
    eq(punches.inReview, true),
    eq(punches.status, 'rejected'),
    isNotNull(punches.otherChecks),
    ofPeopleInReach(context, punches.employeeId),
  );

/** A revoked kiosk may have been stolen, so its punches are accepted apart from all others. */
const isLateAndWaiting = (context: Context, kioskId: string | undefined) =>
  and(waitsForCaller(context), kioskId ? and(eq(punches.kioskId, kioskId), isFromRevokedKiosk) : isTooOld);

/** What would have gone to HR even in time, as for a shared device, counts and stays in review. */
const needsALook = ({ marks, rejectReason }: StoredPunch) =>
  marksToShow({ marks: marks ?? [], rejectReason }).some((mark) => mark !== 'revoked_kiosk');

async function listRevokedKiosks(context: Context) {
  const found = await context.db
    .select({ id: kiosks.id, name: kiosks.name, officeId: kiosks.officeId, punches: count() })
    .from(punches)
    .innerJoin(kiosks, eq(kiosks.id, punches.kioskId))
    .where(and(waitsForCaller(context), isFromRevokedKiosk, eq(punches.otherChecks, 'passed')))
    .groupBy(kiosks.id, kiosks.name, kiosks.officeId)
    .orderBy(kiosks.id);
  return found.map((kiosk) => ({ ...kiosk, name: reachesOffice(context, kiosk.officeId) ? kiosk.name : null }));
}

const noneWaiting = () => conflict('already_decided', 'No late punch that passed its checks is waiting any more.');

/** In time order. A preview takes a few people's at a time. */
async function lockSoundPunches(context: RequestContext<typeof latePunchApi.accept>) {
  const { db } = context;
  const { kioskId, receivedBy } = context.input;
  const { id, employeeId, at } = punches;
  const found = await db
    .select({ id, employeeId, at })
    .from(punches)
    .where(
      and(
        isLateAndWaiting(context, kioskId),
        eq(punches.otherChecks, 'passed'),
        receivedBy && lte(punches.receivedAt, receivedBy),
      ),
    )
    .orderBy(at);
  if (!found[0]) throw noneWaiting();
  const people = byEmployee(found);
  const share = await shareToTry(db, dateAt(found[0].at), () => [...people.keys()]);
  const locked = await lockPunches(db, idsOf(share?.flatMap((person) => people.get(person)!) ?? found));
  const undecided = locked.filter(isWithHr);
  if (!share && !undecided.length) throw noneWaiting();
  return undecided.sort((a, b) => +a.at - +b.at);
}

export const latePunchHandlers = [
  handle(latePunchApi.summary, async (context) => {
    const groups = await context.db
      .select({
        found: punches.otherChecks,
        punches: count(),
        people: countDistinct(punches.employeeId),
        firstAt: min(punches.at).mapWith(punches.at),
        lastAt: max(punches.at).mapWith(punches.at),
        receivedBy: max(punches.receivedAt).mapWith(punches.receivedAt),
      })
      .from(punches)
      .where(isLateAndWaiting(context, context.input.kioskId))
      .groupBy(punches.otherChecks);
    const failed = groups.filter(({ found }) => found !== 'passed' && found !== 'waiting');
    return {
      passed: groups.find(({ found }) => found === 'passed') ?? null,
      beingChecked: groups.find(({ found }) => found === 'waiting')?.punches ?? 0,
      notPassed: sumOf(failed, (group) => group.punches),
      revokedKiosks: await listRevokedKiosks(context),
    };
  }),

  handle(latePunchApi.accept, async (context) => {
    const { db, input } = context;
    const { reason } = input;
    const sound = await lockSoundPunches(context);
    const people = [...byEmployee(sound)];
    const { undoId } = await undoably(context, { kind: 'late_punches' }, async () => {
      const plain = sound.filter((punch) => !needsALook(punch));
      await changePunches(db, sound.filter(needsALook), { status: 'accepted', note: reason });
      await changePunches(db, plain, { status: 'accepted', note: reason, inReview: false });
      for (const [employeeId, own] of people)
        noteForUndo(db, employeeId, { latePunches: own.map(({ id, version }) => ({ id, version: version + 1 })) });
    });
    const names = await namesById(
      db,
      people.map(([employeeId]) => employeeId),
    );
    await auditPeople(
      context,
      people.map(([employeeId, own]) => ({
        employeeId,
        subject: names.get(employeeId),
        after: { accepted: own.map(({ type, at }) => `${PUNCH_TYPES[type]}, ${formatInstant(at)}`).join('\n'), reason },
      })),
      { action: latePunchApi.accept.summary, summary: { punchesAccepted: sound.length, reason } },
    );
    await notify(
      context,
      people.map(([employeeId, own]) => ({
        employeeId,
        kind: 'punch',
        phrase: ['late_punches_accepted', dateAt(own[0]!.at), dateAt(own.at(-1)!.at), reason],
      })),
    );
    return { accepted: sound.length, undoId };
  }),
];

import { and, count, countDistinct, eq, lte, max, min, not } from 'drizzle-orm';
import { matching } from '@/server/db/paging';
import { isWithHr, punches, type StoredPunch } from '@/server/db/schema/punches';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { auditPeople } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { ofPeopleInReach } from '@/server/services/reach';
import { shareToTry } from '@/server/services/trial';
import { noteForUndo, undoably } from '@/server/services/undo/record';
import { latePunchApi, type ReviewMark } from '@/shared/api/punch-review';
import { PUNCH_TYPES } from '@/shared/api/punches';
import { idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { formatInstant } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { changePunches, lockPunches } from './intake';

/** With one of these a punch would not have counted in time either, so HR decides it by itself. */
const BARRING_MARKS: ReviewMark[] = ['no_pin', 'revoked_kiosk'];

const isLateAndWaiting = (context: Context) =>
  and(
    eq(punches.inReview, true),
    eq(punches.status, 'rejected'),
    eq(punches.rejectReason, 'too_old'),
    ...BARRING_MARKS.map((mark) => not(matching(mark, [punches.marks])!)),
    ofPeopleInReach(context, punches.employeeId),
  );

/** What would have gone to HR even in time, as for a shared device, counts and stays in review. */
const needsALook = ({ marks }: StoredPunch) => marks?.some((mark) => mark !== 'sent_late');

const noneWaiting = () => conflict('already_decided', 'No late punch that passed its checks is waiting any more.');

/** In time order. A preview takes a few people's at a time. */
async function lockSoundPunches(context: Context, receivedBy: Date | undefined) {
  const { db } = context;
  const { id, employeeId, at } = punches;
  const found = await db
    .select({ id, employeeId, at })
    .from(punches)
    .where(
      and(
        isLateAndWaiting(context),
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
      .where(isLateAndWaiting(context))
      .groupBy(punches.otherChecks);
    const failed = groups.filter(({ found }) => found !== 'passed' && found !== 'waiting');
    return {
      passed: groups.find(({ found }) => found === 'passed') ?? null,
      beingChecked: groups.find(({ found }) => found === 'waiting')?.punches ?? 0,
      notPassed: sumOf(failed, (group) => group.punches),
    };
  }),

  handle(latePunchApi.accept, async (context) => {
    const { db, input } = context;
    const { reason } = input;
    const sound = await lockSoundPunches(context, input.receivedBy);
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

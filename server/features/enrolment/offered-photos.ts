import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { readPage } from '@/server/db/paging';
import { media } from '@/server/db/schema/media';
import { messages } from '@/server/db/schema/messages';
import { offeredPhotos, referencePhotos } from '@/server/db/schema/reference-photos';
import { about, findEmployee, withEmployeeNames } from '@/server/features/employees/lookup';
import { handle, handleInSteps, type RequestContext } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { ofPeopleInReach } from '@/server/services/reach';
import { ENROLS_FACES } from '@/shared/access';
import { enrolmentApi, photosIn } from '@/shared/api/enrolment';
import { ApiError, invalid } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { checkOwnPhotos, checkPhotos } from './photo-checks';
import { enrolPhotos, listReferences } from './references';

const selectOffers = (db: Db) =>
  db
    .select({
      id: offeredPhotos.id,
      employeeId: offeredPhotos.employeeId,
      photoUrl: offeredPhotos.mediaId,
      secondPhotoUrl: offeredPhotos.secondMediaId,
      thirdPhotoUrl: offeredPhotos.thirdMediaId,
      consentedAt: offeredPhotos.consentedAt,
    })
    .from(offeredPhotos);

const isOfferInReach = (context: Context) => ofPeopleInReach(context, offeredPhotos.employeeId, ENROLS_FACES);
export const countOfferedPhotos = (context: Context) => context.db.$count(offeredPhotos, isOfferInReach(context));

async function photosOf(db: Db, employeeId: string) {
  const [offered = null] = await selectOffers(db).where(eq(offeredPhotos.employeeId, employeeId));
  return { offered, enrolled: await listReferences(db, [employeeId]) };
}

/** HR's last answer, if it was no. Declined photos are erased, so only the message holds the reason. */
async function findLastDecline(db: Db, employeeId: string) {
  const news = await db
    .select()
    .from(messages)
    .where(and(eq(messages.employeeId, employeeId), eq(messages.kind, 'profile')))
    .orderBy(desc(messages.id));
  for (const { phrase, sentAt } of news) {
    if (phrase?.[0] === 'photo_approved') break;
    if (phrase?.[0] === 'photo_declined') return { reason: phrase[1], at: sentAt };
  }
  return undefined;
}

/** A waiting photo never changes, since a newer one has its own id. So the id is the version that was seen. */
async function noLongerWaiting(context: Context, id: string) {
  const isApproved = await context.db.$count(
    referencePhotos,
    and(eq(referencePhotos.id, id), ofPeopleInReach(context, referencePhotos.employeeId)),
  );
  const why = isApproved ? 'It has already been approved.' : 'It was declined, or the employee sent a newer one.';
  return new ApiError(404, 'not_found', `This photo is no longer waiting. ${why}`);
}

/** Takes a photo off the waiting list. Of two administrators who decide at once, one gets it. */
async function takeOffer(context: Context & Pick<RequestContext, 'audit'>, id: string) {
  const { db, audit } = context;
  const [offer] = await selectOffers(db)
    .where(and(eq(offeredPhotos.id, id), isOfferInReach(context)))
    .for('update');
  if (!offer) throw await noLongerWaiting(context, id);
  audit(about(await findEmployee(db, offer.employeeId)));
  await db.delete(offeredPhotos).where(eq(offeredPhotos.id, id));
  return offer;
}

export const offeredPhotoHandlers = [
  handle(enrolmentApi.mine, async ({ db, actor }) => {
    const { offered, enrolled } = await photosOf(db, actor.employeeId);
    const declined = offered ? undefined : await findLastDecline(db, actor.employeeId);
    const stands = declined && enrolled.every(({ consentedAt }) => consentedAt <= declined.at);
    return { offered, enrolled, declinedFor: stands ? declined.reason : null };
  }),

  handleInSteps(enrolmentApi.offer, async (request, commit) => {
    const { actor, input } = request;
    const { employeeId } = actor;
    await checkOwnPhotos(request, employeeId, input);
    return commit(async ({ db, clock }) => {
      await findEmployee(db, employeeId, { lock: true });
      const { offered, enrolled } = await photosOf(db, employeeId);
      const sent = photosIn(input);
      const waiting = offered ? photosIn(offered) : [];
      const isEnrolled = (mediaId: string) => enrolled.some(({ photoUrl }) => photoUrl === mediaId);
      if (sent.every((mediaId) => waiting.includes(mediaId) || isEnrolled(mediaId))) return;
      if (sent.some(isEnrolled))
        throw invalid({ photoUrl: translatable('One of these photos is enrolled already. Take new ones.') });
      const dropped = waiting.filter((mediaId) => !sent.includes(mediaId));
      await db.delete(offeredPhotos).where(eq(offeredPhotos.employeeId, employeeId));
      await db.delete(media).where(inArray(media.id, dropped));
      await db.insert(offeredPhotos).values({
        employeeId,
        mediaId: input.photoUrl,
        secondMediaId: input.secondPhotoUrl,
        thirdMediaId: input.thirdPhotoUrl,
        consentedAt: clock.now(),
      });
    });
  }),

  handle(enrolmentApi.offered, async (context) => {
    const { db, input } = context;
    const { rows, total } = await readPage(
      input,
      selectOffers(db).where(isOfferInReach(context)).orderBy(offeredPhotos.id),
      countOfferedPhotos(context),
    );
    const offers = await withEmployeeNames(db, rows);
    const enrolled = await listReferences(
      db,
      offers.map(({ employeeId }) => employeeId),
    );
    return {
      rows: offers.map((offer) => ({
        ...offer,
        enrolledUrls: enrolled
          .filter(({ employeeId }) => employeeId === offer.employeeId)
          .map(({ photoUrl }) => photoUrl),
      })),
      total,
    };
  }),

  handle(enrolmentApi.approve, async (context) => {
    const offer = await takeOffer(context, context.input.id);
    const { employeeId } = offer;
    await enrolPhotos(context, employeeId, await checkPhotos(context, employeeId, offer), {
      replaceOldest: true,
      offer,
    });
    await notify(context, [{ employeeId, kind: 'profile', phrase: ['photo_approved'] }]);
  }),

  handle(enrolmentApi.decline, async (context) => {
    const { employeeId, ...offer } = await takeOffer(context, context.input.id);
    await context.db.delete(media).where(inArray(media.id, photosIn(offer)));
    await notify(context, [{ employeeId, kind: 'profile', phrase: ['photo_declined', context.input.reason] }]);
  }),
];

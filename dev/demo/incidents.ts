import { honestSubmission, punchAndTurn, uploadJpeg } from '@/dev/company/steps';
import { STRANGER } from '@/dev/portraits/cast';
import { shootPortrait } from '@/dev/portraits/shoot';
import { enrolmentApi } from '@/shared/api/enrolment';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi, type PunchType } from '@/shared/api/punches';
import { MINUTE_MS } from '@/shared/calendar';
import { type Place, placeNorthOf } from '@/shared/geofence';
import type { Demo } from './organisation';

type Person = Demo['people'][number];
interface Planned {
  type: PunchType;
  at: Date;
}

export const LONGEST_INCIDENT_MS = 95 * MINUTE_MS;

export async function punchByPhone(
  { server, random }: Demo,
  person: Person,
  { type, at }: Planned,
  { portrait = person.portrait, dark = false, near = person.office as Place, delayMs = 0 } = {},
) {
  const sentAt = new Date(+at + delayMs);
  server.clock.set(sentAt);
  const selfieUrl = await uploadJpeg(
    person.call,
    await shootPortrait(portrait, random.between(1, 1e9), { dark }),
    'selfie',
  );
  const punch = { ...honestSubmission(near, at, selfieUrl, sentAt), type };
  if (dark) return person.call(punchApi.submit, punch);
  return punchAndTurn(person.call, punch, (turn) => shootPortrait(portrait, 1, { turn }));
}

const sendToHr = (person: Person, { id }: { id: string }) => person.call(punchReviewApi.appeal, { id });

/** What gives HR something to review. Each befalls one person's recent punch. */
export const INCIDENTS: ((demo: Demo, person: Person, punch: Planned) => Promise<unknown>)[] = [
  async (demo, person, punch) => sendToHr(person, await punchByPhone(demo, person, punch, { portrait: STRANGER })),
  (demo, person, punch) => punchByPhone(demo, person, punch, { delayMs: LONGEST_INCIDENT_MS }),
  async (demo, person, punch) => {
    await punchByPhone(
      demo,
      person,
      { ...punch, at: new Date(+punch.at - 2 * MINUTE_MS) },
      { near: placeNorthOf(person.office, 18_000) },
    );
    await punchByPhone(demo, person, punch);
  },
  async (demo, person, punch) => {
    for (let tries = 1; tries < 3; tries++) await punchByPhone(demo, person, punch, { dark: true });
    await sendToHr(person, await punchByPhone(demo, person, punch, { dark: true }));
    const upload = async (shot: number) =>
      uploadJpeg(person.call, await shootPortrait(person.portrait, shot), 'reference');
    const photos = { photoUrl: await upload(1), secondPhotoUrl: await upload(2), thirdPhotoUrl: await upload(0) };
    await person.call(enrolmentApi.offer, { ...photos, consent: true });
  },
];

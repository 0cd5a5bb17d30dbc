import { honestSubmission } from '@/dev/company/steps';
import { employeeApi } from '@/shared/api/employees';
import { faceCheckApi } from '@/shared/api/face-check';
import { latePunchApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { homeZoneApi, remoteWorkApi } from '@/shared/api/remote-work';
import { addDays, monthNumber } from '@/shared/calendar';
import { dateOfMinute, instantOfMinute } from '@/shared/company-time';

const HOME = { lat: 14.68, lng: 121.04 };
const PUNCHES_QUEUED = 4;

/**
 * Every other month, the first punches of a cutoff are made at home, and stay on the phone until the
 * others are due. Gives those that are left for HR to enter.
 */
export async function sendQueuedAtHome(tapat, { id, call }, taps) {
  const { hr, server } = tapat;
  const firstDay = dateOfMinute(taps[0].at);
  if (monthNumber(firstDay) % 2 || taps.length <= PUNCHES_QUEUED) return taps;
  if ((await hr(employeeApi.get, { id })).separatedOn) return taps;
  await hr(faceCheckApi.set, { id, check: 'exempt', reason: 'Withheld consent' });
  await hr(homeZoneApi.set, { id, ...HOME, radiusM: 100 });
  const people = { only: [id], count: 1 };
  await hr(remoteWorkApi.allow, { people, place: 'home', dateFrom: addDays(firstDay, -1), allowsBrowser: false });
  for (const { type, at } of taps.slice(0, PUNCHES_QUEUED))
    await call(punchApi.submit, {
      ...honestSubmission(HOME, instantOfMinute(at), undefined, server.clock.now()),
      type,
    });
  return taps.slice(PUNCHES_QUEUED);
}

export async function acceptLatePunches({ hr }) {
  if ((await hr(latePunchApi.summary, {})).passed) await hr(latePunchApi.accept, { reason: 'The signal was down' });
}

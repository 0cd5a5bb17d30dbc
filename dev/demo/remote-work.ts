import { homeZoneApi, remoteWorkApi } from '@/shared/api/remote-work';
import { idsOf } from '@/shared/collections';
import { placeNorthOf } from '@/shared/geofence';
import { TEST_LOGINS } from './logins';
import type { Demo } from './organisation';

export const homeWorkersOf = ({ people }: Demo) => people.slice(TEST_LOGINS.length, TEST_LOGINS.length + 3);

/** Three people work at home on two days a week, and have sent their places for HR to approve. */
export async function allowWorkAtHome(demo: Demo) {
  const workers = homeWorkersOf(demo);
  await demo.hr(remoteWorkApi.allow, {
    people: { only: idsOf(workers), count: workers.length },
    place: 'home',
    weekdays: ['mon', 'fri'],
    allowsBrowser: false,
  });
  for (const [index, { call, office }] of workers.entries())
    await call(homeZoneApi.offer, { ...placeNorthOf(office, 4000 * (index + 1)), accuracyM: 12 + 7 * index });
}

import { altering, losing } from '@/dev/tour/replies';
import { scrollingTo, type Stop } from '@/dev/tour/stop';
import { enrolmentApi } from '@/shared/api/enrolment';
import { punchApi } from '@/shared/api/punches';
import { timeRecordApi } from '@/shared/api/time-records';
import { addDays, MINUTE_MS } from '@/shared/calendar';

const home = (name: string, ...given: NonNullable<Stop['given']>): Stop => ({
  name,
  as: 'employee',
  path: '/me',
  given,
});

const clockedIn = altering(punchApi.timeClock, (clock) => {
  const at = new Date(Date.parse(clock.serverTime) - 83 * MINUTE_MS).toISOString();
  return { ...clock, punches: [{ ...clock.punches[0]!, type: 'in' as const, status: 'accepted' as const, at }] };
});
const notEnrolled = altering(punchApi.timeClock, (clock) => ({ ...clock, faceEnrolled: false, punches: [] }));
const photoOffered = altering(enrolmentApi.mine, (photos) => ({ ...photos, offered: photos.enrolled[0]! }));
const nudged = altering(timeRecordApi.nudges, ({ today }) => ({
  today,
  nudges: [
    { type: 'missed_punch' as const, date: addDays(today, -1), timeTo: '17:00', minutes: 0 },
    { type: 'ot' as const, date: addDays(today, -2), timeFrom: '17:00', timeTo: '18:40', minutes: 100 },
  ],
}));

export const stops: Stop[] = [
  home('home'),
  home('home-in', clockedIn),
  home('home-nudges', nudged),
  home('home-not-enrolled', notEnrolled),
  home('home-photo-waiting', notEnrolled, photoOffered),
  {
    ...home('home-offline'),
    callFails: true,
    async act(page) {
      await page.getByRole('timer').waitFor();
      await losing(punchApi.timeClock)(page);
      await page.reload();
    },
  },
  {
    name: 'home-approver',
    as: 'approver',
    path: '/me',
    async act(page) {
      await page.getByText('This cutoff').waitFor();
      await scrollingTo('Pay and loans')(page);
    },
  },
  { name: 'messages', as: 'approver', path: '/me/messages' },
];

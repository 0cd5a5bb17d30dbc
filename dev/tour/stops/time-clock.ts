import { altering, losing } from '@/dev/tour/replies';
import { scrollingTo, type Stop } from '@/dev/tour/stop';
import { enrolmentApi } from '@/shared/api/enrolment';
import { punchApi, type PunchType, type TimeClock } from '@/shared/api/punches';
import { timeRecordApi } from '@/shared/api/time-records';
import { addDays, MINUTE_MS } from '@/shared/calendar';
import { dateAt, instantAt, minuteAt } from '@/shared/company-time';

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

/** Today as a split shift at another office, at some time of the day. */
const onSplitShift = (time: string, punches: Record<string, PunchType>, suspendedFrom?: string) =>
  altering(punchApi.timeClock, (clock): TimeClock => {
    const date = dateAt(clock.serverTime);
    const at = (clockTime: string) => minuteAt(date, clockTime);
    const parts = [
      { start: '06:00', end: '10:00' },
      { start: '16:00', end: '20:00' },
    ];
    const day: TimeClock['days'][number] = {
      date,
      shift: { name: 'Split shift', start: '06:00', end: '20:00', breakMin: 360, parts },
      restDay: false,
      holidayName: null,
      leaveName: null,
      opens: at('02:00'),
      start: at('06:00'),
      end: at('20:00'),
      closes: minuteAt(addDays(date, 1), '04:00'),
      arrival: { dueAt: at('06:00'), lateFrom: at('06:11') },
      gapsUnpaid: true,
      rosteredOfficeName: 'Ortigas',
      suspensions: suspendedFrom ? [{ reason: 'Typhoon signal 3', from: at(suspendedFrom), to: null }] : [],
    };
    return {
      ...clock,
      serverTime: instantAt(date, time).toISOString(),
      days: [day],
      punches: Object.entries(punches).map(([made, type], index) => ({
        ...clock.punches[index]!,
        type,
        status: 'accepted',
        at: instantAt(date, made).toISOString(),
      })),
    };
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
  home('home-overdue', onSplitShift('08:40', {})),
  home('home-on-break', onSplitShift('10:35', { '05:58': 'in', '10:01': 'out' })),
  home('home-suspended', onSplitShift('09:20', { '05:58': 'in' }, '13:00')),
  home('home-uncounted', onSplitShift('01:20', { '01:15': 'in' })),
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

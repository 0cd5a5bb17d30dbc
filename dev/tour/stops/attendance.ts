import { openingFirstRow, pressing, type Stop } from '@/dev/tour/stop';
import { punchReviewApi } from '@/shared/api/punch-review';
import { addDays } from '@/shared/calendar';

const yesterday: Stop['path'] = ({ people, today }) => `/hr/attendance/${people[2]?.id}/${addDays(today, -1)}`;

export const stops: Stop[] = [
  { name: 'hr-attendance', as: 'hr', path: '/hr/attendance' },
  { name: 'hr-attendance-day', as: 'hr', path: yesterday },
  { name: 'hr-attendance-enter', as: 'hr', path: yesterday, act: pressing('Enter punch') },
  {
    name: 'hr-punch',
    as: 'hr',
    path: async ({ hr }) => `/hr/punches/${(await hr(punchReviewApi.queue, {})).rows.at(-1)?.id}`,
  },
  { name: 'hr-who-is-in', as: 'hr', path: '/hr/who-is-in' },
  { name: 'hr-roster', as: 'hr', path: '/hr/roster' },
  { name: 'hr-roster-day', as: 'hr', path: '/hr/roster', act: pressing(/, Wed, /) },
  { name: 'hr-roster-rotation', as: 'hr', path: '/hr/roster/rotation' },
  { name: 'hr-announcements', as: 'hr', path: '/hr/announcements' },
  { name: 'hr-announcement', as: 'hr', path: '/hr/announcements', act: openingFirstRow(/Annual physical/) },
  { name: 'hr-deletion-requests', as: 'hr', path: '/hr/deletion-requests' },
  { name: 'hr-deletion-request', as: 'hr', path: '/hr/deletion-requests', act: openingFirstRow(/Waiting for HR/) },
];

import { openingFirstRow, type Stop } from '@/dev/tour/stop';
import { addDays } from '@/shared/calendar';

const SUSPENSIONS = '/hr/holidays?tab=suspensions';

export const stops: Stop[] = [
  { name: 'hr-shift-flexible', as: 'hr', path: '/hr/shifts', act: openingFirstRow(/^Flexible hours$/) },
  { name: 'hr-roster-next-week', as: 'hr', path: ({ today }) => `/hr/roster?week=${addDays(today, 7)}` },
  { name: 'hr-suspensions', as: 'hr', path: SUSPENSIONS },
  { name: 'hr-suspension', as: 'hr', path: SUSPENSIONS, act: openingFirstRow(/^Scheduled power cut$/) },
];

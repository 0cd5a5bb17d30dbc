import type { Demo } from '@/dev/demo/organisation';
import { homeWorkersOf } from '@/dev/demo/remote-work';
import { altering } from '@/dev/tour/replies';
import { pressing, type Stop } from '@/dev/tour/stop';
import { latePunchApi } from '@/shared/api/punch-review';

const homeWorker = (demo: Demo) => `/hr/employee/${homeWorkersOf(demo)[0]!.id}`;

const afterAnOutage = altering(latePunchApi.summary, () => ({
  passed: {
    punches: 66,
    people: 33,
    firstAt: '2026-06-05T07:41:00+08:00',
    lastAt: '2026-06-06T17:09:00+08:00',
    receivedBy: '2026-06-07T20:00:00+08:00',
  },
  beingChecked: 4,
  notPassed: 1,
  revokedKiosks: [],
}));

export const stops: Stop[] = [
  { name: 'hr-remote-work', as: 'hr', path: homeWorker, act: pressing('Add days') },
  { name: 'hr-home-zone', as: 'hr', path: (demo) => `${homeWorker(demo)}/home-zone` },
  { name: 'hr-offered-homes', as: 'hr', path: '/hr/punches?tab=homes' },
  { name: 'hr-late-punches', as: 'hr', path: '/hr/late-punches', given: [afterAnOutage] },
];

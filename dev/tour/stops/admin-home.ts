import { altering } from '@/dev/tour/replies';
import { pressing, type Stop } from '@/dev/tour/stop';
import { dashboardApi } from '@/shared/api/dashboard';

const justBegun = altering(dashboardApi.get, (dashboard) => ({
  ...dashboard,
  setUp: { ...dashboard.setUp, shifts: false, holidays: false, leaveTypes: false, payGroups: false, people: false },
}));

export const stops: Stop[] = [
  { name: 'hr-home', as: 'hr', path: '/hr' },
  { name: 'hr-home-checklist', as: 'hr', path: '/hr', given: [justBegun] },
  {
    name: 'hr-menu',
    as: 'hr',
    path: '/hr/company',
    async act(page) {
      await pressing(/^(Menu|People sections)$/)(page);
      await pressing('Time sections', 'Pay sections')(page);
    },
  },
  {
    name: 'hr-search',
    as: 'hr',
    path: '/hr',
    async act(page) {
      await pressing(/Find a person/)(page);
      await page.getByRole('searchbox').fill('ro');
    },
  },
];

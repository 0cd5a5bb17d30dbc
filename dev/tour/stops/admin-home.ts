import { pressing, type Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  { name: 'hr-home', as: 'hr', path: '/hr' },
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

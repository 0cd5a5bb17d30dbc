import { pressing, type Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  {
    name: 'hr-last-look',
    as: 'hr',
    path: '/hr/employees?department=Warehouse',
    callFails: true,
    async act(page) {
      await pressing('Select all', 'Change')(page);
      await page.getByLabel('New rate', { exact: true }).fill('700');
      await pressing('Apply changes')(page);
      await page.getByText('Check before you save').waitFor();
    },
  },
];

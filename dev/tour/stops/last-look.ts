import { pressing, type Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  {
    name: 'hr-last-look',
    as: 'hr',
    path: ({ people }) => `/hr/adjustments/edit?employeeId=${people[2]?.id}`,
    callFails: true,
    async act(page) {
      await page.getByLabel('Amount', { exact: true }).fill('500000');
      await page.getByLabel('Reason', { exact: true }).fill('Underpaid in the last cutoff');
      await pressing('Save')(page);
      await page.getByText('Check before you save').waitFor();
    },
  },
];

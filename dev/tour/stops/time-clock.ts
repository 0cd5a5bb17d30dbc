import { pressing, type Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  { name: 'home', as: 'employee', path: '/me' },
  {
    name: 'home-approver',
    as: 'approver',
    path: '/me',
    act: (page) =>
      page
        .getByText('This cutoff')
        .waitFor()
        .then(() => page.getByText('Pay and loan balances').scrollIntoViewIfNeeded()),
  },
  { name: 'messages', as: 'approver', path: '/me/messages' },
  {
    name: 'waiting-punches',
    as: 'employee',
    path: '/me/punch/in',
    async act(page) {
      // The upload never ends, as on a weak signal.
      await page.route('/media', () => {});
      await pressing('Take selfie', 'Submit', 'Done', /1 punch waiting/)(page);
    },
  },
];

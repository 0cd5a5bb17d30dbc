import { pressing, type Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  { name: 'sign-in', as: 'nobody', path: '/' },
  {
    name: 'sign-in-code',
    as: 'nobody',
    path: '/',
    act: (page) =>
      page
        .getByLabel('E-mail')
        .fill('ana@example.test')
        .then(() => pressing('Send code')(page)),
  },
];

import type { Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  ...['employees', 'offices', 'shifts', 'pay-groups'].flatMap((section): Stop[] => [
    { name: `hr-${section}`, as: 'hr', path: `/hr/${section}` },
    { name: `hr-${section}-form`, as: 'hr', path: `/hr/${section}/edit` },
  ]),
  { name: 'hr-employee', as: 'hr', path: ({ people }) => `/hr/employee/${people[2]?.id}` },
];

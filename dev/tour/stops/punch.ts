import { pressing, type Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [
  { name: 'punch-preview', as: 'employee', path: '/me/punch/in', act: pressing('Take selfie') },
];

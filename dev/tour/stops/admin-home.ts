import type { Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [{ name: 'hr-home', as: 'hr', path: '/hr' }];

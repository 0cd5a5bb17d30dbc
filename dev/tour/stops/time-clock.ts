import type { Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [{ name: 'home', as: 'employee', path: '/me' }];

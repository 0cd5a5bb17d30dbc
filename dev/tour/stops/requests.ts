import type { Stop } from '@/dev/tour/stop';

export const stops: Stop[] = [{ name: 'requests', as: 'employee', path: '/me/requests' }];

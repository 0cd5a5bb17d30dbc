import type { Section } from '@/app/admin/section';
import { ServiceChargeScreen } from './service-charge';
import { ServiceChargesScreen } from './service-charges';

export const serviceChargeScreens = {
  ServiceCharges: { screen: ServiceChargesScreen, linking: 'hr/service-charges' },
  ServiceCharge: { screen: ServiceChargeScreen, linking: 'hr/service-charges/edit/:id?' },
};

export const serviceChargeSections: Section[] = [
  {
    screen: 'ServiceCharges',
    label: 'Service charges',
    icon: 'restaurant-outline',
    color: 'gold',
    alsoFoundBy: ['Tips pool, shared among staff'],
  },
];

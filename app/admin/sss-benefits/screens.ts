import type { Section } from '@/app/admin/section';
import { SssBenefitScreen } from './benefit';
import { SssBenefitsScreen } from './benefits';

export const sssBenefitScreens = {
  SssBenefits: { screen: SssBenefitsScreen, linking: 'hr/sss-benefits' },
  SssBenefit: { screen: SssBenefitScreen, linking: 'hr/sss-benefits/:requestId' },
};

export const sssBenefitSections: Section[] = [
  {
    screen: 'SssBenefits',
    label: 'SSS benefits',
    icon: 'heart-outline',
    color: 'rose',
    alsoFoundBy: ['Maternity', 'Sickness'],
  },
];

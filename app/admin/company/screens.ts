import type { Section } from '@/app/admin/section';
import { CompanyScreen } from './company';

export const companyScreens = { Company: { screen: CompanyScreen, linking: 'hr/company' } };

export const companySections: Section[] = [
  { screen: 'Company', label: 'Company settings', icon: 'business-outline', color: 'blue' },
];

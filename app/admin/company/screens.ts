import type { Section } from '@/app/admin/section';
import { CompanyScreen } from './company';
import { EmployerScreen } from './employer';

export const companyScreens = {
  Company: { screen: CompanyScreen, linking: 'hr/company' },
  Employer: { screen: EmployerScreen, linking: 'hr/company/sister/:id?' },
};

export const companySections: Section[] = [
  { screen: 'Company', label: 'Company settings', icon: 'business-outline', color: 'blue' },
];

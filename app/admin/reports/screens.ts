import type { Section } from '@/app/admin/section';
import { BankTemplateScreen } from './bank-template/bank-template';
import { FileSettingsScreen } from './file-settings';
import { CostPeopleScreen } from './labour-cost/people';
import { ReportScreen } from './report';
import { ReportsScreen } from './reports';

export const reportScreens = {
  Reports: { screen: ReportsScreen, linking: 'hr/reports' },
  Report: { screen: ReportScreen, linking: 'hr/reports/:report' },
  CostPeople: { screen: CostPeopleScreen, linking: 'hr/reports/labour_cost/people' },
  FileSettings: { screen: FileSettingsScreen, linking: 'hr/reports/settings' },
  BankTemplate: { screen: BankTemplateScreen, linking: 'hr/reports/:bank/template' },
};

export const reportSections: Section[] = [
  {
    screen: 'Reports',
    label: 'Reports',
    icon: 'documents-outline',
    color: 'violet',
    alsoFoundBy: ['Labour cost', 'Labor cost', 'Bank files', 'Xero', 'QuickBooks'],
  },
];

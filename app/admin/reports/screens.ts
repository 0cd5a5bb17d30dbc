import type { Section } from '@/app/admin/section';
import { FileSettingsScreen } from './file-settings';
import { CostPeopleScreen } from './labour-cost/people';
import { ReportScreen } from './report';
import { ReportsScreen } from './reports';

export const reportScreens = {
  Reports: { screen: ReportsScreen, linking: 'hr/reports' },
  Report: { screen: ReportScreen, linking: 'hr/reports/:report' },
  CostPeople: { screen: CostPeopleScreen, linking: 'hr/reports/labour_cost/people' },
  FileSettings: { screen: FileSettingsScreen, linking: 'hr/reports/settings' },
};

export const reportSections: Section[] = [
  {
    screen: 'Reports',
    label: 'Reports',
    icon: 'documents-outline',
    color: 'violet',
    alsoFoundBy: ['Labour cost', 'Labor cost'],
  },
];

import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import { type ReportGroup, type ReportKind, REPORTS } from '@/shared/report-catalogue';

const COLORS: Record<ReportGroup, TileColor> = {
  payday: 'green',
  banks: 'blue',
  agencies: 'rose',
  bir: 'gold',
  accounting: 'violet',
  labour: 'green',
};

const ICONS: Partial<Record<ReportKind, IconName>> = {
  register: 'grid',
  payslips: 'wallet',
  cash: 'cash',
  gcash: 'phone-portrait',
  maya: 'phone-portrait',
  other_bank: 'options',
  sss: 'shield-checkmark',
  philhealth: 'medkit',
  pagibig: 'home',
  sss_loan: 'card',
  pagibig_loan: 'card',
  bir_1601c: 'receipt',
  bir_2316: 'document-text',
  alphalist: 'list',
  journal: 'book',
  labour_cost: 'stats-chart',
  loan_ledger: 'card',
  thirteenth_month: 'gift',
  leave_balances: 'sunny',
  time_records: 'time',
  attendance: 'bar-chart',
  final_pay: 'exit',
  certificate: 'ribbon',
};

export const lookOf = (report: ReportKind): { icon: IconName; color: TileColor } => ({
  icon: ICONS[report] ?? 'business',
  color: COLORS[REPORTS[report].group],
});

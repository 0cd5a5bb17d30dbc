import type { Feature } from '@/server/http/handler';
import { accessFeature } from './access';
import { accounts } from './accounts';
import { announcementsFeature } from './announcements';
import { attendance } from './attendance';
import { audit } from './audit';
import { cashRequestsFeature } from './cash-requests';
import { companyFeature } from './company';
import { dashboard } from './dashboard';
import { employeesFeature } from './employees';
import { enrolment } from './enrolment';
import { imports } from './imports';
import { kiosksFeature } from './kiosks';
import { law } from './law';
import { leave } from './leave';
import { mediaFeature } from './media';
import { messagesFeature } from './messages';
import { officesFeature } from './offices';
import { operations } from './operations';
import { payCatalogue } from './pay-catalogue';
import { payGroupsFeature } from './pay-groups';
import { payItems } from './pay-items';
import { serviceChargesFeature } from './service-charges';
import { sssBenefits } from './sss-benefits';
import { payroll } from './payroll';
import { privacy } from './privacy';
import { profile } from './profile';
import { punchesFeature } from './punches';
import { remoteWork } from './remote-work';
import { reports } from './reports';
import { requestsFeature } from './requests';
import { scheduleRequests } from './schedule-requests';
import { rosterBoard } from './roster-board';
import { schedules } from './schedules';
import { terminalsFeature } from './terminals';
import { timeRecords } from './time-records';
import { timesheets } from './timesheets';
import { undo } from './undo';
import { wageRaises } from './wage-raises';

export const features: Feature[] = [
  accessFeature,
  accounts,
  announcementsFeature,
  attendance,
  audit,
  cashRequestsFeature,
  companyFeature,
  dashboard,
  employeesFeature,
  enrolment,
  imports,
  kiosksFeature,
  law,
  leave,
  mediaFeature,
  messagesFeature,
  officesFeature,
  operations,
  payCatalogue,
  wageRaises,
  payGroupsFeature,
  payItems,
  sssBenefits,
  payroll,
  privacy,
  profile,
  punchesFeature,
  remoteWork,
  reports,
  requestsFeature,
  scheduleRequests,
  rosterBoard,
  schedules,
  serviceChargesFeature,
  terminalsFeature,
  timeRecords,
  timesheets,
  undo,
];

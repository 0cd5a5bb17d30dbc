import type { Feature } from '@/server/http/handler';
import { accounts } from './accounts';
import { announcementsFeature } from './announcements';
import { dashboard } from './dashboard';
import { employeesFeature } from './employees';
import { enrolment } from './enrolment';
import { leave } from './leave';
import { mediaFeature } from './media';
import { officesFeature } from './offices';
import { operations } from './operations';
import { payGroupsFeature } from './pay-groups';
import { payItems } from './pay-items';
import { payroll } from './payroll';
import { profile } from './profile';
import { punchesFeature } from './punches';
import { requestsFeature } from './requests';
import { schedules } from './schedules';
import { timeRecords } from './time-records';

export const features: Feature[] = [
  accounts,
  announcementsFeature,
  dashboard,
  employeesFeature,
  enrolment,
  leave,
  mediaFeature,
  officesFeature,
  operations,
  payGroupsFeature,
  payItems,
  payroll,
  profile,
  punchesFeature,
  requestsFeature,
  schedules,
  timeRecords,
];

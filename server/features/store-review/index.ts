import { eq } from 'drizzle-orm';
import { reviewerSessions } from '@/server/db/schema/store-review';
import { REVIEWER } from '@/server/features/accounts/reviewers';
import { type Handler, handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { approvalApi } from '@/shared/api/approvals';
import { authApi } from '@/shared/api/auth';
import { companyFields } from '@/shared/api/company';
import { loanApi } from '@/shared/api/deductions';
import { deviceApi } from '@/shared/api/devices';
import { enrolmentApi } from '@/shared/api/enrolment';
import { myKioskApi } from '@/shared/api/kiosks';
import { leaveApi } from '@/shared/api/leave';
import { messageApi } from '@/shared/api/messages';
import { myScheduleApi } from '@/shared/api/my-schedule';
import { payslipApi } from '@/shared/api/payslips';
import { privacyApi } from '@/shared/api/privacy';
import { profileApi } from '@/shared/api/profile';
import { remoteWorkApi } from '@/shared/api/remote-work';
import { reportApi } from '@/shared/api/reports';
import { TIME_REQUEST_TYPES } from '@/shared/api/request-kinds';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { requestApi } from '@/shared/api/requests';
import { codesOf } from '@/shared/collections';
import { timeHandlers } from './time';

const EMPTY_LISTS = [
  deviceApi.mine,
  leaveApi.myBalances,
  loanApi.mine,
  payslipApi.soFar,
  reportApi.myEmployers,
  reportApi.myTaxForms,
];
const EMPTY_PAGES = [messageApi.list, myAnnouncementApi.list, payslipApi.mine, requestApi.mine];
const UNREAD_COUNTS = [messageApi.unread, myAnnouncementApi.unread];

const PROFILE = {
  ...REVIEWER,
  employeeNo: 'REVIEW',
  employmentStatus: 'regular',
  role: 'employee',
  faceEnrolled: true,
  deviceLimit: 1,
  isApprover: false,
  opensAdminArea: false,
  awaitsOwner: false,
  hasLeft: false,
  unconfirmed: null,
  language: null,
  ...{ phone: null, address: null, birthDate: null },
  ...{ employerName: null, department: null, position: null, separatedOn: null },
  ...{ payFrequency: null, taxStatus: null, chartingType: null },
  ...{ sss: null, tin: null, philhealth: null, hdmf: null },
} as const;

/** All that the server does for an app store's reviewer: a time clock of their own, and an empty account around it. */
export const reviewerHandlers: Handler[] = [
  ...timeHandlers,
  ...EMPTY_LISTS.map((route) => handle(route, async () => [])),
  ...EMPTY_PAGES.map((route) => handle(route, async () => ({ rows: [], total: 0 }))),
  ...UNREAD_COUNTS.map((route) => handle(route, async () => ({ count: 0 }))),
  handle(approvalApi.count, async () => ({ pending: 0 })),
  handle(myKioskApi.get, async () => ({ pinState: 'unneeded' as const, mayPair: false })),
  handle(messageApi.collect, async () => ({ messages: [], cursor: 0 })),
  handle(enrolmentApi.mine, async () => ({ enrolled: [], offered: null, declinedFor: null })),
  handle(privacyApi.notice, async () => ({ company: companyFields.parse({}), request: null })),
  handle(profileApi.get, async (context) => ({ ...PROFILE, id: context.actor.employeeId, hiredOn: today(context) })),
  handle(profileApi.setLanguage, async () => {}),
  handle(remoteWorkApi.mine, async (context) => ({
    today: today(context),
    arrangements: [],
    homeSetAt: null,
    homeOfferedAt: null,
  })),
  handle(myScheduleApi.get, async () => ({ homeOfficeName: null, days: [], swapsToAnswer: [] })),
  handle(requestApi.types, async () => codesOf(TIME_REQUEST_TYPES)),
  handle(requestPreviewApi.start, async (context) => ({ dateFrom: context.input.dateFrom ?? today(context) })),
  handle(requestPreviewApi.preview, async () => ({
    refusal: null,
    times: null,
    calendar: [],
    leaveDays: null,
    effect: null,
    pay: null,
  })),
  handle(authApi.signOut, async ({ db, actor }) => {
    await db.delete(reviewerSessions).where(eq(reviewerSessions.id, actor.employeeId));
  }),
];

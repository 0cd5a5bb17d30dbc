import { PAY_METHODS } from './api/employees';
import type { PayMethod } from './api/file-settings';
import { nameOfKind, type PayslipKind, type RunKind } from './api/payslips';
import { WHAT_IS_ERASED, WHAT_THE_LAW_KEEPS } from './api/privacy';
import type { PunchType } from './api/punches';
import { type Half, type REQUEST_EVENTS, REQUEST_TYPES, type RequestType } from './api/requests';
import type { DutyChange } from './api/roster-board';
import type { SuspendedTimes } from './api/suspensions';
import type { CalendarDate } from './calendar';
import type { ClockTime } from './company-time';
import { countOf, formatDate, formatDay, formatInstant, formatRange } from './format';
import { KIOSK_PROBLEMS, type KioskProblem } from './kiosk-wording';
import { type Phrase, wordingBy } from './pay-wording/phrase';
import type { RemoteDays, RemotePlace } from './remote-work';
import { describeRemoteDays } from './remote-work-wording';
import { describeWhen } from './request-wording';
import { describeDuty } from './roster-wording';
import { describeSuspendedPay, formatSuspendedTimes } from './suspension-wording';

/** What a message keeps of a request. Mail and lock screens are seen by others, so not its leave type or its reason. */
export interface QuotedRequest {
  type: RequestType;
  dateFrom: CalendarDate;
  dateTo: CalendarDate;
  timeFrom: ClockTime | null;
  timeTo: ClockTime | null;
  half: Half | null;
  dayFrom: number | null;
  dayTo: number | null;
  dates: CalendarDate[] | null;
}

/** What a message keeps of a run. It holds no amount and no remark, for the same reason. */
export interface QuotedRun {
  payGroupName: string;
  kind: RunKind;
  year: number | null;
  start: CalendarDate;
  end: CalendarDate;
}

const IF_UNEXPECTED = 'If you did not expect this, tell HR or your manager at once.';
const IF_NOT_RECEIVED = 'If you did not get the money, tell HR at once.';

function payDestination(payMethod: PayMethod, lastDigits: string | null) {
  if (payMethod === 'cash') return 'You are now paid in cash.';
  const bank = payMethod === 'other_bank' ? 'bank' : PAY_METHODS[payMethod];
  return `Your pay now goes to your ${bank} account${lastDigits ? ` ending in ${lastDigits}` : ', whose number is not on record yet'}.`;
}

const requestWaitingFor = (whom: string) => (request: QuotedRequest, employeeName: string) => ({
  title: `${REQUEST_TYPES[request.type]} request from ${employeeName}`,
  body: `${describeWhen(request)}. For ${whom}.`,
});

const QUEUES = { own: 'under Approvals', hr: 'under Requests in the admin area' };
export type RequestQueue = keyof typeof QUEUES;

const requestsWaiting = (count: number, queue: RequestQueue, why: string) => ({
  title: `${countOf(count, 'request waits', 'requests wait')} for you`,
  body: `${why} Decide ${count === 1 ? 'it' : 'them'} ${QUEUES[queue]}.`,
});

const requestNews = (outcome: string, request: QuotedRequest, actorName: string, remark: string | null) => ({
  title: `${REQUEST_TYPES[request.type]} request ${outcome}`,
  body: `${describeWhen(request)}. By ${actorName}${remark ? `: ${remark}` : '.'}`,
});

const punchNews = (outcome: string, type: PunchType, at: string, why: string) => ({
  title: `Your clock-${type} ${outcome}`,
  body: `${formatInstant(at)}: ${why}`,
});

const suspensionNews =
  (title: string) => (times: SuspendedTimes, reason: string, officeNames: string[], paidAfterMin: number) => ({
    title: `${title}: ${reason}`,
    body: `${formatSuspendedTimes(times)}${officeNames.length ? `, at ${officeNames.join(', ')}` : ''}. ${describeSuspendedPay(paidAfterMin)}`,
  });

const changedDay = ({ date, before, after }: DutyChange) =>
  `${formatDay(date)}: ${describeDuty(after)} (was ${describeDuty(before, { withHours: false })})`;

const runNews = (title: string, next: string) => (run: QuotedRun, actorName: string) => ({
  title,
  body: `${run.payGroupName}, ${run.kind === 'regular' ? '' : `${nameOfKind(run)}, `}${formatRange(run)}. By ${actorName}. ${next}`,
});

/** Messages are stored as phrases, so a key that has been released stays, and so does the order of its values. */
const MESSAGES = {
  announcement: (title: string, excerpt: string) => ({ title, body: excerpt }),
  announcement_withdrawn: () => ({ title: 'Announcement withdrawn', body: 'HR has taken it down.' }),

  request_for_approver: requestWaitingFor('you to decide, under Approvals'),
  request_for_administrators: requestWaitingFor('an administrator to decide, under Requests in the admin area'),
  request_for_stand_in: (request: QuotedRequest, employeeName: string, approverName: string) =>
    requestWaitingFor(`you to decide in place of ${approverName}, ${QUEUES.own}`)(request, employeeName),
  request_needs_approver: (request: QuotedRequest) => ({
    title: 'Your request needs an approver',
    body: `${describeWhen(request)}. Nobody else can decide it now. Reassign it ${QUEUES.hr}.`,
  }),
  requests_before_cutoff: (count: number, queue: RequestQueue, cutoff: CalendarDate) =>
    requestsWaiting(count, queue, `The cutoff of ${formatDate(cutoff)} pays only what is approved.`),
  requests_handed_over: (count: number, queue: RequestQueue, approverName: string) =>
    requestsWaiting(count, queue, `You take over from ${approverName}.`),
  requests_while_away: (count: number, queue: RequestQueue, approverName: string) =>
    requestsWaiting(count, queue, `${approverName} is away.`),
  stand_in_wanted: (start: CalendarDate, end: CalendarDate) => ({
    title: 'Who approves while you are away?',
    body: `Name a stand-in for ${formatRange({ start, end })}, ${QUEUES.own}.`,
  }),
  stand_in_named: (approverName: string, standInName: string, start: CalendarDate, end: CalendarDate) => ({
    title: `${standInName} stands in for ${approverName}`,
    body: `${formatRange({ start, end })}. Either can decide the requests that wait on those days.`,
  }),
  stand_in_removed: (approverName: string, standInName: string, start: CalendarDate, end: CalendarDate) => ({
    title: `${standInName} no longer stands in for ${approverName}`,
    body: `It was for ${formatRange({ start, end })}.`,
  }),
  request_passed_tier_1: (request: QuotedRequest, actorName: string, remark: string | null) =>
    requestNews('approved at Tier 1', request, actorName, remark),
  request_changed: (
    event: (typeof REQUEST_EVENTS)[number],
    request: QuotedRequest,
    actorName: string,
    remark: string | null,
  ) => requestNews(event, request, actorName, remark),
  team_overtime_filed: (count: number, queue: RequestQueue, filerName: string) =>
    requestsWaiting(count, queue, `${filerName} filed overtime for their team.`),
  swap_asked: (request: QuotedRequest, employeeName: string) => ({
    title: `${employeeName} asks to swap shifts with you`,
    body: `The swap is for ${describeWhen(request)}. Open it to agree or decline.`,
  }),
  swap_accepted: (request: QuotedRequest, colleagueName: string) => ({
    title: `${colleagueName} agreed to your swap`,
    body: `The swap is for ${describeWhen(request)}. Your schedule stays the same until it is approved.`,
  }),
  swap_declined: (request: QuotedRequest, colleagueName: string) => ({
    title: `${colleagueName} declined your swap`,
    body: `The swap was for ${describeWhen(request)}. Your schedule stays the same.`,
  }),
  cash_to_release: (request: QuotedRequest, employeeName: string) => ({
    title: `${REQUEST_TYPES[request.type]} approved for ${employeeName}`,
    body: 'Release it under Cash requests in the admin area.',
  }),
  advance_handed_over: (date: CalendarDate) => ({
    title: 'Your cash advance was handed over',
    body: `Payroll recorded that you got it on ${formatDate(date)}. Your payslips now repay it. ${IF_NOT_RECEIVED}`,
  }),
  reimbursement_handed_over: (spentOn: CalendarDate, date: CalendarDate) => ({
    title: 'Your reimbursement was handed over',
    body: `Payroll recorded that your expense of ${formatDate(spentOn)} was paid back on ${formatDate(date)}. ${IF_NOT_RECEIVED}`,
  }),
  reimbursement_on_payslip: (spentOn: CalendarDate) => ({
    title: 'Your reimbursement comes with your pay',
    body: `Payroll has added your expense of ${formatDate(spentOn)} to your coming payslip.`,
  }),
  cash_release_recalled: () => ({
    title: 'Your request waits for payroll again',
    body: 'Payroll took back its release. No payslip pays it or deducts it for now.',
  }),

  punch_overruled: (status: 'accepted' | 'voided', type: PunchType, at: string, reason: string) =>
    punchNews(`was ${status} by HR`, type, at, reason),
  punch_stays_rejected: (type: PunchType, at: string) =>
    punchNews('stays rejected', type, at, 'HR has looked at it. If you were at work, file a missed punch.'),
  late_punches_accepted: (start: CalendarDate, end: CalendarDate, reason: string) => ({
    title: 'HR accepted the punches that arrived late',
    body: `${formatRange({ start, end })}: ${reason}`,
  }),
  late_punches_reopened: () => ({
    title: 'Your late punches are with HR again',
    body: 'HR took back its decision. They count once HR accepts them.',
  }),

  remote_work_allowed: (place: RemotePlace, days: RemoteDays, sentOn: CalendarDate) => ({
    title: place === 'home' ? 'You can clock in at home' : 'You can clock in anywhere',
    body: describeRemoteDays(days, sentOn),
  }),
  remote_work_changed: () => ({
    title: 'HR changed where you can clock in',
    body: 'Your profile lists any days on which you can clock in away from the office.',
  }),
  home_zone_set: () => ({ title: 'Your home zone is set', body: 'You can clock in there on the days that HR allows.' }),
  home_zone_declined: (reason: string) => ({ title: 'HR declined the place that you sent as your home', body: reason }),

  kiosk_punch_not_counted: (type: PunchType, at: string, problem: KioskProblem) => ({
    title: type === 'in' ? 'Your clock-in at a kiosk was not counted' : 'Your clock-out at a kiosk was not counted',
    body: `It was made on ${formatInstant(at)}. ${KIOSK_PROBLEMS[problem].cause} HR has it, and can still accept it.`,
  }),
  kiosk_pin_issued: () => ({ title: 'HR gave you a new kiosk PIN', body: IF_UNEXPECTED }),

  schedule_changed: (days: DutyChange[], moreDays: number) => ({
    title: 'Your schedule has changed',
    body: days.map(changedDay).join('\n') + (moreDays ? `\nAnd ${countOf(moreDays, 'more day')}.` : ''),
  }),
  work_suspended: suspensionNews('Work suspended'),
  suspension_changed: suspensionNews('Work suspension changed'),
  suspension_withdrawn: (times: SuspendedTimes, reason: string) => ({
    title: `Work suspension withdrawn: ${reason}`,
    body: `It was for ${formatSuspendedTimes(times)}, and no longer covers you.`,
  }),

  payslip_ready: (kind: PayslipKind, start: CalendarDate, end: CalendarDate, year?: number | null) => ({
    title: 'Your payslip is ready',
    body: `${kind === 'regular' ? 'For' : `${nameOfKind({ kind, year })},`} ${formatRange({ start, end })}`,
  }),
  pay_held: (start: CalendarDate, end: CalendarDate) => ({
    title: 'Your pay is on hold',
    body: `For ${formatRange({ start, end })}`,
  }),
  pay_released: (start: CalendarDate, end: CalendarDate) => ({
    title: 'Your pay has been released',
    body: `For ${formatRange({ start, end })}`,
  }),
  tax_form_ready: (year: number) => ({
    title: `Your BIR 2316 for ${year} is ready`,
    body: 'Download it from Payslips.',
  }),

  run_submitted: runNews('Payroll submitted for your approval', 'Review it under Run payroll.'),
  run_approved: runNews('Payroll approved', 'It can now be posted.'),
  run_sent_back: runNews('Payroll sent back', 'The remark is on the run.'),
  payout_to_check: runNews('Posted pay sent for your check', 'It goes in no bank file until you confirm it.'),
  checker_setting_changed: (required: boolean, actorName: string) => ({
    title: `Maker and checker is now ${required ? 'on' : 'off'}`,
    body: `By ${actorName}. ${required ? 'A second person approves each run before it is posted.' : 'One person can now compute and post a run.'}`,
  }),
  bank_settings_changed: (actorName: string) => ({
    title: 'Bank file settings changed',
    body: `By ${actorName}. They decide where pay goes, so check them under Reports.`,
  }),

  pay_account_changed: (payMethod: PayMethod, lastDigits: string | null) => ({
    title: 'HR changed your bank account',
    body: `${payDestination(payMethod, lastDigits)} ${IF_UNEXPECTED}`,
  }),
  pay_account_changed_unnamed: () => ({ title: 'HR changed your bank account', body: IF_UNEXPECTED }),
  withheld: () => ({ title: 'A message is waiting', body: 'You can read it once your sign-in is confirmed.' }),
  sign_in_confirmed: () => ({ title: 'Your sign-in is confirmed', body: 'Your whole account is now open to you.' }),
  email_changed: (email: string | null) => ({
    title: 'HR changed your e-mail address',
    body: `${email ? `You now sign in to Tapat as ${email}.` : 'You now get your sign-in codes from HR.'} ${IF_UNEXPECTED}`,
  }),
  device_released: (model: string) => ({
    title: 'HR released your device',
    body: `${model} is signed out of Tapat, and you can sign in on another device. If it holds punches that it has not sent, its sign-in screen shows their times. File those as missed punches.`,
  }),
  roles_changed: (roles: string[]) => ({
    title: 'Your role in Tapat has changed',
    body: roles.length
      ? `In the admin area, you are now ${roles.join(', and ')}.`
      : 'You no longer have a role in the admin area.',
  }),
  photo_approved: () => ({ title: 'Reference photo approved', body: 'Your selfies are now matched to it.' }),
  photo_declined: (reason: string) => ({ title: 'HR asks for another reference photo', body: reason }),
  data_erased: () => ({
    title: 'Your data in Tapat was erased',
    body: `As you asked, HR erased your ${WHAT_IS_ERASED}.\n\n${WHAT_THE_LAW_KEEPS}`,
  }),
  deletion_declined: (remark: string) => ({ title: 'HR declined your deletion request', body: remark }),
};

export type MessagePhrase = Phrase<typeof MESSAGES>;
export const wordMessage = wordingBy(MESSAGES);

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
import { formatDate, formatDay, formatInstant, formatRange } from './format';
import { KIOSK_PROBLEMS, type KioskProblem } from './kiosk-wording';
import { type Phrase, wordingBy } from './pay-wording/phrase';
import type { RemoteDays, RemotePlace } from './remote-work';
import { describeRemoteDays } from './remote-work-wording';
import { describeWhen } from './request-wording';
import { describeDuty } from './roster-wording';
import { describeSuspendedPay, formatSuspendedTimes } from './suspension-wording';
import { plural, t, translatable, type Translatable } from './translate';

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

const IF_UNEXPECTED = translatable('If you did not expect this, tell HR or your manager at once.');
const IF_NOT_RECEIVED = translatable('If you did not get the money, tell HR at once.');

function payDestination(payMethod: PayMethod, lastDigits: string | null) {
  if (payMethod === 'cash') return t('You are now paid in cash.');
  const bank = payMethod === 'other_bank' ? t('bank') : PAY_METHODS[payMethod];
  return lastDigits
    ? t('Your pay now goes to your {{bank}} account ending in {{lastDigits}}.', { bank, lastDigits })
    : t('Your pay now goes to your {{bank}} account, whose number is not on record yet.', { bank });
}

const by = (name: string) => t('By {{name}}.', { name });
const forDates = (start: CalendarDate, end: CalendarDate) => t('For {{dates}}', { dates: formatRange({ start, end }) });

const requestWaiting = (request: QuotedRequest, name: string, whoDecides: string) => ({
  title: t('{{type}} request from {{name}}', { type: t(REQUEST_TYPES[request.type]), name }),
  body: `${describeWhen(request)}. ${whoDecides}`,
});

const QUEUES = translatable({ own: 'under Approvals', hr: 'under Requests in the admin area' });
export type RequestQueue = keyof typeof QUEUES;

const requestsWaiting = (count: number, queue: RequestQueue, why: string) => ({
  title: plural(count, '{{count}} request waits for you', '{{count}} requests wait for you'),
  body: `${why} ${plural(count, 'Decide it {{where}}.', 'Decide them {{where}}.', { where: t(QUEUES[queue]) })}`,
});

const OUTCOMES = translatable({
  filed: '{{type}} request filed',
  passed_tier_1: '{{type}} request approved at Tier 1',
  approved: '{{type}} request approved',
  rejected: '{{type}} request rejected',
  cancelled: '{{type}} request cancelled',
  reassigned: '{{type}} request reassigned',
  released: '{{type}} request released',
  recalled: '{{type}} request recalled',
  accepted: '{{type}} request accepted',
  declined: '{{type}} request declined',
});

const requestNews = (outcome: keyof typeof OUTCOMES, request: QuotedRequest, name: string, remark: string | null) => ({
  title: t(OUTCOMES[outcome], { type: t(REQUEST_TYPES[request.type]) }),
  body: `${describeWhen(request)}. ${remark ? t('By {{name}}: {{remark}}', { name, remark }) : by(name)}`,
});

const PUNCH_OUTCOMES = translatable({
  accepted: { in: 'Your clock-in was accepted by HR', out: 'Your clock-out was accepted by HR' },
  voided: { in: 'Your clock-in was voided by HR', out: 'Your clock-out was voided by HR' },
  rejected: { in: 'Your clock-in stays rejected', out: 'Your clock-out stays rejected' },
});

const punchNews = (outcome: keyof typeof PUNCH_OUTCOMES, type: PunchType, at: string, why: string) => ({
  title: t(PUNCH_OUTCOMES[outcome][type]),
  body: `${formatInstant(at)}: ${why}`,
});

const suspensionNews =
  (title: Translatable) => (times: SuspendedTimes, reason: string, officeNames: string[], paidAfterMin: number) => {
    const when = formatSuspendedTimes(times);
    const offices = officeNames.join(', ');
    return {
      title: `${t(title)}: ${reason}`,
      body: `${offices ? t('{{when}}, at {{offices}}', { when, offices }) : when}. ${describeSuspendedPay(paidAfterMin)}`,
    };
  };

const changedDay = ({ date, before, after }: DutyChange) =>
  t('{{day}}: {{after}} (was {{before}})', {
    day: formatDay(date),
    after: describeDuty(after),
    before: describeDuty(before, { withHours: false }),
  });

const runNews = (title: Translatable, next: Translatable) => (run: QuotedRun, actorName: string) => ({
  title: t(title),
  body: `${run.payGroupName}, ${run.kind === 'regular' ? '' : `${nameOfKind(run)}, `}${formatRange(run)}. ${by(actorName)} ${t(next)}`,
});

/** Messages are stored as phrases, so a key that has been released stays, and so does the order of its values. */
const MESSAGES = {
  announcement: (title: string, excerpt: string) => ({ title, body: excerpt }),
  announcement_withdrawn: () => ({ title: t('Announcement withdrawn'), body: t('HR has taken it down.') }),

  request_for_approver: (request: QuotedRequest, employeeName: string) =>
    requestWaiting(request, employeeName, t('For you to decide, under Approvals.')),
  request_for_administrators: (request: QuotedRequest, employeeName: string) =>
    requestWaiting(request, employeeName, t('For an administrator to decide, under Requests in the admin area.')),
  request_for_stand_in: (request: QuotedRequest, employeeName: string, approverName: string) =>
    requestWaiting(
      request,
      employeeName,
      t('For you to decide in place of {{approverName}}, under Approvals.', { approverName }),
    ),
  request_needs_approver: (request: QuotedRequest) => ({
    title: t('Your request needs an approver'),
    body: t('{{when}}. Nobody else can decide it now. Reassign it under Requests in the admin area.', {
      when: describeWhen(request),
    }),
  }),
  requests_before_cutoff: (count: number, queue: RequestQueue, cutoff: CalendarDate) =>
    requestsWaiting(
      count,
      queue,
      t('The cutoff of {{date}} pays only what is approved.', { date: formatDate(cutoff) }),
    ),
  requests_handed_over: (count: number, queue: RequestQueue, approverName: string) =>
    requestsWaiting(count, queue, t('You take over from {{approverName}}.', { approverName })),
  requests_while_away: (count: number, queue: RequestQueue, approverName: string) =>
    requestsWaiting(count, queue, t('{{approverName}} is away.', { approverName })),
  stand_in_wanted: (start: CalendarDate, end: CalendarDate) => ({
    title: t('Who approves while you are away?'),
    body: t('Name a stand-in for {{dates}}, under Approvals.', { dates: formatRange({ start, end }) }),
  }),
  stand_in_named: (approverName: string, standInName: string, start: CalendarDate, end: CalendarDate) => ({
    title: t('{{standInName}} stands in for {{approverName}}', { standInName, approverName }),
    body: t('{{dates}}. Either can decide the requests that wait on those days.', {
      dates: formatRange({ start, end }),
    }),
  }),
  stand_in_removed: (approverName: string, standInName: string, start: CalendarDate, end: CalendarDate) => ({
    title: t('{{standInName}} no longer stands in for {{approverName}}', { standInName, approverName }),
    body: t('It was for {{dates}}.', { dates: formatRange({ start, end }) }),
  }),
  request_passed_tier_1: (request: QuotedRequest, actorName: string, remark: string | null) =>
    requestNews('passed_tier_1', request, actorName, remark),
  request_changed: (
    event: (typeof REQUEST_EVENTS)[number],
    request: QuotedRequest,
    actorName: string,
    remark: string | null,
  ) => requestNews(event, request, actorName, remark),
  team_overtime_filed: (count: number, queue: RequestQueue, filerName: string) =>
    requestsWaiting(count, queue, t('{{filerName}} filed overtime for their team.', { filerName })),
  swap_asked: (request: QuotedRequest, employeeName: string) => ({
    title: t('{{employeeName}} asks to swap shifts with you', { employeeName }),
    body: t('The swap is for {{when}}. Open it to agree or decline.', { when: describeWhen(request) }),
  }),
  swap_accepted: (request: QuotedRequest, colleagueName: string) => ({
    title: t('{{colleagueName}} agreed to your swap', { colleagueName }),
    body: t('The swap is for {{when}}. Your schedule stays the same until it is approved.', {
      when: describeWhen(request),
    }),
  }),
  swap_declined: (request: QuotedRequest, colleagueName: string) => ({
    title: t('{{colleagueName}} declined your swap', { colleagueName }),
    body: t('The swap was for {{when}}. Your schedule stays the same.', { when: describeWhen(request) }),
  }),
  cash_to_release: (request: QuotedRequest, employeeName: string) => ({
    title: t('{{type}} approved for {{employeeName}}', { type: t(REQUEST_TYPES[request.type]), employeeName }),
    body: t('Release it under Cash requests in the admin area.'),
  }),
  advance_handed_over: (date: CalendarDate) => ({
    title: t('Your cash advance was handed over'),
    body: [
      t('Payroll recorded that you got it on {{date}}. Your payslips now repay it.', { date: formatDate(date) }),
      t(IF_NOT_RECEIVED),
    ].join(' '),
  }),
  reimbursement_handed_over: (spentOn: CalendarDate, date: CalendarDate) => ({
    title: t('Your reimbursement was handed over'),
    body: [
      t('Payroll recorded that your expense of {{spentOn}} was paid back on {{date}}.', {
        spentOn: formatDate(spentOn),
        date: formatDate(date),
      }),
      t(IF_NOT_RECEIVED),
    ].join(' '),
  }),
  reimbursement_on_payslip: (spentOn: CalendarDate) => ({
    title: t('Your reimbursement comes with your pay'),
    body: t('Payroll has added your expense of {{spentOn}} to your coming payslip.', { spentOn: formatDate(spentOn) }),
  }),
  cash_release_recalled: () => ({
    title: t('Your request waits for payroll again'),
    body: t('Payroll took back its release. No payslip pays it or deducts it for now.'),
  }),

  punch_overruled: (status: 'accepted' | 'voided', type: PunchType, at: string, reason: string) =>
    punchNews(status, type, at, reason),
  punch_stays_rejected: (type: PunchType, at: string) =>
    punchNews('rejected', type, at, t('HR has looked at it. If you were at work, file a missed punch.')),
  late_punches_accepted: (start: CalendarDate, end: CalendarDate, reason: string) => ({
    title: t('HR accepted the punches that arrived late'),
    body: `${formatRange({ start, end })}: ${reason}`,
  }),
  late_punches_reopened: () => ({
    title: t('Your late punches are with HR again'),
    body: t('HR took back its decision. They count once HR accepts them.'),
  }),

  remote_work_allowed: (place: RemotePlace, days: RemoteDays, sentOn: CalendarDate) => ({
    title: place === 'home' ? t('You can clock in at home') : t('You can clock in anywhere'),
    body: describeRemoteDays(days, sentOn),
  }),
  remote_work_changed: () => ({
    title: t('HR changed where you can clock in'),
    body: t('Your profile lists any days on which you can clock in away from the office.'),
  }),
  home_zone_set: () => ({
    title: t('Your home zone is set'),
    body: t('You can clock in there on the days that HR allows.'),
  }),
  home_zone_declined: (reason: string) => ({
    title: t('HR declined the place that you sent as your home'),
    body: reason,
  }),

  kiosk_punch_not_counted: (type: PunchType, at: string, problem: KioskProblem) => ({
    title:
      type === 'in' ? t('Your clock-in at a kiosk was not counted') : t('Your clock-out at a kiosk was not counted'),
    body: t('It was made on {{when}}. {{cause}} HR has it, and can still accept it.', {
      when: formatInstant(at),
      cause: t(KIOSK_PROBLEMS[problem].cause),
    }),
  }),
  kiosk_pin_issued: () => ({ title: t('HR gave you a new kiosk PIN'), body: t(IF_UNEXPECTED) }),

  schedule_changed: (days: DutyChange[], moreDays: number) => ({
    title: t('Your schedule has changed'),
    body:
      days.map(changedDay).join('\n') +
      (moreDays ? `\n${plural(moreDays, 'And {{count}} more day.', 'And {{count}} more days.')}` : ''),
  }),
  work_suspended: suspensionNews(translatable('Work suspended')),
  suspension_changed: suspensionNews(translatable('Work suspension changed')),
  suspension_withdrawn: (times: SuspendedTimes, reason: string) => ({
    title: t('Work suspension withdrawn: {{reason}}', { reason }),
    body: t('It was for {{when}}, and no longer covers you.', { when: formatSuspendedTimes(times) }),
  }),

  payslip_ready: (kind: PayslipKind, start: CalendarDate, end: CalendarDate, year?: number | null) => ({
    title: t('Your payslip is ready'),
    body: kind === 'regular' ? forDates(start, end) : `${nameOfKind({ kind, year })}, ${formatRange({ start, end })}`,
  }),
  pay_held: (start: CalendarDate, end: CalendarDate) => ({
    title: t('Your pay is on hold'),
    body: forDates(start, end),
  }),
  pay_released: (start: CalendarDate, end: CalendarDate) => ({
    title: t('Your pay has been released'),
    body: forDates(start, end),
  }),
  tax_form_ready: (year: number) => ({
    title: t('Your BIR 2316 for {{year}} is ready', { year }),
    body: t('Download it from Payslips.'),
  }),

  run_submitted: runNews(
    translatable('Payroll submitted for your approval'),
    translatable('Review it under Run payroll.'),
  ),
  run_approved: runNews(translatable('Payroll approved'), translatable('It can now be posted.')),
  run_sent_back: runNews(translatable('Payroll sent back'), translatable('The remark is on the run.')),
  payout_to_check: runNews(
    translatable('Posted pay sent for your check'),
    translatable('It goes in no bank file until you confirm it.'),
  ),
  checker_setting_changed: (required: boolean, actorName: string) => ({
    title: required ? t('Maker and checker is now on') : t('Maker and checker is now off'),
    body: `${by(actorName)} ${required ? t('A second person approves each run before it is posted.') : t('One person can now compute and post a run.')}`,
  }),
  bank_settings_changed: (actorName: string) => ({
    title: t('Bank file settings changed'),
    body: `${by(actorName)} ${t('They decide where pay goes, so check them under Reports.')}`,
  }),

  pay_account_changed: (payMethod: PayMethod, lastDigits: string | null) => ({
    title: t('HR changed your bank account'),
    body: `${payDestination(payMethod, lastDigits)} ${t(IF_UNEXPECTED)}`,
  }),
  pay_account_changed_unnamed: () => ({ title: t('HR changed your bank account'), body: t(IF_UNEXPECTED) }),
  withheld: () => ({ title: t('A message is waiting'), body: t('You can read it once your sign-in is confirmed.') }),
  sign_in_confirmed: () => ({
    title: t('Your sign-in is confirmed'),
    body: t('Your whole account is now open to you.'),
  }),
  email_changed: (email: string | null) => ({
    title: t('HR changed your e-mail address'),
    body: [
      email ? t('You now sign in to Tapat as {{email}}.', { email }) : t('You now get your sign-in codes from HR.'),
      t(IF_UNEXPECTED),
    ].join(' '),
  }),
  device_released: (model: string) => ({
    title: t('HR released your device'),
    body: t(
      '{{model}} is signed out of Tapat, and you can sign in on another device. If it holds punches that it has not sent, its sign-in screen shows their times. File those as missed punches.',
      { model },
    ),
  }),
  roles_changed: (roles: string[]) => ({
    title: t('Your role in Tapat has changed'),
    body: roles.length
      ? t('In the admin area, you are now {{roles}}.', {
          roles: roles.reduce((first, second) => t('{{first}}, and {{second}}', { first, second })),
        })
      : t('You no longer have a role in the admin area.'),
  }),
  photo_approved: () => ({ title: t('Reference photo approved'), body: t('Your selfies are now matched to it.') }),
  photo_declined: (reason: string) => ({ title: t('HR asks for another reference photo'), body: reason }),
  data_erased: () => ({
    title: t('Your data in Tapat was erased'),
    body: `${t('As you asked, HR erased your {{data}}.', { data: t(WHAT_IS_ERASED) })}\n\n${t(WHAT_THE_LAW_KEEPS)}`,
  }),
  deletion_declined: (remark: string) => ({ title: t('HR declined your deletion request'), body: remark }),
};

export type MessagePhrase = Phrase<typeof MESSAGES>;
export const wordMessage = wordingBy(MESSAGES);

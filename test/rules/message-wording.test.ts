import { expect, test } from 'vitest';
import { wordMessage } from '@/shared/message-wording';

const OVERTIME = {
  type: 'ot',
  dateFrom: '2026-06-01',
  dateTo: '2026-06-01',
  timeFrom: '17:00',
  timeTo: '19:00',
  half: null,
};
const AFTERNOON = { dateFrom: '2026-06-01', dateTo: '2026-06-01', timeFrom: '13:00', timeTo: null };
const AT = '2026-06-01T00:05:00.000Z';

// Databases hold these phrases as they are written here. Change the words freely, and never a phrase.
test.each([
  [['announcement', 'Payday', 'It is on Friday.'], /^Payday\nIt is on Friday\.$/],
  [['announcement_withdrawn'], /^Announcement withdrawn\n/],
  [['request_for_approver', OVERTIME, 'Ana'], /^Overtime request from Ana\nMon, 1 Jun.* 5:00 PM – 7:00 PM\. For you/],
  [['request_for_administrators', OVERTIME, 'Ana'], /from Ana\n.* For an administrator/],
  [['request_for_stand_in', OVERTIME, 'Ana', 'Ben'], /from Ana\n.* in place of Ben/],
  [['request_needs_approver', OVERTIME], /^Your request needs an approver\n.* Reassign it/],
  [['requests_before_cutoff', 2, 'own', '2026-06-15'], /^2 requests wait for you\n.* 15 Jun 2026 .* under Approvals/],
  [['requests_handed_over', 1, 'own', 'Ben'], /^1 request waits for you\nYou take over from Ben/],
  [['requests_while_away', 1, 'hr', 'Ben'], /\nBen is away\. Decide it under Requests/],
  [['stand_in_wanted', '2026-06-01', '2026-06-05'], /\nName a stand-in for 1–5 Jun/],
  [['stand_in_named', 'Ben', 'Ana', '2026-06-01', '2026-06-05'], /^Ana stands in for Ben\n/],
  [['stand_in_removed', 'Ben', 'Ana', '2026-06-01', '2026-06-05'], /^Ana no longer stands in for Ben\n/],
  [['request_passed_tier_1', OVERTIME, 'Ben', null], /^Overtime request approved at Tier 1\n.* By Ben\.$/],
  [['request_changed', 'rejected', OVERTIME, 'Ben', 'No'], /^Overtime request rejected\n.* By Ben: No$/],
  [['punch_overruled', 'voided', 'in', AT, 'Twice'], /^Your clock-in was voided by HR\nMon, 1 Jun.* 8:05 AM: Twice$/],
  [['punch_stays_rejected', 'out', AT], /^Your clock-out stays rejected\n.* 8:05 AM: HR/],
  [
    ['work_suspended', AFTERNOON, 'Flood', ['Cebu'], 360],
    /^Work suspended: Flood\n.* from 1:00 PM, at Cebu.* after 6 h/,
  ],
  [['suspension_changed', AFTERNOON, 'Flood', [], 0], /changed: Flood\n.* 1:00 PM\. The time lost is paid\.$/],
  [['suspension_withdrawn', AFTERNOON, 'Flood'], /withdrawn: Flood\nIt was for Mon, 1 Jun/],
  [['payslip_ready', 'regular', '2026-06-01', '2026-06-15'], /is ready\nFor 1–15 Jun 2026$/],
  [['payslip_ready', 'final', '2026-06-01', '2026-06-15'], /is ready\nFinal pay, 1–15 Jun 2026$/],
  [['pay_held', '2026-06-01', '2026-06-15'], /on hold\nFor 1–15 Jun 2026$/],
  [['pay_released', '2026-06-01', '2026-06-15'], /released\nFor 1–15 Jun 2026$/],
  [['tax_form_ready', 2026], /^Your BIR 2316 for 2026 is ready\n/],
  [['pay_account_changed', 'bpi', '1234'], /your BPI account ending in 1234\./],
  [['pay_account_changed', 'cash', null], /paid in cash/],
  [['email_changed', 'ana@example.test'], /sign in to Tapat as ana@example\.test\./],
  [['email_changed', null], /codes from HR/],
  [['photo_approved'], /^Reference photo approved\n/],
  [['photo_declined', 'Too dark'], /another reference photo\nToo dark$/],
  [['data_erased'], /was erased\nAs you asked/],
  [['deletion_declined', 'A case is open'], /deletion request\nA case is open$/],
])('the stored message %j still reads', (phrase, words) => {
  const { title, body } = wordMessage(phrase);
  expect(`${title}\n${body}`).toMatch(words);
});

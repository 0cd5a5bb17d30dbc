import { randomUUID } from 'node:crypto';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { signOut } from '@/lib/api';
import { syncInBackground } from '@/lib/background-sync';
import { useLastSeenStore } from '@/lib/last-seen';
import { scheduleReminders } from '@/lib/punch/reminders';
import { refreshAll } from '@/lib/query-client';
import { approvalApi } from '@/shared/api/approvals';
import { punchApi } from '@/shared/api/punches';
import { instantAt, minuteAt } from '@/shared/company-time';
import { openAsAna, press, see, server } from './phone';

const scheduled = () => jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([request]) => request);

function announce(title) {
  const { announcements, ana } = server.records;
  const subjectId = randomUUID();
  announcements.push({ id: subjectId, title, body: 'Stay safe at home.' });
  ana.messages.push({ id: ana.messages.length + 1, kind: 'announcement', subjectId, title, readAt: null });
  return { subjectId, title };
}

test('an announcement event lights the bell and the badge, and its notification opens it', async () => {
  const { push } = await openAsAna();
  await see('Clock In');
  await act(refreshAll);
  await act(async () => push.emit('announcement', announce('Typhoon')));
  await screen.findByRole('button', { name: 'Messages, 1 unread' });
  await within(screen.getByRole('button', { name: 'Announcements' })).findByText('1');
  const [request] = scheduled();
  expect(request.content.title).toBe('Typhoon');
  const [tap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;
  await act(async () => tap({ notification: { request } }));
  await see('Stay safe at home.');
});

test('an approval event raises an approver’s badge', async () => {
  let pending = 2;
  server.records.ana.profile.isApprover = true;
  server.on(approvalApi.count, () => ({ pending }));
  const { push } = await openAsAna();
  const card = within(await screen.findByRole('button', { name: 'Approvals' }));
  await card.findByText('2');
  pending = 3;
  await act(async () => push.emit('approval'));
  await card.findByText('3');
});

test('a stored message is notified once, and its row opens its subject and marks it read', async () => {
  await openAsAna();
  await waitFor(() => expect(useLastSeenStore.getState().messageCursor).toBe(0));
  announce('Typhoon');
  await act(() => Promise.all([syncInBackground(), syncInBackground()]).then(syncInBackground));
  expect(scheduled().map(({ content }) => content.title)).toEqual(['Typhoon']);
  await press(/^Messages/);
  await press(/Typhoon/);
  await see('Stay safe at home.');
  await waitFor(() => expect(server.records.ana.messages[0].readAt).not.toBeNull());
});

const day = (date, occasion = {}) => {
  const [start, end] = [minuteAt(date, '08:00'), minuteAt(date, '17:00')];
  const shift = { name: 'Day shift', start: '08:00', end: '17:00' };
  const due = occasion.restDay ? [] : [[start, end]];
  return {
    date,
    shift,
    due,
    expected: occasion.leaveName ? [] : due,
    added: [],
    suspensions: [],
    flexMin: 0,
    start,
    end,
    opens: start - 240,
    closes: end + 480,
    holidayName: null,
    leaveName: null,
    ...occasion,
  };
};

test('someone at work on a rest day is not told to clock out at the usual hour', async () => {
  const punches = [{ type: 'in', status: 'accepted', at: new Date().toISOString() }];
  for (const restDay of [true, false]) {
    await scheduleReminders({ faceEnrolled: true, days: [day('2026-06-01', { restDay })], punches });
    expect(scheduled()).toHaveLength(restDay ? 0 : 1);
  }
});

test('reminders are set for the end of this shift and the start of the next working day, and go at sign-out', async () => {
  const now = instantAt('2026-06-01', '09:00');
  server.on(punchApi.timeClock, () => ({
    serverTime: now.toISOString(),
    faceEnrolled: true,
    days: [
      day('2026-06-01'),
      day('2026-06-02', { restDay: true }),
      day('2026-06-03', { leaveName: 'Sick' }),
      day('2026-06-04'),
    ],
    punches: [{ type: 'in', status: 'accepted', at: instantAt('2026-06-01', '08:00').toISOString() }],
  }));
  await openAsAna();
  await waitFor(() => expect(scheduled()).toHaveLength(2));
  const hoursAway = ({ date }) => Math.round((date - Date.now()) / 3_600_000);
  expect(scheduled().map(({ content, trigger }) => [content.body, hoursAway(trigger)])).toEqual([
    ['Day shift ends at 5:00 PM.', 8],
    ['Day shift starts at 8:00 AM.', 71],
  ]);

  jest.mocked(Notifications.cancelAllScheduledNotificationsAsync).mockClear();
  await act(async () => signOut());
  await waitFor(() => expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled());
  expect([scheduled().length, useLastSeenStore.getState()]).toEqual([2, {}]);
});

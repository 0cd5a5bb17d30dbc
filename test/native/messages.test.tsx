import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { StyleSheet } from 'react-native';
import { refreshAll } from '@/lib/query-client';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { enrolmentApi } from '@/shared/api/enrolment';
import { punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { notFound } from '@/shared/contract/api-error';
import { openAsAna, press, see, server } from './phone';

const REASON = 'Your cap hides your eyes in all three. Please take them again by the window, without it.';

async function openMessage(message) {
  server.records.ana.messages.push({ id: 1, title: 'The news', subjectId: randomUUID(), readAt: null, ...message });
  await openAsAna();
  await press(/^Messages/);
  await press(/The news/);
}

test('declined photos show HR’s whole reason, and their message opens the retake', async () => {
  server.on(enrolmentApi.mine, () => ({ enrolled: [], offered: null, declinedFor: REASON }));
  await openMessage({ kind: 'profile', key: 'photo_declined', body: REASON });
  await see('Open the camera');
  const shown = screen.getAllByText(REASON, { includeHiddenElements: true });
  expect(shown.map(({ props }) => props.numberOfLines)).toEqual([undefined, undefined]);
});

test('so do their notification and Home', async () => {
  server.on(enrolmentApi.mine, () => ({ enrolled: [], offered: null, declinedFor: REASON }));
  server.on(punchApi.timeClock, () => ({ faceEnrolled: false, days: [], punches: [] }));
  const { push } = await openAsAna();
  await see(REASON);
  await see('Retake photos');
  await act(async () => push.emit('announcement', { kind: 'profile', key: 'photo_declined' }));
  const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall;
  const [tap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;
  await act(async () => tap({ notification: { request } }));
  await see('Open the camera');
});

test('the message of a withdrawn announcement opens the others', async () => {
  server.records.announcements.push({ title: 'Still standing' });
  await openMessage({ kind: 'announcement', key: 'announcement_withdrawn' });
  await see('Still standing');
  expect(server.callsTo(myAnnouncementApi.get)).toEqual([]);
});

test('a request that was reassigned says so, with nothing to decide or retry', async () => {
  server.on(requestApi.get, () => ({ can: { decide: true } }));
  await openMessage({ kind: 'approval' });
  await see('Approve');
  server.on(requestApi.get, () => Promise.reject(notFound('request')));
  await act(refreshAll);
  await see('Nothing to show');
  expect(screen.queryByText(/Approve$|Retry|didn’t load/)).toBeNull();
});

test('a request’s attachment opens large, and zooms', async () => {
  await openMessage({ kind: 'approval' });
  await press('Enlarge the photo');
  const width = () => StyleSheet.flatten(screen.getAllByLabelText('Attached photo').at(-1).props.style).width;
  const fitted = width();
  await press('Zoom in');
  expect(fitted).toBeGreaterThan(0);
  expect(width()).toBe(2 * fitted);
});

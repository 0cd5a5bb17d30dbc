import { act, waitFor } from '@testing-library/react-native';
import { useLastSeenStore } from '@/lib/last-seen';
import { refreshAll } from '@/lib/query-client';
import { myScheduleApi } from '@/shared/api/my-schedule';
import { addDays } from '@/shared/calendar';
import { dateAt, instantAt } from '@/shared/company-time';
import { openAsAna, press, see, server } from './phone';

function rosterTomorrow(name, start, end) {
  const date = addDays(dateAt(Date.now()), 1);
  const shift = { name, start, end, latestStart: null };
  const day = { date, shift, startsAt: instantAt(date, start).toISOString(), leaves: [], suspension: null };
  server.on(myScheduleApi.get, () => ({ days: [day], swapsToAnswer: [] }));
}

test('a changed roster is marked, renews the time clock that reminders follow, and shows with no signal', async () => {
  rosterTomorrow('Opening', '06:00', '14:00');
  const { push } = await openAsAna();
  await press(/Your next shift is tomorrow/);
  await see('Opening');

  const { timeClock } = useLastSeenStore.getState();
  rosterTomorrow('Closing', '14:00', '22:00');
  await act(async () => push.emit('punch'));
  await see(/Before the change: Opening/);
  await waitFor(() => expect(useLastSeenStore.getState().timeClock).not.toBe(timeClock));

  server.close();
  await act(refreshAll);
  await see('You’re offline. This is what was last loaded.');
  await see('Closing');
});

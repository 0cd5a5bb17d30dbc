import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { beginSession } from '@/lib/session';
import { rosterBoardApi, rosterDraftApi } from '@/shared/api/roster-board';
import { AS_USUAL, REST_DAY } from '@/shared/roster/assignments';
import { openApp, press, see, server } from './phone';

function openRoster() {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('tapat://hr/roster');
  beginSession(server.records.startSession(server.records.ana, 'admin'));
  openApp();
}

test('a finger drags a shift onto a rest day, and a tap opens a day', async () => {
  const shift = { id: randomUUID(), name: 'Day shift', start: '08:00', end: '17:00' };
  const dayOf = (date, restDay) => {
    const usual = restDay ? REST_DAY : { ...AS_USUAL, shiftId: shift.id };
    return { date, shift, restDay, usual, hasShift: !restDay, changeable: true, rostered: null, published: AS_USUAL };
  };
  const person = { id: randomUUID(), name: 'Ben Uy', days: [dayOf('2026-06-01', false), dayOf('2026-06-07', true)] };
  server.on(rosterBoardApi.week, () => ({ start: '2026-06-01', end: '2026-06-07', total: 1, rows: [person] }));
  const sent = [];
  server.on(rosterDraftApi.set, ({ entries }) => {
    sent.push(...entries);
    return { leftAlone: 0, changedMeanwhile: 0 };
  });
  openRoster();
  await see('Ben Uy');

  const drag = [{ state: State.BEGAN, x: 0 }, { state: State.ACTIVE, x: 20 }, { x: 200 }, { state: State.END, x: 330 }];
  await act(async () => fireGestureHandler(getByGestureTestId('row 0'), drag));
  await waitFor(() =>
    expect(sent).toMatchObject([
      { date: '2026-06-01', ...REST_DAY },
      { date: '2026-06-07', shiftId: shift.id, restDay: false },
    ]),
  );
  await press(/^Ben Uy, Mon/);
  await see('Roster Ben Uy');
});

test('last week can’t be copied over a week whose draft has not loaded', async () => {
  server.on(rosterBoardApi.week, () => ({ start: '2026-06-01', end: '2026-06-07' }));
  openRoster();
  await screen.findByRole('button', { name: 'Copy last week', disabled: false });
  server.setMode('slow', rosterBoardApi.week);
  await press('Next week');
  await screen.findByRole('button', { name: 'Copy last week', disabled: true });
  server.setMode('normal');
  await screen.findByRole('button', { name: 'Copy last week', disabled: false });
});

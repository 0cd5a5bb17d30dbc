import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { timeRecordApi } from '@/shared/api/time-records';
import { openAsAna, press, see, server } from './phone';

const swipe = (translationX) => act(async () => fireGestureHandler(getByGestureTestId('swipe'), [{ translationX }]));

test('a swipe turns to the cutoff before or after, where there is one, and a short drag does not', async () => {
  server.on(timeRecordApi.mine, ({ period }) =>
    period === '2026-05-16'
      ? { start: '2026-05-16', end: '2026-05-31', previous: null, next: '2026-06-01' }
      : { start: '2026-06-01', end: '2026-06-15', previous: '2026-05-16', next: null },
  );
  await openAsAna();
  await press(/Time records/);
  await see('1–15 Jun 2026');

  await swipe(120);
  await see('16–31 May 2026');
  await swipe(120);
  await swipe(-30);
  await see('16–31 May 2026');
  await swipe(-120);
  await see('1–15 Jun 2026');
});

import { act, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { useOpenQuestion } from '@/lib/confirm';
import { askOnceForExactAlarms } from '@/lib/device/exact-alarms';
import { refreshAll } from '@/lib/query-client';
import { openAsAna, press } from './phone';

const runOnVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

async function expectNoQuestion() {
  expect(await askOnceForExactAlarms()).toBe(false);
  expect(useOpenQuestion.getState().question).toBeUndefined();
}

test('Android 13 and iOS are not asked for exact alarms', async () => {
  runOnVersion(Platform.OS === 'android' ? 33 : '40.0');
  await expectNoQuestion();
});

if (Platform.OS === 'android')
  test('Android 14 is asked once, and its reminders are set again on the way back from the setting', async () => {
    runOnVersion(34);
    let comeBack;
    jest.mocked(startActivityAsync).mockReturnValue(new Promise((resolve) => (comeBack = resolve)));
    await openAsAna();
    await press('Open Settings');
    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:ph.tapat.app',
    });

    await act(refreshAll);
    jest.mocked(cancelAllScheduledNotificationsAsync).mockClear();
    await act(async () => comeBack({ resultCode: -1 }));
    await waitFor(() => expect(cancelAllScheduledNotificationsAsync).toHaveBeenCalled());
    await expectNoQuestion();
  });

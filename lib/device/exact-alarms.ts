import AsyncStorage from '@react-native-async-storage/async-storage';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { confirm, type Question } from '@/lib/confirm';
import { t } from '@/shared/translate';

const ANDROID_14 = 34;
const ASKED_KEY = 'tapat.asked-for-exact-alarms';

const question = (): Question => ({
  title: t('Get reminders on time?'),
  message: t(
    'Android can hold a reminder back until your shift has begun. Allow alarms and reminders on the next screen.',
  ),
  action: t('Open Settings'),
  declining: t('No thanks'),
});

/**
 * From Android 14 an app starts without exact alarms, and expo-notifications then sets inexact ones without saying so.
 * True once the person is back from the setting, when reminders must be set again to become exact.
 */
export async function askOnceForExactAlarms(): Promise<boolean> {
  const startsWithout = Platform.OS === 'android' && Platform.Version >= ANDROID_14;
  if (!startsWithout || !(await getPermissionsAsync()).granted || (await AsyncStorage.getItem(ASKED_KEY))) return false;
  await AsyncStorage.setItem(ASKED_KEY, 'true');
  if (!(await confirm(question()))) return false;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` });
  return true;
}

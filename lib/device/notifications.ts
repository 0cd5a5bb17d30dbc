import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { inOwnLanguage } from '@/lib/language/choice';
import { t, translatable } from '@/shared/translate';
import type { LocalNotifications, Notice, Subject } from './notifications.types';

const ANDROID_CHANNELS = translatable({ messages: 'Messages', reminders: 'Shift reminders' });

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastChange = Promise.resolve();

/** One change at a time, so that two sets of reminders never mix. */
const inTurn = (change: () => Promise<unknown>) =>
  (lastChange = lastChange.then(change).then(
    () => {},
    () => {},
  ));

const schedule = ({ title, body, subject }: Notice, trigger: Notifications.NotificationTriggerInput) =>
  Notifications.scheduleNotificationAsync({ content: { title, body, sound: true, data: { subject } }, trigger });

export const notifications: LocalNotifications = {
  askPermission: () =>
    inTurn(async () => {
      // Android asks only once there is a channel.
      if (Platform.OS === 'android')
        for (const [id, name] of Object.entries(ANDROID_CHANNELS))
          await Notifications.setNotificationChannelAsync(id, {
            name: inOwnLanguage(() => t(name)),
            importance: Notifications.AndroidImportance.HIGH,
          });
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    }),

  show: (notice) => inTurn(() => schedule(notice, Platform.OS === 'android' ? { channelId: 'messages' } : null)),

  setReminders: (reminders) =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { at, ...words } of reminders)
        await schedule(
          { ...words, subject: { kind: 'shift' } },
          { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: 'reminders' },
        );
    }),

  clear: () =>
    inTurn(() =>
      Promise.all([Notifications.cancelAllScheduledNotificationsAsync(), Notifications.dismissAllNotificationsAsync()]),
    ),

  onTap(open) {
    function follow(response: Notifications.NotificationResponse | null) {
      const subject = response?.notification.request.content.data?.subject;
      if (!subject) return;
      Notifications.clearLastNotificationResponse();
      open(subject as Subject);
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};

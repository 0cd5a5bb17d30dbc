import { useEffect, useState } from 'react';
import { askOnceForExactAlarms } from '@/lib/device/exact-alarms';
import { notifications } from '@/lib/device/notifications';
import { useParts } from '@/lib/device/parts';
import { atEveryChance } from '@/lib/every-chance';
import { useLanguageChoice } from '@/lib/language/choice';
import { sendLanguageChoice } from '@/lib/language/send';
import { forgetLastSeen } from '@/lib/last-seen';
import { useEmployeeSession } from '@/lib/owner';
import { useOutbox } from '@/lib/punch/outbox';
import { scheduleReminders } from '@/lib/punch/reminders';
import { sendWaitingPunches } from '@/lib/punch/send';
import { showMessage } from '@/lib/push/channel';
import { refreshAll } from '@/lib/query-client';
import { useScheduleSync } from './use-my-schedule';
import { useIsEmployed } from './use-person';
import { useKnownTimeClock } from './use-time-clock';

const RESEND_MS = 15_000;

/** What goes on behind the screens while an employee is signed in, on either side of the app. */
export function useEmployeeSync() {
  const { push } = useParts();
  const token = useEmployeeSession()?.token;
  const employed = useIsEmployed();
  const timeClock = useKnownTimeClock();
  const { queued } = useOutbox();
  const language = useLanguageChoice(({ own }) => own);
  const hasUnsentLanguage = useLanguageChoice(({ isUnsent }) => isUnsent);
  const [backFromAlarmSetting, setBackFromAlarmSetting] = useState(false);

  useScheduleSync(employed);
  useEffect(() => (token ? atEveryChance(sendWaitingPunches, RESEND_MS) : forgetLastSeen()), [token]);

  useEffect(() => {
    if (token && hasUnsentLanguage) return atEveryChance(sendLanguageChoice, RESEND_MS);
  }, [token, language, hasUnsentLanguage]);

  useEffect(() => {
    if (!token || !employed) return void notifications.clear();
    // Without the setting, reminders still come, only later.
    notifications
      .askPermission()
      .then(askOnceForExactAlarms)
      .then(setBackFromAlarmSetting, () => {});
    let refresh: ReturnType<typeof setTimeout> | undefined;
    const stopListening = push.onMessage((message) => {
      void showMessage(message);
      // Messages that come together refresh the bell and the badges once.
      clearTimeout(refresh);
      refresh = setTimeout(refreshAll, 0);
    });
    const unregister = push.register();
    return () => {
      unregister();
      stopListening();
    };
  }, [push, token, employed]);

  useEffect(() => {
    void scheduleReminders(employed ? timeClock : undefined);
  }, [token, queued, timeClock, employed, language, backFromAlarmSetting]);
}

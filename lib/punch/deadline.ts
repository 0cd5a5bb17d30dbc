import type { Reminder } from '@/lib/device/notifications.types';
import { PUNCH_LASTS_MS } from '@/shared/api/punches';
import { HOUR_MS } from '@/shared/calendar';
import { formatInstant } from '@/shared/format';
import { t, translatable } from '@/shared/translate';
import { type QueuedPunch, trueTimeOf } from './outbox';

/** Hours before the deadline. They fall when someone who keeps that shift's hours is awake. */
const REMINDED_AT = { in: [12, 1], out: [22, 6, 1] };
const NOT_SENT = translatable({ in: 'Your clock-in has not been sent', out: 'Your clock-out has not been sent' });
/** An iPhone keeps only 64 reminders. */
const MOST_REMINDED_OF = 8;

const deadlineOf = (punch: QueuedPunch) => trueTimeOf(punch) + PUNCH_LASTS_MS;

export const isUnsent = ({ refusal, holdUp }: QueuedPunch) => !refusal && holdUp !== 'checking';

export const describeDeadline = (punch: QueuedPunch, now: number) =>
  now < deadlineOf(punch)
    ? t('Open Tapat with a signal by {{when}}. A punch that arrives later needs HR to accept it.', {
        when: formatInstant(deadlineOf(punch)),
      })
    : t('Open Tapat with a signal as soon as you can. A punch that is over 24 hours old needs HR to accept it.');

export const deadlineReminders = (queued: QueuedPunch[], now: number): Reminder[] =>
  queued
    .filter(isUnsent)
    .slice(-MOST_REMINDED_OF)
    .flatMap((punch) =>
      REMINDED_AT[punch.facts.type].map((hours) => ({
        at: deadlineOf(punch) - hours * HOUR_MS,
        title: t(NOT_SENT[punch.facts.type]),
        body: describeDeadline(punch, now),
      })),
    );

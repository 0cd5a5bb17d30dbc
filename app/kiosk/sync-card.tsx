import { useEffect, useState } from 'react';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/rows';
import { useNow } from '@/hooks/use-time-clock';
import { kioskOutbox, type KioskPunch, waitingAmong } from '@/lib/kiosk/outbox';
import { useKioskOffline } from '@/lib/kiosk/pairing';
import { useClockSync } from '@/lib/punch/clock-sync';
import { trueTimeOf } from '@/lib/punch/outbox';
import { PUNCH_LASTS_MS } from '@/shared/api/punches';
import { HOUR_MS } from '@/shared/calendar';
import { formatInstant } from '@/shared/format';
import { plural, t } from '@/shared/translate';
import { SavedPunches } from './saved-punches';

const LIST_STAYS_MS = 30_000;

function describeWaiting(waiting: KioskPunch[], now: number) {
  if (!waiting[0]) return t('You can still clock in and out with your number.');
  const deadline = trueTimeOf(waiting[0]) + PUNCH_LASTS_MS;
  const count = plural(waiting.length, '{{count}} punch is saved here.', '{{count}} punches are saved here.');
  const advice =
    now < deadline
      ? t('Get the kiosk online by {{when}}.', { when: formatInstant(deadline) })
      : t('Get the kiosk online, so that HR can accept what is late.');
  return `${count} ${advice}`;
}

function ConnectionRow({ waiting, now }: { waiting: KioskPunch[]; now: number }) {
  if (useKioskOffline())
    return (
      <ListRow
        icon="cloud-offline"
        color="gold"
        title={t('The kiosk is offline')}
        detail={describeWaiting(waiting, now)}
      />
    );
  const detail =
    waiting.length > 1
      ? t('It is sending {{count}} punches.', { count: waiting.length })
      : t('Punches are checked at once.');
  return <ListRow icon="cloud-done" title={t('The kiosk is online')} detail={detail} />;
}

/** How the kiosk stands with the server, and which of its saved punches did not count. */
export function KioskSyncCard() {
  const { queued } = kioskOutbox.useQueue();
  const notCounted = queued.filter((punch) => punch.notCounted);
  const now = useNow();
  const hasLostTime = now < Date.parse(useClockSync().syncedAt) - HOUR_MS;
  const [listing, setListing] = useState(false);
  useEffect(() => {
    if (!listing) return;
    const timer = setTimeout(() => setListing(false), LIST_STAYS_MS);
    return () => clearTimeout(timer);
  }, [listing]);
  return (
    <Card>
      <ConnectionRow waiting={waitingAmong(queued)} now={now} />
      {hasLostTime && (
        <ListRow
          icon="time"
          color="rose"
          title={t('This device has lost the time')}
          detail={t('Until it is online, punches need HR. Note down when you came and left.')}
        />
      )}
      {notCounted.length > 0 && (
        <ListRow
          icon="alert-circle"
          color="rose"
          title={plural(notCounted.length, '{{count}} punch did not count', '{{count}} punches did not count')}
          detail={t('See whether one is yours.')}
          onPress={() => setListing(true)}
        />
      )}
      {listing && (
        <Dialog title={t('Punches that did not count')} onClose={() => setListing(false)}>
          <SavedPunches punches={[...notCounted].reverse()} />
        </Dialog>
      )}
    </Card>
  );
}

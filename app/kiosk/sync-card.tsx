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
import { SavedPunches } from './saved-punches';

const LIST_STAYS_MS = 30_000;

function describeWaiting(waiting: KioskPunch[], now: number) {
  if (!waiting[0]) return 'You can still clock in and out with your number.';
  const deadline = trueTimeOf(waiting[0]) + PUNCH_LASTS_MS;
  const count = waiting.length === 1 ? '1 punch is saved here.' : `${waiting.length} punches are saved here.`;
  const advice =
    now < deadline
      ? `Get the kiosk online by ${formatInstant(deadline)}.`
      : 'Get the kiosk online, so that HR can accept what is late.';
  return `${count} ${advice}`;
}

function ConnectionRow({ waiting, now }: { waiting: KioskPunch[]; now: number }) {
  if (useKioskOffline())
    return (
      <ListRow icon="cloud-offline" color="gold" title="The kiosk is offline" detail={describeWaiting(waiting, now)} />
    );
  const detail = waiting.length > 1 ? `It is sending ${waiting.length} punches.` : 'Punches are checked at once.';
  return <ListRow icon="cloud-done" title="The kiosk is online" detail={detail} />;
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
          title="This device has lost the time"
          detail="Until it is online, punches need HR. Note down when you came and left."
        />
      )}
      {notCounted.length > 0 && (
        <ListRow
          icon="alert-circle"
          color="rose"
          title={notCounted.length === 1 ? '1 punch did not count' : `${notCounted.length} punches did not count`}
          detail="See whether one is yours."
          onPress={() => setListing(true)}
        />
      )}
      {listing && (
        <Dialog title="Punches that did not count" onClose={() => setListing(false)}>
          <SavedPunches punches={[...notCounted].reverse()} />
        </Dialog>
      )}
    </Card>
  );
}

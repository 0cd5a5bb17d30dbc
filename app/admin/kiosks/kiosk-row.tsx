import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { roughServerTime } from '@/lib/server-date';
import { HAND_IN_DAYS, kioskApi, type ListedKiosk, type PairingCode } from '@/shared/api/kiosks';
import { MINUTE_MS } from '@/shared/calendar';
import { formatInstant, formatTime } from '@/shared/format';

/** A kiosk that is on and online is heard several times a minute. */
const SILENT_AFTER_MS = 5 * MINUTE_MS;
const NOTABLE_SKEW_MS = 5 * MINUTE_MS;

function StatusPill({ status, lastHeardAt }: ListedKiosk) {
  if (status === 'unpaired') return <Pill label="Not paired" />;
  if (status === 'revoked') return <Pill tone="danger" label="Revoked" />;
  const isSilent = roughServerTime() - Date.parse(lastHeardAt ?? '') > SILENT_AFTER_MS;
  return isSilent ? <Pill tone="warning" label="Offline" /> : <Pill tone="good" label="Online" />;
}

const describe = ({ carried, model, lastHeardAt, waiting, clockSkewMs }: ListedKiosk) =>
  [
    carried ? 'A foreman carries it.' : 'It stays here.',
    model && `Its device is “${model}”.`,
    lastHeardAt && `It was last heard on ${formatInstant(lastHeardAt)}.`,
    waiting === 1 && 'It then held 1 punch.',
    waiting > 1 && `It then held ${waiting} punches.`,
    Math.abs(clockSkewMs) > NOTABLE_SKEW_MS && 'Its own clock is wrong, and its punches are corrected for that.',
  ]
    .filter(Boolean)
    .join(' ');

interface Props {
  kiosk: ListedKiosk;
  /** One that was just made for it. */
  code: PairingCode | undefined;
  onCode: (code: PairingCode) => void;
}

export function KioskRow({ kiosk, code, onCode }: Props) {
  const { id, status } = kiosk;
  const renew = useAction(() => call(kioskApi.renewCode, { id }), { onDone: onCode });
  const revoke = useAction(() => call(kioskApi.revoke, { id }), {
    confirm: {
      title: 'Revoke this kiosk?',
      message: `No punch from it will count by itself. For ${HAND_IN_DAYS} days, any that it still holds go to Punch review. If you can, get it online first.`,
      action: 'Revoke',
      destructive: true,
    },
    done: 'The kiosk is revoked',
  });
  const remove = useAction(() => call(kioskApi.remove, { id }), {
    confirm: {
      title: 'Remove this kiosk?',
      message:
        status === 'revoked' ? 'It can no longer hand in punches that it still holds.' : 'Its code stops working.',
      action: 'Remove',
      destructive: true,
    },
    done: 'The kiosk is removed',
  });
  return (
    <>
      <ListRow
        icon={kiosk.carried ? 'phone-portrait' : 'tablet-landscape'}
        color={status === 'paired' ? 'green' : 'gold'}
        title={kiosk.name}
        detail={describe(kiosk)}
      />
      {code && status === 'unpaired' && (
        <Banner
          tone="good"
          message={`${kiosk.carried ? 'On the foreman’s phone, choose “Clock a crew” under More.' : 'On the device, open Tapat and choose “Set up a kiosk”.'} This code works once, until ${formatTime(code.expiresAt)}.`}
        >
          <Text selectable variant="figure">
            {code.code.replace(/\d{4}(?=\d)/g, '$& ')}
          </Text>
        </Banner>
      )}
      <Row wrap gap={8} justify="space-between">
        <StatusPill {...kiosk} />
        <Row wrap gap={8}>
          {status === 'unpaired' && (
            <Button kind="secondary" size="small" label="Make a new code" busy={renew.busy} onPress={renew.run} />
          )}
          {status === 'paired' ? (
            <Button kind="danger" size="small" label="Revoke" busy={revoke.busy} onPress={revoke.run} />
          ) : (
            <Button kind="secondary" size="small" label="Remove" busy={remove.busy} onPress={remove.run} />
          )}
        </Row>
      </Row>
    </>
  );
}

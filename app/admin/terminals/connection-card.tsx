import { useState } from 'react';
import { IfAllowed } from '@/components/access';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider, Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { terminalApi, type TerminalDetails } from '@/shared/api/terminals';
import { formatInstant, formatRange } from '@/shared/format';
import { AddressDialog, type SecretAddress } from './address-dialog';
import { StatusPill } from './status-pill';
import { HistoryDialog } from './terminal-dialogs';
import { describeClock } from './wording';

const HISTORY_STATUSES = { queued: 'To be asked', sent: 'Asked', done: 'Sent', failed: 'Not sent. Import its log' };

function Actions({ terminal: { id, name, isRevoked, isAccessControl } }: { terminal: TerminalDetails }) {
  const [address, setAddress] = useState<SecretAddress>();
  const [asking, setAsking] = useState(false);
  const renew = useAction(() => call(terminalApi.renew, { id }), {
    confirm: isRevoked
      ? undefined
      : {
          title: `Give ${name} a new address?`,
          message: 'The old one stops at once. The terminal keeps its punches until you type in the new one.',
          action: 'New address',
        },
    onDone: setAddress,
  });
  const revoke = useAction(() => call(terminalApi.revoke, { id }), {
    confirm: {
      title: `Revoke ${name}?`,
      message: 'Nothing more is taken from it. The punches that it has sent stay.',
      action: 'Revoke',
      destructive: true,
    },
    done: 'Terminal revoked',
  });
  return (
    <Row wrap gap={8}>
      {!isRevoked && !isAccessControl && (
        <Button kind="secondary" size="small" label="Ask for earlier punches" onPress={() => setAsking(true)} />
      )}
      <IfAllowed to={terminalApi.renew}>
        <Button
          kind="secondary"
          size="small"
          label={isRevoked ? 'Approve again' : 'New address'}
          busy={renew.busy}
          onPress={renew.run}
        />
      </IfAllowed>
      {!isRevoked && <Button kind="danger" size="small" label="Revoke" busy={revoke.busy} onPress={revoke.run} />}
      {asking && <HistoryDialog id={id} onClose={() => setAsking(false)} />}
      {address && <AddressDialog address={address} onClose={() => setAddress(undefined)} />}
    </Row>
  );
}

export function ConnectionCard({ terminal }: { terminal: TerminalDetails }) {
  const { serial, firmware, lastHeardAt, clock, usesSecret, isRevoked, history } = terminal;
  return (
    <Card title="Connection" action={<StatusPill terminal={terminal} />}>
      <Fact label="Last heard" value={lastHeardAt ? formatInstant(lastHeardAt) : 'Never'} />
      <Fact label="Clock" value={clock ? describeClock(clock.aheadMin) : 'Shows with its next punch'} />
      {clock && <Fact label="Clock last seen" value={formatInstant(clock.readAt)} />}
      {!isRevoked && <Fact label="Secret address" value={usesSecret ? 'In use' : 'Not in use'} />}
      <Fact label="Serial number" value={serial} />
      {firmware !== null && <Fact label="Firmware" value={firmware} />}
      {history && <Fact label={`Punches of ${formatRange(history)}`} value={HISTORY_STATUSES[history.status]} />}
      <IfAllowed to={terminalApi.revoke}>
        <Divider />
        <Actions terminal={terminal} />
      </IfAllowed>
    </Card>
  );
}

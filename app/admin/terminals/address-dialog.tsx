import { CopyButton } from '@/components/copy-button';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { serverUrl } from '@/lib/server-address';
import type { terminalApi } from '@/shared/api/terminals';
import type { Received } from '@/shared/contract/route';

export type SecretAddress = Received<typeof terminalApi.approve>;

/** About what a terminal's field takes. */
const LONGEST_ADDRESS = 60;

export function AddressDialog({ address, onClose }: { address: SecretAddress; onClose: () => void }) {
  const host = (address.publicUrl ?? serverUrl()).replace(/^https?:\/\//, '');
  const typed = host + address.secretPath;
  return (
    <Dialog
      title="Type this into the terminal"
      onClose={onClose}
      actions={
        <>
          <CopyButton size="regular" label="Copy" text={typed} />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <Text>
        In its menu, open Comm., then Cloud Server Setting. Turn on Enable Domain Name and HTTPS, and give this as the
        Server Address. Then restart it.
      </Text>
      <Text selectable figures variant="heading" color="primaryText">
        {typed}
      </Text>
      <Banner
        tone="warning"
        message="It is shown only now. Whoever has it can punch for anyone at this office, so keep it like a password, and lock the terminal’s menu."
      />
      {typed.length > LONGEST_ADDRESS && (
        <Banner message="This may be too long for a terminal. Whoever runs your server can give it a shorter name." />
      )}
      <Text variant="caption">
        If the terminal won’t take it, type only {host}. Its punches will then wait for you to accept, a day at a time.
      </Text>
    </Dialog>
  );
}

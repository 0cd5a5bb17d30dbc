import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-theme';
import { useEmployeeSession } from '@/lib/owner';
import type { FakePushChannel } from './fake-push';

/** Stands beside the dev panel's strip, and emits the fake channel's events. */
export function PushEvents({ channel }: { channel: FakePushChannel }) {
  const { fill } = useColors().tiles.gold;
  const [open, setOpen] = useState(false);
  if (!useEmployeeSession()) return null;
  const emit: FakePushChannel['emit'] = (kind) => {
    setOpen(false);
    channel.emit(kind);
  };
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={{ padding: 8, justifyContent: 'center', backgroundColor: fill }}>
        <Text variant="label">Push</Text>
      </Touchable>
      {open && (
        <Dialog title="Fake push events" onClose={() => setOpen(false)}>
          <Text color="muted">These arrive beside the server’s real messages, but are not stored under the bell.</Text>
          <Button kind="secondary" label="Emit an approval" onPress={() => emit('approval')} />
          <Button kind="secondary" label="Emit an announcement" onPress={() => emit('announcement')} />
        </Dialog>
      )}
    </>
  );
}

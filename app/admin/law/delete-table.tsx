import { useState } from 'react';
import { WritePreview } from '@/components/effect/write-preview';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import type { lawApi } from '@/shared/api/law';

interface Props {
  id: string;
  removal: typeof lawApi.remove;
}

function DeletionDialog({ id, removal, onClose }: Props & { onClose: () => void }) {
  const look = usePreviewedWrite(removal, { id });
  const remove = useAction(look.save, { done: 'Deleted', onDone: onClose });
  return (
    <Dialog
      title="Delete this table?"
      onClose={onClose}
      actions={
        <>
          <Button kind="secondary" label="Go back" onPress={onClose} />
          <Button kind="danger" label="Delete" disabled={!look.preview} busy={remove.busy} onPress={remove.run} />
        </>
      }
    >
      <Text>The one before it applies again, from this one’s first day.</Text>
      <WritePreview look={look} />
    </Dialog>
  );
}

export function DeleteTableButton(props: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button size="small" kind="danger" label="Delete" onPress={() => setIsOpen(true)} />
      {isOpen && <DeletionDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import { useState } from 'react';
import { WritePreview } from '@/components/effect/write-preview';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import { lawApi } from '@/shared/api/law';

function DeletionDialog({ id, onClose }: { id: string; onClose: () => void }) {
  const look = usePreviewedWrite(lawApi.remove, { id });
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

export function DeleteTableButton({ id }: { id: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button size="small" kind="danger" label="Delete" onPress={() => setIsOpen(true)} />
      {isOpen && <DeletionDialog id={id} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';

export function RemoveButton({ remove, onDone }: { remove: () => Promise<unknown>; onDone: () => void }) {
  const removal = useAction(remove, {
    confirm: {
      title: 'Remove this from their timeline?',
      message: 'Its days go back to what came before it. Pay that is already posted is corrected on the next payslip.',
      action: 'Remove',
      destructive: true,
    },
    done: 'Removed',
    onDone,
  });
  return <Button kind="danger" label="Remove" busy={removal.busy} onPress={removal.run} />;
}

import type { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import type { Route } from '@/shared/contract/route';

interface Props {
  route: Route<z.ZodType<unknown, { id: string; version?: number; reason: string }>>;
  id: string;
  /** The dialog keeps the one that it opened with. */
  version?: number;
  title: string;
  action: string;
  hint: string;
  done: string;
  onDecided?: () => void;
  onClose: () => void;
}

export function ReasonDialog({ route, id, version, title, action, hint, done, onDecided, onClose }: Props) {
  function onDone() {
    onDecided?.();
    onClose();
  }
  const form = useRouteForm(route, { initial: { id, version }, done, onDone });
  return (
    <FormDialog title={title} form={form} submitLabel={action} onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${hint} The reason is logged, and the employee sees it.`}
      />
    </FormDialog>
  );
}

import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import type { punchReviewApi } from '@/shared/api/punch-review';

interface Props {
  /** Any route that takes an id and a reason. */
  route: typeof punchReviewApi.accept;
  id: string;
  title: string;
  action: string;
  hint: string;
  done: string;
  onClose: () => void;
}

export function ReasonDialog({ route, id, title, action, hint, done, onClose }: Props) {
  const form = useRouteForm(route, { initial: { id }, done, onDone: onClose });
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

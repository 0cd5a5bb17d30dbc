import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import type { punchReviewApi } from '@/shared/api/punch-review';

interface Props {
  /** Any route that takes an id and a reason. */
  route: typeof punchReviewApi.accept;
  id: string;
  title: string;
  action: string;
  hint: string;
  onClose: () => void;
}

export function ReasonDialog({ route, id, title, action, hint, onClose }: Props) {
  const form = useApiForm(route.input, (values) => call(route, values).then(onClose), { id });
  return (
    <FormDialog title={title} form={form} submitLabel={action} onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${hint} The reason is logged, and the employee sees it.`}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

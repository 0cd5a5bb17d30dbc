import type { FieldValues } from 'react-hook-form';
import { Banner } from '@/components/ui/banner';
import type { ApiForm } from '@/hooks/use-api-form';
import { ApiError } from '@/shared/contract/api-error';

/** Says why a form was not saved. Unless `brief`, it also points to fields at fault, which may be scrolled away. */
export function FormFailure<Values extends FieldValues>({ form, brief }: { form: ApiForm<Values>; brief?: boolean }) {
  const { failure, formState } = form;
  const refused = Object.keys((failure instanceof ApiError && failure.fields) || {});
  const shownOnFields = refused.length > 0 && refused.every((path) => (path.split('.')[0] ?? '') in form.getValues());
  if (failure && !shownOnFields) return <Banner tone="danger" message={failure.message} />;
  return (
    !brief &&
    Object.keys(formState.errors).length > 0 && (
      <Banner tone="danger" message="Not saved yet. Correct the fields marked in red." />
    )
  );
}

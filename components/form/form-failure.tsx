import type { FieldValues } from 'react-hook-form';
import { Banner } from '@/components/ui/banner';
import type { ApiForm } from '@/hooks/use-api-form';
import { useShownFields } from '@/hooks/use-shown-fields';
import { ApiError } from '@/shared/contract/api-error';
import { say, t } from '@/shared/translate';

interface Fault {
  path: string[];
  message: string;
  /** The check that failed. The server's refusals have none. */
  type?: string;
}

function faultsIn(errors: object, path: string[] = []): Fault[] {
  const { message, type } = errors as Partial<Fault>;
  if (typeof message === 'string') return [{ path, message: say(message), type }];
  return Object.entries(errors).flatMap(([name, inner]) =>
    name !== 'ref' && inner instanceof Object ? faultsIn(inner, [...path, name]) : [],
  );
}

/** A rule's message explains itself, but "This is required." needs its field's name. */
function describe({ path, message, type }: Fault) {
  const name = path.findLast((part) => Number.isNaN(Number(part)));
  if (!name || !type || type === 'custom') return message;
  const field = name.replace(/Ids?$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return t('Check the {{field}}: {{message}}', { field, message });
}

/**
 * Says why a form was not saved, with each error that no field on screen shows. Unless `brief`, it also points to
 * fields at fault, which may be scrolled away.
 */
export function FormFailure<Values extends FieldValues>({ form, brief }: { form: ApiForm<Values>; brief?: boolean }) {
  const { failure, formState, control } = form;
  const shown = useShownFields(control);
  const blamesFields = failure instanceof ApiError && Object.keys(failure.fields ?? {}).some(Boolean);
  if (failure && !blamesFields) return <Banner tone="danger" message={failure.message} />;

  const faults = faultsIn(formState.errors);
  const unmarked = faults.filter(({ path }) => !shown[path.join('.')]);
  const sentences = [...new Set(unmarked.map(describe))];
  if (!brief && faults.length > unmarked.length)
    sentences.unshift(t('Not saved yet. Correct the fields marked in red.'));
  return sentences.length > 0 && <Banner tone="danger" message={sentences.join(' ')} />;
}

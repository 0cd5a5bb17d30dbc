import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '@/hooks/use-api-form';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { confirmDiscard } from '@/lib/confirm';

/** Makes a dialog ask before it closes on typed text. */
export function useCarefulClose<Values extends FieldValues>(form: ApiForm<Values>, onClose: () => void) {
  const unsaved = form.formState.isDirty;
  useUnloadWarning(unsaved);
  return async () => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
}

import { useIsMutating } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '@/hooks/use-api-form';
import { isBrowser } from '@/lib/device/identity';

/** Marks an upload whose result a field is waiting for. */
export const FIELD_UPLOAD = { mutationKey: ['field upload'] };

/** A form can't be sent twice at once, nor without a photo that is still on its way. */
export function useIsBusy<Values extends FieldValues>(form: ApiForm<Values>) {
  return useIsMutating(FIELD_UPLOAD) > 0 || form.busy;
}

/** True inside a form that its user may only read. */
export const ReadOnlyContext = createContext(false);

export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** Enter submits a form in a browser. On a phone the same key only puts the keyboard away. */
export function useSubmitOnEnter() {
  const submit = use(SubmitContext);
  return isBrowser ? submit : undefined;
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Declined } from '@/lib/confirm';
import { refreshAll, refreshIfBehind } from '@/lib/query-client';
import { ApiError } from '@/shared/contract/api-error';
import { shownFieldsOf, withoutHidden } from './use-shown-fields';

/** An empty field is null, except one that the contract lets be left out and refuses as null. */
function startingValueOf(field: z.ZodType) {
  const leftOut = field.safeParse(undefined);
  if (leftOut.success && !field.safeParse(null).success) return leftOut.data;
  return leftOut.data ?? null;
}

/** The values that the contract would fill in, so that the form shows them. */
function declaredDefaults(schema: z.ZodType) {
  const fields = Object.entries<z.ZodType>(schema instanceof z.ZodObject ? schema.shape : {});
  return Object.fromEntries(fields.map(([name, field]) => [name, startingValueOf(field)]));
}

/** A form that is checked by the contract's own schema, and shows the server's refusals under their fields. */
export function useApiForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  send: (values: Values) => Promise<unknown>,
  initial?: Partial<Values>,
) {
  const [failure, setFailure] = useState<Error>();
  const [defaultValues] = useState(() => ({ ...declaredDefaults(schema), ...initial }) as DefaultValues<Values>);
  const check = zodResolver(schema, undefined, { raw: true });
  const form: UseFormReturn<Values, unknown, Values> = useForm<Values, unknown, Values>({
    resolver(values, context, options) {
      const shown = shownFieldsOf(form.control).getState();
      return check(withoutHidden(values, shown, declaredDefaults(schema)), context, options);
    },
    defaultValues,
  });

  const checkAndSend = form.handleSubmit(async (values) => {
    try {
      await send(values);
      form.reset(values);
      void refreshAll();
    } catch (error) {
      if (error instanceof Declined) return;
      const fields = (error instanceof ApiError && error.fields) || {};
      for (const [name, message] of Object.entries(fields))
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      setFailure(error as Error);
      refreshIfBehind(error);
    }
  });

  // A busy button is disabled, but the keyboard's Go key is not.
  const sending = useRef<Promise<unknown>>(undefined);
  function submit() {
    setFailure(undefined);
    return (sending.current ??= checkAndSend().finally(() => (sending.current = undefined)));
  }

  return { ...form, submit, failure, clearFailure: () => setFailure(undefined), busy: form.formState.isSubmitting };
}

export type ApiForm<Values extends FieldValues> = ReturnType<typeof useApiForm<Values>>;

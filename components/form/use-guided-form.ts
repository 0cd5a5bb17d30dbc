import { useEffect, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { z } from 'zod';
import { useApiForm } from '@/hooks/use-api-form';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import { useShownValues } from '@/hooks/use-shown-fields';
import { showDone } from '@/lib/notices';
import { ApiError } from '@/shared/contract/api-error';
import type { Received, Route } from '@/shared/contract/route';

interface Options<Values, Reply> {
  initial: Partial<NoInfer<Values>>;
  /** Shown as a notice on success. */
  done?: string;
  onDone: (reply: Reply) => void;
}

/** The state of a `GuidedForm`, whose values are one route's whole input. What is saved is what was reviewed. */
export function useGuidedForm<Values extends FieldValues, Output extends z.ZodType = z.ZodType>(
  route: Route<z.ZodType<unknown, Values>, Output>,
  { initial, done, onDone }: Options<Values, Received<typeof route>>,
) {
  const [reviewed, setReviewed] = useState<Values>();
  const look = usePreviewedWrite(route, reviewed!, { enabled: reviewed !== undefined });
  async function save() {
    const reply = await look.save();
    if (done) showDone(done);
    onDone(reply);
  }
  const form = useApiForm(route.input, save, initial);
  const { setError, clearErrors, subscribe } = form;
  const values = useShownValues(form.control) as Values;

  const refusal = look.query.error;
  useEffect(() => {
    const fields = (refusal instanceof ApiError && refusal.fields) || {};
    for (const [name, message] of Object.entries(fields)) setError(name as Path<Values>, { message });
  }, [refusal, setError]);
  // Until its first submit, the form would keep an error under a field that has since been corrected.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && clearErrors(name as Path<Values>),
      }),
    [subscribe, clearErrors],
  );

  return { form, values, look, setReviewing: (reviewing: boolean) => setReviewed(reviewing ? values : undefined) };
}

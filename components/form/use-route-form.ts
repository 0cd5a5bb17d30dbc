import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import type { Received, Route } from '@/shared/contract/route';

interface Options<Values, Reply> {
  initial?: Partial<NoInfer<Values>>;
  /** Shown as a notice on success. */
  done?: string;
  onDone: (reply: Reply) => void;
}

/** A form whose values are one route's whole input. */
export function useRouteForm<Values extends FieldValues, Output extends z.ZodType>(
  route: Route<z.ZodType<unknown, Values>, Output>,
  { initial, done, onDone }: Options<Values, Received<typeof route>>,
) {
  async function send(values: Values) {
    const reply = await call(route, values);
    if (done) showDone(done);
    onDone(reply);
  }
  return useApiForm(route.input, send, initial);
}

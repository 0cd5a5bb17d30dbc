import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import type { Route } from '@/shared/contract/route';

interface Options<Values> {
  initial?: Partial<NoInfer<Values>>;
  /** Shown as a notice on success. */
  done: string;
  onDone: () => void;
}

/** A form whose values are one route's whole input. */
export function useRouteForm<Values extends FieldValues>(
  route: Route<z.ZodType<unknown, Values>>,
  { initial, done, onDone }: Options<Values>,
) {
  async function send(values: Values) {
    await call(route, values);
    showDone(done);
    onDone();
  }
  return useApiForm(route.input, send, initial);
}

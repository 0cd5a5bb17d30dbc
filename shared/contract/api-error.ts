import type { z } from 'zod';
import type { ErrorBody } from './route';

/** A refusal: thrown by the server's features, and thrown again by the client. Status 0 means that no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: Pick<ErrorBody, 'fields' | 'details'> = {},
  ) {
    super(message);
  }

  get fields() {
    return this.extra.fields;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.extra };
  }
}

export const hasCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const invalid = (fields: Record<string, string>) =>
  new ApiError(
    422,
    'invalid',
    Object.keys(fields).length === 1 ? Object.values(fields).join() : 'Some fields need correcting.',
    { fields },
  );
/** For a write that is well formed, and could never take effect. */
export const noEffect = (field: string, message: string) =>
  new ApiError(422, 'no_effect', message, { fields: { [field]: message } });
export const notFound = (noun: string) =>
  new ApiError(404, 'not_found', `This ${noun} was not found. It may have been deleted.`);
export const forbidden = (message: string) => new ApiError(403, 'forbidden', message);
export const notInRole = () => forbidden('Your role doesn’t allow this. An owner can change it.');
export const conflict = (code: string, message: string, details?: unknown) =>
  new ApiError(409, code, message, { details });

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const fields: Record<string, string> = {};
  for (const issue of parsed.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw invalid(fields);
}

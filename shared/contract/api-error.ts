import type { z } from 'zod';
import { say, t, translatable, type Words } from '@/shared/translate';
import type { ErrorBody } from './route';

/**
 * A refusal: thrown by the server's features, and thrown again by the client. Status 0 means that no answer came.
 * Its `body` is worded when it is read, which the server does in the caller's language.
 */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly words: Words,
    readonly extra: Pick<ErrorBody, 'details'> & { fields?: Record<string, Words> } = {},
  ) {
    super(say(words));
  }

  get fields() {
    const { fields } = this.extra;
    return fields && Object.fromEntries(Object.entries(fields).map(([name, words]) => [name, say(words)]));
  }

  get body(): ErrorBody {
    const { code, fields } = this;
    const { details } = this.extra;
    return { code, message: say(this.words), ...(fields && { fields }), ...(details !== undefined && { details }) };
  }
}

export const hasCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

export function invalid(fields: Record<string, Words>) {
  const faults = Object.values(fields);
  const message = faults.length === 1 ? faults[0]! : translatable('Some fields need correcting.');
  return new ApiError(422, 'invalid', message, { fields });
}
/** For a write that is well formed, and could never take effect. */
export const noEffect = (field: string, message: Words) =>
  new ApiError(422, 'no_effect', message, { fields: { [field]: message } });
export const notFound = (noun: string) =>
  new ApiError(404, 'not_found', () =>
    t('This {{noun}} was not found. It may have been deleted.', { noun: say(noun) }),
  );
export const forbidden = (message: Words) => new ApiError(403, 'forbidden', message);
export const notInRole = () => forbidden(translatable('Your role doesn’t allow this. An owner can change it.'));
export const conflict = (code: string, message: Words, details?: unknown) =>
  new ApiError(409, code, message, { details });

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const fields: Record<string, string> = {};
  for (const issue of parsed.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw invalid(fields);
}

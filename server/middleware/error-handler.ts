import type { ErrorRequestHandler, RequestHandler } from 'express';
import { isDatabaseDown, isLockConflict, isMissingReference, isStillReferenced } from '@/server/db/errors';
import { loggable, type Logger } from '@/server/services/logger';
import { ApiError, conflict, notFound } from '@/shared/contract/api-error';
import { inLanguage, t, translatable } from '@/shared/translate';
import { languageOf } from './request-language';
import { routeOf } from './request-log';

function toRefusal(error: unknown, requestId: string): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError(400, 'malformed', translatable('The address is not valid.'));
  if (isStillReferenced(error)) return conflict('in_use', translatable('Other records still use this one.'));
  if (isMissingReference(error)) return notFound(translatable('record'));
  if (isDatabaseDown(error))
    return new ApiError(
      503,
      'database_unavailable',
      translatable('The database can’t be reached. Try again in a moment.'),
    );
  if (isLockConflict(error))
    return new ApiError(503, 'busy', translatable('Other work is using these records. Try again in a moment.'));
  // The file server's own refusals, such as of a range that a file doesn't have.
  const { status } = Object(error) as { status?: number };
  if (status && status >= 400 && status < 500)
    return new ApiError(status, 'malformed', translatable('This file can’t be sent as asked.'));
  return new ApiError(500, 'server_fault', () =>
    t('Something went wrong on the server. Try again. Reference: {{requestId}}', { requestId }),
  );
}

export const unknownRoute: RequestHandler = () => {
  throw new ApiError(404, 'unknown_route', 'There is no such route.');
};

export const errorHandler =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const { requestId } = response.locals;
    const refusal = toRefusal(error, requestId);
    const isOurs = refusal.status >= 500;
    if (isOurs) log.error('A request failed', { requestId, ...routeOf(request), ...loggable(error) });
    const body = inLanguage(languageOf(request), () => refusal.body);
    // A download that breaks off must not look whole.
    if (response.headersSent) response.destroy();
    else response.status(refusal.status).json({ ...body, ...(isOurs && { requestId }) });
  };

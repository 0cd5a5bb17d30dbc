import type { ErrorRequestHandler, RequestHandler } from 'express';
import { isDatabaseDown, isMissingReference, isStillReferenced } from '@/server/db/errors';
import { loggable, type Logger } from '@/server/services/logger';
import { ApiError, conflict, notFound } from '@/shared/contract/api-error';

function toRefusal(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError(400, 'malformed', 'The address is not valid.');
  if (isStillReferenced(error)) return conflict('in_use', 'Other records still use this one.');
  if (isMissingReference(error)) return notFound('record');
  if (isDatabaseDown(error))
    return new ApiError(503, 'database_unavailable', 'The database can’t be reached. Try again in a moment.');
  return new ApiError(500, 'server_fault', 'Something went wrong on the server. Try again.');
}

export const unknownRoute: RequestHandler = () => {
  throw new ApiError(404, 'unknown_route', 'There is no such route.');
};

export const errorHandler =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const refusal = toRefusal(error);
    if (refusal.status >= 500)
      log.error('A request failed', { method: request.method, route: request.route?.path, ...loggable(error) });
    // A download that breaks off must not look whole.
    if (response.headersSent) response.destroy();
    else response.status(refusal.status).json(refusal.body);
  };

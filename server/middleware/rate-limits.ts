import { eq, sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import { keyedHash } from '@/server/db/data-key';
import { rateCounts } from '@/server/db/schema/operations';
import type { Context } from '@/server/services/context';
import { authApi } from '@/shared/api/auth';
import { MINUTE_MS } from '@/shared/calendar';
import { ApiError } from '@/shared/contract/api-error';
import { type Route, takesBody } from '@/shared/contract/route';

const WINDOW_MIN = 10;
const WINDOW_MS = WINDOW_MIN * MINUTE_MS;

/** A whole office shares one address, and a sign-in asks for one code and uses it twice. */
export const RATE_LIMITS = {
  codeRequests: { limit: 2000, tooMany: 'Too many codes were asked for from this network.' },
  codeTries: { limit: 5000, tooMany: 'Too many codes were tried from this network.' },
  uploads: { limit: 300, tooMany: 'You have sent too many photos.' },
};

/** Counts in MySQL, so that every server sees one count and a restart forgets none. */
function mysqlStore({ db, clock }: Context, prefix: string): Store {
  const windowEnd = () => (Math.floor(+clock.now() / WINDOW_MS) + 1) * WINDOW_MS;
  const counterOf = (key: string) => keyedHash(`${prefix} ${key} ${windowEnd()}`);
  return {
    prefix,
    async increment(key) {
      // `last_insert_id` hands the new count back from the same statement.
      const [{ insertId }] = await db
        .insert(rateCounts)
        .values({ counter: counterOf(key), hits: 1, expiresAt: new Date(windowEnd()) })
        .onDuplicateKeyUpdate({ set: { hits: sql`last_insert_id(${rateCounts.hits} + 1)` } });
      return { totalHits: insertId || 1, resetTime: new Date(Date.now() + windowEnd() - +clock.now()) };
    },
    decrement: async (key) =>
      void (await db
        .update(rateCounts)
        .set({ hits: sql`${rateCounts.hits} - 1` })
        .where(eq(rateCounts.counter, counterOf(key)))),
    resetKey: async (key) => void (await db.delete(rateCounts).where(eq(rateCounts.counter, counterOf(key)))),
  };
}

/** Gives a route's limits: by network where nobody is signed in, and otherwise by employee. Codes have their own, by address. */
export function rateLimits(context: Context): (route: Route) => RequestHandler[] {
  function limiter(name: keyof typeof RATE_LIMITS) {
    const { limit, tooMany } = RATE_LIMITS[name];
    return rateLimit({
      limit,
      windowMs: WINDOW_MS,
      store: mysqlStore(context, name),
      standardHeaders: true,
      legacyHeaders: false,
      keyGenerator: ({ ip = '' }, { locals }) => locals.actor?.employeeId ?? ipKeyGenerator(ip),
      handler: (_request, _response, next) =>
        next(new ApiError(429, 'too_many', `${tooMany} Try again in ${WINDOW_MIN} minutes.`)),
    });
  }
  const [codeRequests, codeTries, uploads] = [limiter('codeRequests'), limiter('codeTries'), limiter('uploads')];

  return (route) => {
    if (route.scope === 'public' && takesBody(route)) return [route === authApi.requestCode ? codeRequests : codeTries];
    if (!route.uploadLimitMb) return [];
    // HR enrols a whole company's photos at a sitting.
    return [
      (request, response, next) =>
        response.locals.actor?.scope === 'admin' ? next() : uploads(request, response, next),
    ];
  };
}

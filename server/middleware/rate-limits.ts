import { eq, sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, MemoryStore, rateLimit, type Store } from 'express-rate-limit';
import { keyedHash } from '@/server/db/data-key';
import { rateCounts } from '@/server/db/schema/operations';
import type { Actor } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { authApi } from '@/shared/api/auth';
import { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { mediaApi } from '@/shared/api/media';
import { MINUTE_MS } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { ApiError } from '@/shared/contract/api-error';
import { download, type Route, takesBody } from '@/shared/contract/route';
import { t, translatable } from '@/shared/translate';

const WINDOW_MIN = 10;
const WINDOW_MS = WINDOW_MIN * MINUTE_MS;

export const RATE_LIMITS = {
  // A whole office shares one address, and a sign-in asks for one code and uses it twice.
  codeRequests: { limit: 2000, tooMany: translatable('Too many codes were asked for from this network.') },
  codeTries: { limit: 5000, tooMany: translatable('Too many codes were tried from this network.') },
  pairingTries: { limit: 50, tooMany: translatable('Too many pairing codes were tried from this network.') },
  // A punch takes up to three calls, and a kiosk that has been offline sends its whole queue at once.
  kioskCalls: { limit: 3000, tooMany: translatable('This kiosk has sent too much.') },
  uploads: { limit: 300, tooMany: translatable('You have sent too many photos.') },
  // More than two years of weekly payslips.
  downloads: { limit: 120, tooMany: translatable('You have downloaded too many files.') },
  changes: { limit: 600, tooMany: translatable('You have made too many changes.') },
  reads: { limit: 6000, tooMany: translatable('You have asked the server for too much.') },
};
type LimitName = keyof typeof RATE_LIMITS;

function limitOn(route: Route, actor: Actor | undefined): LimitName | undefined {
  if (route === authApi.requestCode) return 'codeRequests';
  if (route === kioskDeviceApi.pair) return 'pairingTries';
  if (route.scope === 'kiosk') return 'kioskCalls';
  if (!actor) return takesBody(route) ? 'codeTries' : undefined;
  // HR enrols a whole company's photos at a sitting.
  if (actor.scope === 'admin') return undefined;
  if (route.uploadLimitMb) return 'uploads';
  if (route.output === download && route !== mediaApi.read) return 'downloads';
  return route.method === 'GET' ? 'reads' : 'changes';
}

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

/** Gives a route's limit: by network where nobody is signed in, and otherwise by employee or kiosk. */
export function rateLimits(context: Context): (route: Route) => RequestHandler {
  const limiterFor = (name: LimitName) =>
    rateLimit({
      limit: RATE_LIMITS[name].limit,
      windowMs: WINDOW_MS,
      // Storing a count would cost more than most reads, so those are counted in memory.
      store: name === 'reads' ? new MemoryStore() : mysqlStore(context, name),
      standardHeaders: true,
      legacyHeaders: false,
      keyGenerator: ({ ip = '' }, { locals }) => locals.actor?.employeeId ?? locals.kiosk?.id ?? ipKeyGenerator(ip),
      handler: (_request, _response, next) =>
        next(
          new ApiError(
            429,
            'too_many',
            () => `${t(RATE_LIMITS[name].tooMany)} ${t('Try again in {{minutes}} minutes.', { minutes: WINDOW_MIN })}`,
          ),
        ),
    });
  const limiters = new Map(codesOf(RATE_LIMITS).map((name) => [name, limiterFor(name)]));

  return (route) => (request, response, next) => {
    const name = limitOn(route, response.locals.actor);
    return name ? limiters.get(name)!(request, response, next) : next();
  };
}

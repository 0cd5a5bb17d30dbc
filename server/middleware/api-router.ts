import { pipeline } from 'node:stream/promises';
import { type Request, type RequestHandler, type Response, Router } from 'express';
import { authenticateKey, isApiKey } from '@/server/http/api-keys';
import type { Actor, Handler, RequestContext } from '@/server/http/handler';
import { admitKiosk, isKioskToken } from '@/server/http/kiosk-tokens';
import type { Measurer } from '@/server/http/preview';
import { runHandler, type Wishes } from '@/server/http/write-path';
import { announcedOnly } from '@/server/services/announced-only';
import type { Caller, Context } from '@/server/services/context';
import { REQUEST_TYPES_HEADER, requestTypesNamedIn } from '@/shared/api/requests';
import { isClearedFor, unconfirmedApprover, unconfirmedSignIn } from '@/shared/clearance';
import { ApiError, forbidden, notInRole, parseOrRefuse } from '@/shared/contract/api-error';
import { KEY_HEADER, REPLAYED_HEADER } from '@/shared/contract/idempotency';
import { BOOKMARK_HEADER, CONFIRM_HEADER, PREVIEW_HEADER } from '@/shared/contract/preview';
import {
  type Download,
  download,
  isClosedToKeys,
  isWrite,
  mayCall,
  permissionOf,
  type Route,
  takesBody,
} from '@/shared/contract/route';
import { inLanguage, translatable } from '@/shared/translate';
import { rateLimits } from './rate-limits';
import { readBody } from './read-body';
import { languageOf } from './request-language';

type Authenticate = (context: Context, token: string) => Promise<Actor | undefined>;

const WRONG_SCOPE = translatable({
  admin: 'Only the admin area can do this.',
  mobile: 'Open your own time clock to do this.',
  kiosk: 'Only a paired kiosk can do this.',
});

async function admitActor(context: Context, route: Route, token: string | undefined, authenticate: Authenticate) {
  const actor = token && (await (isApiKey(token) ? authenticateKey : authenticate)(context, token));
  if (!actor && token && isApiKey(token))
    throw new ApiError(
      401,
      'signed_out',
      translatable('This API key is unknown or revoked, or its maker is no longer an owner.'),
    );
  if (!actor) throw new ApiError(401, 'signed_out', translatable('Your session has ended. Sign in again.'));
  if (route.scope !== 'public' && route.scope !== 'signed_in' && route.scope !== actor.scope)
    throw forbidden(WRONG_SCOPE[route.scope]);
  if (actor.apiKeyId && isClosedToKeys(route))
    throw forbidden(translatable('An API key can’t do this. It needs a person.'));
  if (actor.mustSetUpAuthenticator && !route.openWithoutAuthenticator)
    throw new ApiError(
      403,
      'authenticator_required',
      translatable('Set up an authenticator app first. An owner requires one.'),
    );
  if (route.confirmedOnly && !isClearedFor('pay', actor.assist)) throw unconfirmedSignIn();
  if (route.asApprover && !isClearedFor('approvals', actor.assist)) throw unconfirmedApprover(actor.assist!);
  if (actor.hasLeft && !route.openToLeavers)
    throw forbidden(translatable('After leaving, you can read only your payslips and tax forms.'));
  if (route.scope === 'admin' && !mayCall(actor.access, route)) throw notInRole();
  return actor;
}

type Admitted = Pick<Response['locals'], 'actor' | 'kiosk'>;

async function admit(context: Context, route: Route, request: Request, authenticate: Authenticate): Promise<Admitted> {
  if (route.scope === 'public') return {};
  const token = /^Bearer (\w{64,80})$/.exec(request.headers.authorization ?? '')?.[1];
  if (token && isKioskToken(token)) return { kiosk: await admitKiosk(context, route, token) };
  const actor = await admitActor(context, route, token, authenticate);
  return { actor: { ...actor, knownRequestTypes: requestTypesNamedIn(request.get(REQUEST_TYPES_HEADER)) } };
}

const callerOf = (route: Route, { actor, kiosk }: Admitted): Caller => ({
  id: actor?.apiKeyId ?? actor?.employeeId ?? kiosk?.id ?? null,
  apiKeyId: actor?.apiKeyId,
  access: actor?.access ?? {},
  needs: permissionOf(route),
});

/** A blank parameter, as in `/dtr?period=`, counts as left out. */
const filledIn = (query: object) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

const wishesOf = (request: Request): Wishes => ({
  key: request.get(KEY_HEADER),
  // Whoever misspells the value did not mean to save.
  preview: (request.get(PREVIEW_HEADER) ?? 'false') !== 'false',
  confirm: request.get(CONFIRM_HEADER),
  bookmark: request.get(BOOKMARK_HEADER),
});

async function sendDownload(response: Response, { type, fileName, body }: Download) {
  if (fileName) response.attachment(fileName);
  response.type(type);
  if (body instanceof Uint8Array) response.end(body);
  else
    await pipeline(body, response).catch((fault: NodeJS.ErrnoException) => {
      // A caller who cancels is no fault of the server's.
      if (fault.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw fault;
    });
}

export function apiRouter(
  context: Context,
  handlers: Handler[],
  authenticate: Authenticate,
  measurer: Measurer,
): Router {
  const router = Router();
  const limitOf = rateLimits(context);
  // A fixed path such as /a/new must be tried before /a/:id.
  const parameterCount = ({ route }: Handler) => route.path.split(':').length;
  for (const handler of handlers.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { route } = handler;
    const guard: RequestHandler = async (request, response, next) => {
      response.set({ 'Cache-Control': 'no-store', Date: context.clock.now().toUTCString() });
      Object.assign(response.locals, await admit(context, route, request, authenticate));
      next();
    };
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    router[method](route.path, guard, limitOf(route), async (request, response) => {
      const { actor, kiosk, log } = response.locals;
      const { fields, file } = takesBody(route)
        ? await readBody(route, request, response)
        : { fields: filledIn(request.query), file: undefined };
      const language = languageOf(request);
      const input = inLanguage(language, () => parseOrRefuse(route.input, { ...fields, ...request.params }));
      const caller = callerOf(route, response.locals);
      const shown = route.scope === 'mobile' && !isWrite(route) ? announcedOnly(context) : context;
      const scoped = { ...shown, log, input, language, actor, kiosk, caller, file, audit: () => {} } as RequestContext;
      const wishes = isWrite(route) ? wishesOf(request) : {};
      const { body, replayed } = await runHandler(handler, scoped, wishes, measurer);
      if (replayed) response.set(REPLAYED_HEADER, 'true');
      if (route.output === download && !wishes.preview) await sendDownload(response, body as Download);
      else response.json(body);
    });
  }
  return router;
}

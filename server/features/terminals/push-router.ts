import { isUtf8 } from 'node:buffer';
import { raw, type Request, type RequestHandler, Router } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Context } from '@/server/services/context';
import { MB, tooLarge } from '@/server/services/too-large';
import { serialNumber } from '@/shared/api/terminals';
import { MINUTE_MS } from '@/shared/calendar';
import { findCaller, notApproved, noteRefusedCaller, takeCall } from './contact';
import { PAGES } from './pages';
import { SECRET_FOLDER } from './secrets';

/** Room for all the taps that a large terminal holds. */
const UPLOAD_LIMITS = { mb: 10, lines: 250_000 };
/** From one network in ten minutes. */
const MOST_CALLS = { ofTerminal: 6000, ofStrangers: 300 };

function parameterOf({ query }: Request, name: string) {
  const value = query[name];
  return typeof value === 'string' ? value : '';
}

const serialOf = (request: Request) => serialNumber.safeParse(parameterOf(request, 'SN')).data;
const secretOf = ({ params }: Request) => params.secret as string | undefined;

function linesIn(body: Buffer = Buffer.alloc(0)) {
  const lines = body.toString(isUtf8(body) ? 'utf8' : 'latin1').split(/[\r\n\0]+/, UPLOAD_LIMITS.lines + 1);
  if (lines.length > UPLOAD_LIMITS.lines) throw tooLarge('This upload has too many lines.');
  return lines.filter((line) => line.trim());
}

/** Answers ZKTeco terminals. Any answer but 200 makes one send the same again, so a refusal or a fault loses nothing. */
export function pushRouter(context: Context): Router {
  const identify: RequestHandler = async (request, response, next) => {
    const serial = serialOf(request);
    response.locals.terminalId = serial && (await findCaller(context, serial, secretOf(request)));
    next();
  };
  const limit = rateLimit({
    windowMs: 10 * MINUTE_MS,
    limit: (_request, { locals }) => (locals.terminalId ? MOST_CALLS.ofTerminal : MOST_CALLS.ofStrangers),
    keyGenerator: ({ ip = '' }, { locals }) => `${locals.terminalId} ${ipKeyGenerator(ip)}`,
    legacyHeaders: false,
  });
  const refuseStrangers: RequestHandler = async (request, response, next) => {
    if (response.locals.terminalId) return next();
    const serial = serialOf(request);
    if (serial) await noteRefusedCaller(context, serial);
    throw notApproved();
  };
  // Some terminals send no Content-Type, and a parser that goes by it would skip their taps.
  const readBody = raw({ type: () => true, limit: UPLOAD_LIMITS.mb * MB });

  const router = Router();
  for (const [name, page] of Object.entries(PAGES)) {
    // The address may have been typed with a closing slash.
    const path = `{${SECRET_FOLDER}/:secret}{/}/iclock/${name}{.aspx}`;
    router.all(path, identify, limit, refuseStrangers, readBody, async (request, response) => {
      const { terminalId, log } = response.locals;
      const sent = {
        isUpload: request.method === 'POST',
        parameter: (parameter: string) => parameterOf(request, parameter),
        lines: linesIn(request.body),
      };
      const call = { terminalId, secret: secretOf(request), isPoll: name === 'getrequest' };
      const answer = await takeCall({ ...context, log }, call, (inside, terminal) => page(inside, terminal, sent));
      response
        // A terminal sets its clock by this date.
        .set({ Date: context.clock.now().toUTCString(), 'Cache-Control': 'no-store' })
        .type('text/plain')
        .send(answer.join('\n'));
    });
  }
  return router;
}

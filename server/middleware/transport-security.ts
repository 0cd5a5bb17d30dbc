import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import { isLoopback } from '@/server/config/addresses';
import type { Settings } from '@/server/config/settings';
import { healthApi } from '@/shared/api/health';
import { ApiError } from '@/shared/contract/api-error';

/** Load balancers ask these without TLS, and they tell nothing. */
const PROBES = Object.values(healthApi).map(({ path }) => path);
const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-proto', 'x-real-ip'];

const beganOnThisMachine = ({ socket, headers }: Request) =>
  isLoopback(socket.remoteAddress ?? '') && !PROXY_HEADERS.some((name) => name in headers);

/** It refuses and doesn't redirect, since a client that was redirected would go on sending its token in the clear. */
export const requireHttps: RequestHandler = (request, _response, next) => {
  if (request.secure || beganOnThisMachine(request) || PROBES.includes(request.path)) return next();
  throw new ApiError(
    403,
    'https_required',
    'Tapat answers only over HTTPS. A proxy in front of it must be named in TRUSTED_PROXIES and send X-Forwarded-Proto.',
  );
};

export function securityHeaders({ MAP_TILE_URL }: Settings): RequestHandler {
  const [self, none] = ["'self'", "'none'"];
  const ownFiles = [self, 'blob:', 'data:'];
  const tileHosts = MAP_TILE_URL?.replace('{s}', '*').match(/^https:\/\/[^/]+/) ?? [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        scriptSrc: [self],
        // react-native-web writes its style sheet as the page runs.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [...ownFiles, ...tileHosts],
        connectSrc: ownFiles,
        objectSrc: [none],
        baseUri: [none],
        formAction: [none],
        frameAncestors: [none],
      },
    },
    // Tile servers refuse requests that name no site.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
}

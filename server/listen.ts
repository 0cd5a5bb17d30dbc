import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Settings } from './config/settings';

/** Longer than proxies keep an idle connection, so that they never reuse one that is closing. */
const KEEP_ALIVE_MS = 65_000;

/** Serves HTTPS where there is a certificate, and otherwise HTTP. */
export async function listen(app: http.RequestListener, { HOST, PORT, TLS_CERT, TLS_KEY }: Settings) {
  const readCertificate =
    TLS_CERT && TLS_KEY ? () => ({ cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) }) : undefined;
  const secure = readCertificate && https.createServer(readCertificate(), app);
  const listener = secure ?? http.createServer(app);
  listener.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(listener.listen(PORT, HOST), 'listening');

  return {
    url: `${secure ? 'https' : 'http'}://${HOST}:${(listener.address() as AddressInfo).port}`,
    reloadCertificate: () => readCertificate && secure?.setSecureContext(readCertificate()),
    /** Takes no more requests, and waits for those that have begun. */
    async close() {
      listener.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const sweep = setInterval(() => listener.closeIdleConnections(), 50);
      await once(listener.close(), 'close');
      clearInterval(sweep);
    },
  };
}

import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { createSecureContext } from 'node:tls';
import type { Settings } from './config/settings';

/** Longer than proxies keep an idle connection, so that they never reuse one that is closing. */
const KEEP_ALIVE_MS = 65_000;

function readCertificate(certFile: string, keyFile: string) {
  try {
    const pems = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(pems);
    return pems;
  } catch (fault) {
    const { code, message } = fault as NodeJS.ErrnoException;
    throw Object.assign(
      new Error(`TLS_CERT and TLS_KEY must be a matching pair of PEM files that this user can read.\n${message}`),
      { code },
    );
  }
}

/** Serves HTTPS where there is a certificate, and otherwise HTTP. */
export async function listen(app: http.RequestListener, { HOST, PORT, TLS_CERT, TLS_KEY }: Settings) {
  const certificate = TLS_CERT && TLS_KEY ? () => readCertificate(TLS_CERT, TLS_KEY) : undefined;
  const secure = certificate && https.createServer(certificate(), app);
  const listener = secure ?? http.createServer(app);
  listener.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(listener.listen(PORT, HOST), 'listening');

  return {
    url: `${secure ? 'https' : 'http'}://${HOST}:${(listener.address() as AddressInfo).port}`,
    reloadCertificate: () => certificate && secure?.setSecureContext(certificate()),
    /** Takes no more requests, and waits for those that have begun. */
    async close() {
      listener.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const sweep = setInterval(() => listener.closeIdleConnections(), 50);
      await once(listener.close(), 'close');
      clearInterval(sweep);
    },
  };
}

import { isIPv4 } from 'node:net';
import type { ConnectionOptions } from 'mysql2/promise';
import { isLoopback } from '@/server/config/addresses';

export const COLLATION = 'utf8mb4_unicode_ci';
export const PATIENCE_MS = 5000;

function securityFor(host: string) {
  // Without TLS, MySQL 8 takes a password only under its public key, which on loopback nobody is placed to swap.
  if (isLoopback(host)) return { allowPublicKeyRetrieval: true };
  // Given an address, the driver would take any certificate made out to `localhost`, and no other.
  if (isIPv4(host) || host.startsWith('['))
    throw new Error('Give the database by the host name in its certificate, not by its IP address.');
  return { ssl: { rejectUnauthorized: true, verifyIdentity: true } };
}

export const connectionOptions = (uri: string): ConnectionOptions => ({
  uri,
  charset: COLLATION,
  timezone: 'Z',
  connectTimeout: PATIENCE_MS,
  // The driver would capture a stack for every query, and Drizzle's errors have their own.
  trace: false,
  ...securityFor(new URL(uri).hostname),
});

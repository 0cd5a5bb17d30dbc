import { hash, randomInt } from 'node:crypto';

/** One case and no look-alikes, since it is typed on a terminal's keypad. Sixteen of these are 79 bits. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const LENGTH = 16;

export const SECRET_FOLDER = '/t';

export const hashOfSecret = (secret: string) => hash('sha256', secret.toLowerCase());

export function newSecret() {
  const secret = Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return { secretPath: `${SECRET_FOLDER}/${secret}`, secretHash: hashOfSecret(secret) };
}

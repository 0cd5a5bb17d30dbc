import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const [NONCE_BYTES, TAG_BYTES] = [12, 16];

// Held here because Drizzle's column types, which seal and open values, take no arguments.
let keys: { sealing: Buffer; hashing: Buffer } | undefined;

export function setDataKey(hex: string) {
  const derive = (purpose: string) => Buffer.from(hkdfSync('sha256', Buffer.from(hex, 'hex'), '', purpose, 32));
  keys = { sealing: derive('sealing'), hashing: derive('hashing') };
}

function currentKeys() {
  if (!keys) throw new Error('The data key has not been set.');
  return keys;
}

export function seal(plain: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', currentKeys().sealing, nonce);
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(sealed: Buffer): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', currentKeys().sealing, sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}

/** For secrets so short that a plain hash could be reversed by trying them all. */
export const keyedHash = (secret: string) => createHmac('sha256', currentKeys().hashing).update(secret).digest('hex');

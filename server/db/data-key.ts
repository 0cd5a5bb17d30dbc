import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/** A sealed value is this format's number, its key's id, a nonce, the AES-256-GCM text and its tag. */
const FORMAT = 1;
const [HEADER_BYTES, NONCE_BYTES, TAG_BYTES] = [5, 12, 16];

function deriveKey(hex: string) {
  const derive = (purpose: string, bytes = 32) =>
    Buffer.from(hkdfSync('sha256', Buffer.from(hex, 'hex'), '', purpose, bytes));
  const id = derive('id', HEADER_BYTES - 1);
  return {
    id: id.toString('hex'),
    header: Buffer.from([FORMAT, ...id]),
    sealing: derive('sealing'),
    hashing: derive('hashing'),
  };
}

// Held here because Drizzle's column types, which seal and open values, take no arguments.
let keys: ReturnType<typeof deriveKey>[] = [];

/** Of several keys, the first seals and any opens. */
export function setDataKey(commaSeparated: string) {
  keys = commaSeparated.split(',').map(deriveKey);
}

function firstKey() {
  if (!keys[0]) throw new Error('The data key has not been set.');
  return keys[0];
}

export const holdsKey = (id: string) => keys.some((key) => key.id === id);
export const sealingKeyId = () => firstKey().id;
/** How every value sealed from now on begins. */
export const sealedHeader = () => firstKey().header;

export function seal(plain: Buffer): Buffer {
  const { header, sealing } = firstKey();
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', sealing, nonce);
  return Buffer.concat([header, nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(sealed: Buffer): Buffer {
  const key = keys.find(({ header }) => header.equals(sealed.subarray(0, HEADER_BYTES)));
  if (!key)
    throw Object.assign(new Error('A value is encrypted under a key that is not in DATA_KEY.'), {
      code: 'UNKNOWN_DATA_KEY',
    });
  const textStart = HEADER_BYTES + NONCE_BYTES;
  const decipher = createDecipheriv('aes-256-gcm', key.sealing, sealed.subarray(HEADER_BYTES, textStart), {
    authTagLength: TAG_BYTES,
  });
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(textStart, -TAG_BYTES)), decipher.final()]);
}

/** For short-lived secrets so short that a plain hash could be reversed by trying them all. It changes with the key. */
export const keyedHash = (secret: string) => createHmac('sha256', firstKey().hashing).update(secret).digest('hex');

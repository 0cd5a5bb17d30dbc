import nacl from 'tweetnacl';

// A kiosk seals a PIN as soon as it is typed, to a key that only the server can open. So a punch that waits on the
// device gives no PIN away, and its sealed PIN fits no other punch.

export const PIN_KEY_BYTES = nacl.box.secretKeyLength;

const bytesOf = (ascii: string) => Uint8Array.from([...ascii], (character) => character.charCodeAt(0));
const toHex = (bytes: Uint8Array) => [...bytes].map((byte) => byte.toString(16).padStart(2, '0')).join('');
const fromHex = (hex: string) => Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
const nonceOf = (punchId: string) => nacl.hash(bytesOf(punchId)).slice(0, nacl.box.nonceLength);

export const publicKeyOf = (secretKey: Uint8Array) => toHex(nacl.box.keyPair.fromSecretKey(secretKey).publicKey);

/** `oneTimeKey` is random, and is not kept. */
export const sealPin = (pin: string, punchId: string, serversKey: string, oneTimeKey: Uint8Array) =>
  publicKeyOf(oneTimeKey) + toHex(nacl.box(bytesOf(pin), nonceOf(punchId), fromHex(serversKey), oneTimeKey));

/** Undefined if it was sealed for another punch, or to another key. */
export function openPin(sealedPin: string, punchId: string, secretKey: Uint8Array) {
  const bytes = fromHex(sealedPin);
  const sendersKey = bytes.slice(0, nacl.box.publicKeyLength);
  const pin = nacl.box.open(bytes.slice(sendersKey.length), nonceOf(punchId), sendersKey, secretKey);
  return pin ? String.fromCharCode(...pin) : undefined;
}

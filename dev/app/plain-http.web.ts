import { v4 } from 'uuid';

// A phone's browser reaches the demo over plain HTTP, where it withholds this function.
crypto.randomUUID ??= () =>
  v4({ random: crypto.getRandomValues(new Uint8Array(16)) }) as ReturnType<Crypto['randomUUID']>;

// What the app and its libraries use, and Safari 15.3 or Chromium 96 lacks.
import 'core-js/es/array/at';
import 'core-js/es/array/find-last';
import 'core-js/es/array/find-last-index';
import 'core-js/es/object/has-own';
import 'core-js/es/string/at';
import 'core-js/stable/structured-clone';
import { v4 } from 'uuid';

// Newer browsers withhold it too, from a page that is served over plain HTTP.
crypto.randomUUID ??= () =>
  v4({ random: crypto.getRandomValues(new Uint8Array(16)) }) as ReturnType<Crypto['randomUUID']>;

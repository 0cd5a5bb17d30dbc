import { expect, test } from 'vitest';
import { memberUrls } from '@/server/config/addresses';
import { readSettings } from '@/server/config/settings';

const USUAL = {
  DATA_KEY: 'de'.repeat(32),
  MAIL_FROM: 'tapat@example.test',
  DATABASE_URL: 'mysql://root@localhost/tapat',
  SMTP_URL: 'smtp://localhost',
};
const settingsWith = (changes) => readSettings({ ...USUAL, ...changes });

test('each missing setting says what to set', () => {
  expect(() => readSettings({ DATA_KEY: '' })).toThrow(
    [
      'DATABASE_URL is not set. It must be like mysql://user:password@host:3306/tapat',
      'DATA_KEY is not set. It must be 64 hex characters: make one with `openssl rand -hex 32`',
      'SMTP_URL is not set. It must be like smtp://user:password@host:587',
      'MAIL_FROM is not set. It must be the address that sign-in codes come from, like tapat@example.com',
    ].join('\n'),
  );
});

test.each([
  [{ HOST: '0.0.0.0' }, 'HOST is not loopback, so it needs HTTPS'],
  [{ HOST: '127.0.0.1.example.test' }, 'HOST is not loopback'],
  [{ TLS_CERT: 'package.json' }, 'TLS_CERT and TLS_KEY must be set together'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES must be the proxies’ own addresses'],
  [{ DATABASE_URL: 'mysql://root@localhost' }, 'DATABASE_URL must be like'],
  [{ DATA_KEY: 'secret' }, 'DATA_KEY must be 64 hex characters'],
])('%o is refused', (changes, message) => expect(() => settingsWith(changes)).toThrow(message));

test('a cluster’s members share the rest of their URL', () => {
  expect(memberUrls(settingsWith({ DATABASE_URL: 'mysql://u:p,q@a:1,b/tapat' }).DATABASE_URL)).toEqual([
    'mysql://u:p,q@a:1/tapat',
    'mysql://u:p,q@b/tapat',
  ]);
});

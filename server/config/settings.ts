import { existsSync } from 'node:fs';
import { z } from 'zod';
import { isLoopback, memberUrls } from './addresses';

/** A setting that gives the same advice whether it is missing or wrong. */
const setting = (mustBe: string, isRight: RegExp | ((value: string) => boolean)) =>
  z
    .string(`is not set. It must be ${mustBe}`)
    .refine((value) => (isRight instanceof RegExp ? isRight.test(value) : isRight(value)), `must be ${mustBe}`);

const isUrl = (protocol: RegExp) => (value: string) => z.url({ protocol, hostname: /./ }).safeParse(value).success;
const proxyAddress = z
  .union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

const settingsSchema = z
  .object({
    DATABASE_URL: setting('like mysql://user:password@host:3306/tapat', (url) =>
      memberUrls(url).every(isUrl(/^mysql$/)),
    ),
    /** While a key is being replaced, this lists several. The first one encrypts. */
    DATA_KEY: setting('64 hex characters: make one with `openssl rand -hex 32`', /^[0-9a-f]{64}(,[0-9a-f]{64})*$/i),
    SMTP_URL: setting('like smtp://user:password@host:587', isUrl(/^smtps?$/)),
    MAIL_FROM: setting('the address that sign-in codes come from, like tapat@example.com', /^.+@.+$/),
    HOST: z.string().default('127.0.0.1'),
    PORT: setting('a port number', (port) => /^\d+$/.test(port) && Number(port) <= 65535)
      .transform(Number)
      .default(3000),
    TLS_CERT: setting('the path of a PEM certificate chain that this user can read', existsSync).optional(),
    TLS_KEY: setting('the path of a PEM private key that this user can read', existsSync).optional(),
    TRUSTED_PROXIES: setting('the proxies’ own addresses, like loopback or 10.0.0.5,10.0.1.0/24', (list) =>
      list.split(',').every((each) => proxyAddress.safeParse(each.trim()).success),
    ).optional(),
    /** Where people open the app, with no closing slash. Mail names it. */
    PUBLIC_URL: setting('like https://tapat.example.com', isUrl(/^https?$/))
      .transform((url) => new URL(url).origin)
      .optional(),
    MAP_TILE_URL: setting(
      'like https://tiles.example.com/{z}/{x}/{y}.png',
      /^https:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=\S*\{z\})(?=\S*\{x\})(?=\S*\{-?y\})\S+$/,
    ).optional(),
    MAP_ATTRIBUTION: z.string().optional(),
    METRICS_TOKEN: setting('at least 32 characters: make one with `openssl rand -hex 32`', /^\S{32,}$/).optional(),
    LOG_LEVEL: setting('error, warn, info or http', /^(error|warn|info|http)$/).default('info'),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY, {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  })
  .refine(({ HOST, TLS_CERT, TRUSTED_PROXIES }) => isLoopback(HOST) || TLS_CERT || TRUSTED_PROXIES, {
    path: ['HOST'],
    error:
      'is not loopback, so it needs HTTPS: set TLS_CERT and TLS_KEY, or name the proxy that ends TLS in TRUSTED_PROXIES',
  });

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`).join('\n'));
}

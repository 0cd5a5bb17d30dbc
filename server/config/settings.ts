import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^mysql$/, error: 'must be like mysql://user:password@host:3306/tapat' }),
  DATA_KEY: z.string('must be 64 hex characters: make one with `openssl rand -hex 32`').regex(/^[0-9a-f]{64}$/i),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be like smtp://user:password@host:587' }),
  MAIL_FROM: z.string('must be the address that sign-in codes come from').includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  /** Where people open the app, with no closing slash. Mail names it. */
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be like https://tapat.example.com' })
    .transform((url) => new URL(url).origin)
    .optional(),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^https:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=\S*\{z\})(?=\S*\{x\})(?=\S*\{-?y\})\S+$/,
      'must be like https://tiles.example.com/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http'], 'must be error, warn, info or http').default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(environment);
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`).join('\n'));
}

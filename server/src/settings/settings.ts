import {z} from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().min(3),
  PUBLIC_URL: z.url({protocol: /^https?$/}).transform(url => url.replace(/\/$/, '')),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  OWNER_EMAIL: z.string().trim().toLowerCase().pipe(z.email()).optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Injection token for `Settings`. */
export const SETTINGS = Symbol('SETTINGS');

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

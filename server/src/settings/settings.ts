import {z} from 'zod';

const httpUrlSchema = z.url({protocol: /^https?$/}).transform(url => url.replace(/\/$/, ''));

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string().min(3),
    PUBLIC_URL: httpUrlSchema,
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    OWNER_EMAIL: z.string().trim().toLowerCase().pipe(z.email()).optional(),
    TRUST_PROXY: z.string().optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    PAYMENT_GATEWAY_URL: httpUrlSchema.optional(),
    PAYMENT_GATEWAY_API_KEY: z.string().min(1).optional(),
    PAYMENT_GATEWAY_WEBHOOK_KEY: z.string().min(32).optional(),
    PAYMENT_GATEWAY_PROFILE_ID: z.string().min(1).optional(),
  })
  .refine(settings => Boolean(settings.PAYMENT_GATEWAY_URL) === Boolean(settings.PAYMENT_GATEWAY_API_KEY), {
    message: 'PAYMENT_GATEWAY_URL and PAYMENT_GATEWAY_API_KEY must be set together',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Injection token for `Settings`. */
export const SETTINGS = Symbol('SETTINGS');

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

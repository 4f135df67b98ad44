// Reads and validates the configuration from the environment and server/.env.
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { StartupError } from './startup-error.ts';

const ENV_FILE = new URL('../.env', import.meta.url);

function hasTwoDecimals(currency: string): boolean {
  return (
    Intl.supportedValuesOf('currency').includes(currency) &&
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits === 2
  );
}

/** What a command needs to reach the database and the media store. */
export const storageConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(10),
  MEDIA_DIRECTORY: z.string(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MARKET_CURRENCY: z
    .string()
    .refine(hasTwoDecimals, 'expected an ISO 4217 code with two decimals')
    .default('USD'),
});

/** What the HTTP server and its jobs read. */
export const configSchema = storageConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SCAN_THREAD_COUNT: z.coerce.number().int().min(1).default(Math.min(4, availableParallelism())),
  PLATFORM_FEE_BASIS_POINTS: z.coerce.number().int().min(0).max(5_000).default(0),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** Adds the settings of the adapters that only the production entry point creates. */
export const productionConfigSchema = configSchema.extend({
  PUBLIC_URL: configSchema.shape.PUBLIC_URL.refine(
    (url) => url.startsWith('https:'),
    'expected an https URL',
  ),
  STRIPE_API_URL: z.url({ protocol: /^https$/ }).default('https://api.stripe.com'),
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'expected a secret or restricted key'),
  STRIPE_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Returns the non-empty variables. The process environment takes precedence over server/.env. */
export function readEnvironment(): Environment {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(['Invalid configuration (environment or server/.env):', ...problems].join('\n'));
}

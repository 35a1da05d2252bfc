import { z } from 'zod';

/** Something that the operator must put right. Its message names the setting. */
export class SettingError extends Error {}

function numberBetween(min: number, max: number, noun = 'a number'): z.ZodCoercedNumber {
  return z.coerce.number(`must be ${noun} from ${min} to ${max}`).min(min).max(max);
}

const port = numberBetween(0, 65_535, 'a port number').int();
const host = z.union([z.ipv6(), z.hostname()], 'must be a host name or an IP address').default('127.0.0.1');
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const settingsSchema = z
  .object({
    PORT: port.default(8787),
    HOST: host,
    DATA_DIR: z.string().default('.data/relay'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
      .optional(),
    POLL_SECONDS: numberBetween(0.01, 86_400).default(30),
    SITES_ORIGIN: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
    TRUSTED_PROXIES: numberBetween(0, 10, 'a whole number').int().default(0),
    LIMIT_SCALE: numberBetween(0.001, 1_000_000).default(1),
    METRICS_PORT: port.optional(),
    METRICS_HOST: host,
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    pollSeconds: env.POLL_SECONDS,
    sitesOrigin: env.SITES_ORIGIN?.replace(/\/+$/, ''),
    trustedProxies: env.TRUSTED_PROXIES,
    limitScale: env.LIMIT_SCALE,
    metricsPort: env.METRICS_PORT,
    metricsHost: env.METRICS_HOST,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** An empty value counts as unset. Values are never echoed, because one may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new SettingError([...new Set(problems)].join('\n'));
}

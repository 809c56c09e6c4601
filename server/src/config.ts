import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A problem that the operator must fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl(url: string): boolean {
  return URL.canParse(url) && LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}

/** An HTTPS URL, or an HTTP URL on a loopback host. Trailing slashes are removed. */
const secureUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), {
    error: 'must use https:// unless its host is localhost',
  })
  .transform((url) => url.replace(/\/+$/, ''));

export const databaseUrlSchema = z
  .string({ error: 'is required, such as postgres://USER:PASSWORD@HOST:5432/DATABASE' })
  .refine((url) => /^postgres(ql)?:\/\//.test(url), { error: 'must be a postgres:// URL' });

export const portSchema = z.coerce.number().int().min(0).max(65_535);

const logLevelSchema = z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']);

const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(500).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    PUBLIC_URL: secureUrlSchema,
    TRUSTED_PROXY_COUNT: z.coerce
      .number({ error: 'must be the number of reverse proxies in front of the server' })
      .int()
      .min(0)
      .max(10)
      .optional(),
    LOG_LEVEL: logLevelSchema.default('info'),
  })
  .refine(
    (variables) =>
      variables.TRUSTED_PROXY_COUNT !== undefined || !variables.PUBLIC_URL.startsWith('https:'),
    {
      path: ['TRUSTED_PROXY_COUNT'],
      error:
        'is required with an https:// PUBLIC_URL; without it all clients share the rate limit of the proxy',
    },
  )
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT ?? 0,
    logLevel: variables.LOG_LEVEL,
  }));

export type Config = z.output<typeof configSchema>;

/** Treats empty variables as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new ConfigurationError(['Invalid configuration:', ...problems].join('\n'));
}

/** Returns whether `environment` sets at least one variable of an optional feature's `schema`. */
export function hasAnyVariable(schema: z.ZodObject, environment: Environment): boolean {
  return Object.keys(schema.shape).some((name) => environment[name]);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

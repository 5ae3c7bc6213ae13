import { z } from 'zod';

const listSchema = z.string().transform(text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgresql:// URL'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    CLIENT_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(1_000_000).default(1),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' }).optional(),
    AI_API_KEY: z.string().optional(),
    AI_MODEL: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }).optional(),
    MAIL_FROM: z.email().optional(),
    PLAY_PACKAGE_NAME: z.string().default('app.nimbo'),
    PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
    RATES_SOURCES: listSchema.default([]),
  })
  .refine(config => !config.SMTP_URL || config.MAIL_FROM, { path: ['MAIL_FROM'], error: 'required with SMTP_URL' });

export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. The error names every invalid variable and none of their values. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(variables), {
    error: issue => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

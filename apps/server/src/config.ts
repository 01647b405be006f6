import { z } from 'zod';

const listSchema = z.string().transform((text) => text.split(',').map((entry) => entry.trim()));

const storageSchema = z.discriminatedUnion('STORAGE_DRIVER', [
  z.object({ STORAGE_DRIVER: z.literal('disk'), STORAGE_DIRECTORY: z.string().min(1) }),
  z.object({
    STORAGE_DRIVER: z.literal('s3'),
    S3_ENDPOINT: z.url(),
    S3_REGION: z.string().default('us-east-1'),
    S3_BUCKET: z.string().min(1),
    S3_ACCESS_KEY_ID: z.string().min(1),
    S3_SECRET_ACCESS_KEY: z.string().min(1),
  }),
]);

const configSchema = z
  .object({
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().default(4000),
    PUBLIC_URL: z.url({ protocol: /^https$/ }),
    DATABASE_URL: z.url(),
    CONTENT_KEYS: z.string().min(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    SUPPORT_EMAIL: z.email(),
    CLAMD_HOST: z.string().min(1),
    CLAMD_PORT: z.coerce.number().int().default(3310),
    ANDROID_PASSKEY_ORIGINS: listSchema.default([]),
    APPLE_ROOT_CERTIFICATE_PATH: z.string().min(1).optional(),
    APP_STORE_ENVIRONMENTS: listSchema
      .pipe(z.array(z.enum(['Production', 'Sandbox'])))
      .default(['Production']),
    TRUSTED_PROXIES: listSchema.default(['loopback']),
    MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  })
  .and(storageSchema);

export type Config = z.infer<typeof configSchema>;

/** Reads the configuration. Throws an error that names each missing or invalid variable. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse({ ...environment });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration\n${lines.join('\n')}`);
  }
  return result.data;
}

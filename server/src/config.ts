import { z } from 'zod';

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const proxyAddressSchema = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
    'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal", separated by commas',
  )
  .refine((address) => !address.endsWith('/0'), 'must not trust every address');

export const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host:5432/tanteo'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z
    .string()
    .regex(/^(\S+@\S+|.*<\S+@\S+>)$/, 'must be an address such as Tanteo <no-reply@example.com>'),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
});

/** Throws an error that names each missing or invalid variable. A blank one counts as unset. */
export function parseSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.infer<Schema> {
  const variables = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${variables[name] === undefined ? 'is not set' : message}`;
  });
  throw new Error(['Invalid settings', ...problems].join('\n  '));
}

export function readDatabaseUrl(): string {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env).DATABASE_URL;
}

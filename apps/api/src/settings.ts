import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { authSettings } from './auth/settings';
import { billingSettings } from './billing/settings';
import { callSettings } from './calls/settings';
import { pushSettings } from './push/settings';
import { operationSettings, port } from './operations/settings';
import { supportSettings } from './support/settings';

const positive = z.coerce.number().int().positive();

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: positive.min(4).default(12),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must be a redis:// address' }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(8080),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Addresses or ranges, with commas between, whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or range'),
      ),
    )
    .optional(),
  /** Carriers put many people behind one address, so limits by address are this many times wider. */
  PEOPLE_PER_ADDRESS: positive.default(5),
  ...operationSettings,
  ...authSettings,
  ...supportSettings,
  ...billingSettings,
  ...callSettings,
  ...pushSettings,
});

const consistent = schema.refine(({ TURN_URLS, TURN_SECRET }) => !TURN_URLS || TURN_SECRET, {
  path: ['TURN_SECRET'],
  error: 'is needed with TURN_URLS',
  when: () => true,
});

export type Settings = z.infer<typeof schema>;

export class BadSettings extends Error {}

/** Names every fault at once, so that an operator mends them in one go. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const present = omitBy(environment, (value) => !value?.trim());
  const result = consistent.safeParse(present, {
    error: ({ input }) => (input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new BadSettings(['The server cannot start with these settings:', ...faults].join('\n'));
}

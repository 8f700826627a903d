import { noop } from 'es-toolkit';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';

/** Redis holds nothing that we need, so while it is away commands fail at once and do not queue. */
export async function connectRedis(url: string, log: Logger) {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    enableAutoPipelining: true,
    maxRetriesPerRequest: 0,
    commandTimeout: 1000,
    // Or what we publish to a Redis that hangs would pile up here.
    socketTimeout: 10_000,
  });
  redis.on('error', (err) => log.warn({ err }, 'cannot reach Redis'));
  // It keeps trying by itself.
  await redis.connect().catch(noop);
  return redis;
}

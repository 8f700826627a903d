import type { Rate } from '@waxwing/shared/contracts';
import { Refusal } from '@waxwing/shared/errors';
import { SECOND_MS } from '@waxwing/shared/time';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

/** Counts in Redis where there is one, and in this process when there is none or it is down. */
export class RateLimiter {
  private readonly counters = new Map<string, RateLimiterMemory | RateLimiterRedis>();

  constructor(private readonly redis?: Redis) {}

  /** Counts one use of `rule` by `who`, and refuses it when they are over the rate. */
  async spend(rule: string, who: string, rate: Rate, cost = 1) {
    try {
      await this.counterFor(rule, rate).consume(who, cost);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw new Refusal('RATE_LIMITED', { retryAfterMs: Math.max(outcome.msBeforeNext, 0) });
    }
  }

  private counterFor(rule: string, { count, perMs }: Rate) {
    let counter = this.counters.get(rule);
    if (!counter) {
      const options = { keyPrefix: `rate:${rule}`, points: count, duration: perMs / SECOND_MS };
      const local = new RateLimiterMemory(options);
      counter = this.redis
        ? new RateLimiterRedis({ ...options, storeClient: this.redis, insuranceLimiter: local })
        : local;
      this.counters.set(rule, counter);
    }
    return counter;
  }
}

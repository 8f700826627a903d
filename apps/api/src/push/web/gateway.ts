import type { Agent } from 'node:https';
import type { WebPushToken } from '@waxwing/shared/push/token';
import { HOUR_MS, SECOND_MS, type Clock } from '@waxwing/shared/time';
import axios, { type AxiosResponse } from 'axios';
import { clamp } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { encrypt, getVapidHeaders } from 'web-push';
import type { Settings } from '../../settings';
import {
  ANSWER_TIMEOUT_MS,
  BACKOFF_MS,
  inSeconds,
  lifetimeOf,
  LONGEST_BACKOFF_MS,
  type Gateway,
  type Outcome,
} from '../gateway';
import { serverKeysFrom } from './server-keys';

const ENCODING = 'aes128gcm';

/** Only an answer's status matters, so a long body is cut off. */
const MAX_ANSWER_BYTES = 16 * 1024;

type WebPushSettings = Pick<Settings, 'AUTH_SECRET' | 'CONTACT_EMAIL'>;

/** Retry-After is a number of seconds, or a date. */
function waitAskedFor(retryAfter: string, now: number) {
  const askedMs = Number(retryAfter) * SECOND_MS || Date.parse(retryAfter) - now || BACKOFF_MS;
  return clamp(Math.ceil(askedMs), SECOND_MS, LONGEST_BACKOFF_MS);
}

function outcomeOf({ status, headers }: AxiosResponse, now: number): Outcome {
  if (status < 300) return { status: 'sent' };
  if (status === 404 || status === 410) return { status: 'gone' };
  const reason = `HTTP ${status}`;
  if (status !== 429 && status < 500) return { status: 'refused', reason };
  return { status: 'postponed', reason, waitMs: waitAskedFor(String(headers['retry-after']), now) };
}

/** One signature serves a whole service, and is good for 12 hours. */
function authorizations({ AUTH_SECRET, CONTACT_EMAIL }: WebPushSettings) {
  const { publicKey, privateKey } = serverKeysFrom(AUTH_SECRET);
  const subject = `mailto:${CONTACT_EMAIL}`;
  return new LRUCache<string, string>({
    max: 1000,
    ttl: HOUR_MS,
    memoMethod: (origin) =>
      getVapidHeaders(origin, subject, publicKey, privateKey, ENCODING).Authorization,
  });
}

/**
 * A client chooses its endpoint. So the agent checks the address that it really connects to, after
 * any look-up, and neither a redirect nor a proxy may lead around it.
 */
export function webPushGateway(
  settings: WebPushSettings,
  clock: Clock,
  httpsAgent: Agent = new RequestFilteringHttpsAgent({ keepAlive: true }),
): Gateway<WebPushToken> {
  const byOrigin = authorizations(settings);
  const http = axios.create({
    httpsAgent,
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MAX_ANSWER_BYTES,
    validateStatus: null,
  });

  return {
    async send({ address, publicKey, authSecret }, message) {
      const sealed = encrypt(publicKey, authSecret, JSON.stringify(message), ENCODING);
      const answer = await http.post(address, sealed.cipherText, {
        signal: AbortSignal.timeout(ANSWER_TIMEOUT_MS),
        headers: {
          Authorization: byOrigin.memo(new URL(address).origin),
          'Content-Type': 'application/octet-stream',
          'Content-Encoding': ENCODING,
          TTL: inSeconds(lifetimeOf(message)),
          Urgency: message.type === 'silent' ? 'normal' : 'high',
          // The service keeps only the newest push of each topic.
          Topic: Buffer.from(message.type).toString('base64url'),
        },
      });
      return outcomeOf(answer, clock());
    },
  };
}

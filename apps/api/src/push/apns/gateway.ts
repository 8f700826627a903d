import type { PushMessage } from '@waxwing/shared/push/message';
import type { ApnsToken } from '@waxwing/shared/push/token';
import type { Clock } from '@waxwing/shared/time';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { BACKOFF_MS, LONGEST_BACKOFF_MS, type Gateway, type Outcome } from '../gateway';
import type { ApnsKey } from '../settings';
import { Connection } from './connection';
import { ProviderToken } from './provider-token';
import { requestFor } from './request';

export const APPLE_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

const complaint = z.object({ reason: z.string() });

function outcomeOf(status: number, body: string): Outcome {
  if (status === 200) return { status: 'sent' };
  if (status === 410) return { status: 'gone' };
  const [, parsed] = attempt(() => complaint.parse(JSON.parse(body)));
  const reason = parsed?.reason ?? `HTTP ${status}`;
  if (status === 429) return { status: 'postponed', reason, waitMs: BACKOFF_MS };
  if (status >= 500) return { status: 'postponed', reason, waitMs: LONGEST_BACKOFF_MS };
  return { status: 'refused', reason };
}

const isExpired = (outcome: Outcome) =>
  outcome.status === 'refused' && outcome.reason === 'ExpiredProviderToken';

export function apnsGateway(
  key: ApnsKey,
  origins: typeof APPLE_ORIGINS,
  clock: Clock,
): Gateway<ApnsToken> {
  const production = new Connection(origins.production);
  const sandbox = new Connection(origins.sandbox);
  const providerToken = new ProviderToken(key, clock);

  async function post(token: ApnsToken, message: PushMessage) {
    const proof = providerToken.current();
    const { headers, payload } = requestFor(token, message, clock());
    const { status, body } = await (token.sandbox ? sandbox : production).post(
      { ...headers, authorization: `bearer ${await proof.jwt}` },
      JSON.stringify(payload),
    );
    const outcome = outcomeOf(status, body);
    if (isExpired(outcome)) providerToken.discard(proof);
    return outcome;
  }

  return {
    async send(token, message) {
      const outcome = await post(token, message);
      return isExpired(outcome) ? post(token, message) : outcome;
    },
  };
}

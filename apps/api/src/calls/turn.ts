import { createHmac } from 'node:crypto';
import type { RelayAccess } from '@waxwing/shared/calls/session';
import { SECOND_MS } from '@waxwing/shared/time';
import type { Context } from '../context';
import type { CallSession } from './queries';

/**
 * Credentials in the form of coturn's `use-auth-secret`. The name tells the relay nothing, and stays
 * the same throughout a call, so that asking again gets nobody a fresh quota.
 */
export function grantRelayAccess(
  { settings, clock }: Context,
  { mediaMeetingId }: CallSession,
  userId: string,
): RelayAccess {
  const { TURN_URLS: urls, TURN_SECRET: secret, TURN_CREDENTIAL_SECONDS } = settings;
  const expirySeconds = Math.floor(clock() / SECOND_MS) + TURN_CREDENTIAL_SECONDS;
  const expiresAt = expirySeconds * SECOND_MS;
  if (!urls || !secret) return { servers: [], expiresAt };

  const name = createHmac('sha256', mediaMeetingId).update(userId).digest('hex').slice(0, 24);
  const username = `${expirySeconds}:${name}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return { servers: [{ urls, username, credential }], expiresAt };
}

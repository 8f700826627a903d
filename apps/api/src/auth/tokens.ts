import { randomUUID, subtle } from 'node:crypto';
import type { Tokens } from '@waxwing/shared/accounts/endpoints';
import { ACCESS_TOKEN_LIFETIME_MS } from '@waxwing/shared/accounts/limits';
import { toUtf8 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import { oneFor } from '../one-for';
import type { Settings } from '../settings';

type Purpose = 'access' | 'refresh';

const ALGORITHM = 'HS256';

/** Given bytes, jose would import them again for every token. */
const keyOf = oneFor(({ AUTH_SECRET }: Settings) =>
  subtle.importKey('raw', toUtf8(AUTH_SECRET), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

const draft = (purpose: Purpose, sessionId: string, tokenId: string) =>
  new SignJWT({ aud: purpose, sid: sessionId, jti: tokenId }).setProtectedHeader({
    alg: ALGORITHM,
  });

/** A refresh token has no expiry of its own: it lasts while its session names its rotation. */
export async function signTokens(
  { settings, clock }: Context,
  session: { id: string; rotationId: string },
): Promise<Tokens> {
  const key = await keyOf(settings);
  const expiry = new Date(clock() + ACCESS_TOKEN_LIFETIME_MS);
  const access = draft('access', session.id, randomUUID()).setExpirationTime(expiry);
  const refresh = draft('refresh', session.id, session.rotationId);
  return { accessToken: await access.sign(key), refreshToken: await refresh.sign(key) };
}

export async function readToken({ settings, clock }: Context, purpose: Purpose, token: string) {
  const key = await keyOf(settings);
  const checks = { algorithms: [ALGORITHM], audience: purpose, currentDate: new Date(clock()) };
  try {
    const { payload } = await jwtVerify<{ sid: string; jti: string }>(token, key, checks);
    return { sessionId: payload.sid, tokenId: payload.jti };
  } catch {
    throw new Refusal('UNAUTHORIZED');
  }
}

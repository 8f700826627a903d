import { randomUUID } from 'node:crypto';
import type { Tokens } from '@waxwing/shared/accounts/endpoints';
import { ACCESS_TOKEN_LIFETIME_MS } from '@waxwing/shared/accounts/limits';
import { toUtf8 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';

type Purpose = 'access' | 'refresh';

const ALGORITHM = 'HS256';

const draft = (purpose: Purpose, sessionId: string, tokenId: string) =>
  new SignJWT({ aud: purpose, sid: sessionId, jti: tokenId }).setProtectedHeader({
    alg: ALGORITHM,
  });

/** A refresh token has no expiry of its own: it lasts while its session names its rotation. */
export async function signTokens(
  { settings, clock }: Context,
  session: { id: string; rotationId: string },
): Promise<Tokens> {
  const secret = toUtf8(settings.AUTH_SECRET);
  const expiry = new Date(clock() + ACCESS_TOKEN_LIFETIME_MS);
  const access = draft('access', session.id, randomUUID()).setExpirationTime(expiry);
  const refresh = draft('refresh', session.id, session.rotationId);
  return { accessToken: await access.sign(secret), refreshToken: await refresh.sign(secret) };
}

export async function readToken({ settings, clock }: Context, purpose: Purpose, token: string) {
  const secret = toUtf8(settings.AUTH_SECRET);
  const checks = { algorithms: [ALGORITHM], audience: purpose, currentDate: new Date(clock()) };
  try {
    const { payload } = await jwtVerify<{ sid: string; jti: string }>(token, secret, checks);
    return { sessionId: payload.sid, tokenId: payload.jti };
  } catch {
    throw new Refusal('UNAUTHORIZED');
  }
}

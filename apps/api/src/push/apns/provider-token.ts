import { MINUTE_MS, type Clock } from '@waxwing/shared/time';
import { SignJWT } from 'jose';
import { inSeconds } from '../gateway';
import type { ApnsKey } from '../settings';

/** Apple refuses a token after an hour, and a new one within 20 minutes of the last. */
const RENEW_AFTER_MS = 40 * MINUTE_MS;

interface Issued {
  at: number;
  jwt: Promise<string>;
}

/** The server's proof to Apple, shared by all requests for as long as it is good. */
export class ProviderToken {
  private issued: Issued | undefined;

  constructor(
    private readonly signer: ApnsKey,
    private readonly clock: Clock,
  ) {}

  current(): Issued {
    const at = this.clock();
    if (this.issued && at - this.issued.at < RENEW_AFTER_MS) return this.issued;
    const { teamId, keyId, key } = this.signer;
    const jwt = new SignJWT({ iss: teamId, iat: inSeconds(at) })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(key);
    return (this.issued = { at, jwt });
  }

  /** Requests that are refused together cause one renewal. */
  discard(refused: Issued) {
    if (this.issued === refused) this.issued = undefined;
  }
}

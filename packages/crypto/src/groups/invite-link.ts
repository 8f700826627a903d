import { fromBase64url, toBase64, toBase64url } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { KEY_BYTES } from '../encoding';
import type { KeyPair } from '../primitives';
import { withoutVersion, withVersion } from '../version';
import type { Sponsor } from './seat';

/** The log lists a link's public key. The private one is only ever in the link itself. */
export interface Invite {
  groupId: string;
  keys: KeyPair;
}

const LINK = /waxwing:\/\/join\/([0-9a-f-]{36})\/([\w-]{87})/i;

export const formatInviteLink = ({ groupId, keys }: Invite): string =>
  `waxwing://join/${groupId}/${toBase64url(withVersion(keys.publicKey, keys.privateKey))}`;

/** Finds the link in whatever was pasted: inside a sentence, or broken over lines by a mailer. */
export function parseInviteLink(pasted: string): Invite {
  const [, groupId, secret] = LINK.exec(pasted.replace(/[\s\p{Cf}]/gu, '')) ?? [];
  if (!groupId || !secret) throw new Refusal('BAD_LINK');
  try {
    const both = withoutVersion(fromBase64url(secret));
    const keys = { publicKey: both.slice(0, KEY_BYTES), privateKey: both.slice(KEY_BYTES) };
    return { groupId: groupId.toLowerCase(), keys };
  } catch {
    throw new Refusal('BAD_LINK');
  }
}

export const linkSponsor = ({ keys }: Invite): Sponsor => ({
  voucher: { link: toBase64(keys.publicKey) },
  keys,
});

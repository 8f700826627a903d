import { Refusal } from '../errors';
import type { PostHeader } from './post-header';
import { getsGroupKey, isAdmin, type Roster, type Seat } from './roster';

/** Why the log forbids this seat a post at this time. The server, readers and composer all ask. */
export function refusePost(
  { settings, dissolved }: Pick<Roster, 'settings' | 'dissolved'>,
  author: Seat,
  { anonymous, at }: { anonymous: boolean; at: number },
): Refusal | undefined {
  if (dissolved) return new Refusal('DISSOLVED');
  if (author.invitedBy || !getsGroupKey(author)) return new Refusal('MEMBER_NOT_READY');
  if (author.mutedUntil && at < author.mutedUntil) {
    return new Refusal('MUTED', { until: author.mutedUntil });
  }
  if (anonymous) return refuseAnonymousPost(settings);
  if (settings.onlyAdminsPost && !isAdmin(author)) return new Refusal('ONLY_ADMINS_POST');
  return undefined;
}

export function refuseAnonymousPost(settings: Roster['settings']): Refusal | undefined {
  if (!settings.anonymousAllowed) return new Refusal('ANONYMOUS_OFF');
  // Admins are refused too, or a post that got through would show its author to be one.
  if (settings.onlyAdminsPost) return new Refusal('ONLY_ADMINS_POST');
  return undefined;
}

/** Why a post must be encrypted again, under a later key. */
export function refusePostKey(
  { key, rekeyDue }: Pick<Roster, 'key' | 'rekeyDue'>,
  header: PostHeader,
): Refusal | undefined {
  if (header.keyId !== key.id) return new Refusal('STALE_KEY');
  return rekeyDue ? new Refusal('REKEY_DUE') : undefined;
}

/** Admins are exempt only under their own name, or a quick alias would show itself to be one. */
export const slowModeFor = (settings: Roster['settings'], author: Seat, anonymous: boolean) =>
  isAdmin(author) && !anonymous ? 0 : settings.slowModeMs;

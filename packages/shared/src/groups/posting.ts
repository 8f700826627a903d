import { Refusal } from '../errors';
import type { PostHeader } from './post-header';
import { getsGroupKey, isAdmin, type Roster, type Seat } from './roster';

interface PostKind {
  anonymous?: boolean;
  amendment?: PostHeader['amendment'];
}

/** Taking a post back says nothing new, so no mute or setting stands in its way. */
export const isUnsend = ({ amendment }: PostKind) => amendment === 'unsend';

/** Why the log forbids this seat a post at this time. The server, readers and composer all ask. */
export function refusePost(
  { settings, dissolved }: Pick<Roster, 'settings' | 'dissolved'>,
  author: Seat,
  kind: PostKind,
  at: number,
): Refusal | undefined {
  if (dissolved) return new Refusal('DISSOLVED');
  if (author.invitedBy || !getsGroupKey(author)) return new Refusal('MEMBER_NOT_READY');
  if (author.mutedUntil && at < author.mutedUntil && !isUnsend(kind)) {
    return new Refusal('MUTED', { until: author.mutedUntil });
  }
  // Not under an alias, or a post that got through would show its author to be an admin.
  return isAdmin(author) && !kind.anonymous ? undefined : refuseBySettings(settings, kind);
}

export function refuseBySettings(
  { anonymousAllowed, onlyAdminsPost }: Roster['settings'],
  kind: PostKind,
): Refusal | undefined {
  const { anonymous, amendment } = kind;
  if (isUnsend(kind)) return undefined;
  if (anonymous && !anonymousAllowed) return new Refusal('ANONYMOUS_OFF');
  return onlyAdminsPost && !amendment ? new Refusal('ONLY_ADMINS_POST') : undefined;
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

import { Refusal } from '../errors';
import type { PostHeader } from './post-header';
import { inForce, isAdmin, isReady, type Roster, type Seat } from './roster';

interface PostKind {
  anonymous?: boolean;
  amendment?: PostHeader['amendment'];
}

/** Taking a post back says nothing new, so no mute or setting stands in its way. */
export const isUnsend = ({ amendment }: PostKind) => amendment === 'unsend';

/** Only under their own name, or an alias that got through would show its author to be an admin. */
const speaksAsAdmin = (author: Seat, anonymous = false) => isAdmin(author) && !anonymous;

/** Why the log forbids this seat a post at this time. The server, readers and composer all ask. */
export function refusePost(
  { settings, dissolved }: Pick<Roster, 'settings' | 'dissolved'>,
  author: Seat,
  kind: PostKind,
  at: number,
): Refusal | undefined {
  if (dissolved) return new Refusal('DISSOLVED');
  if (!isReady(author)) return new Refusal('MEMBER_NOT_READY');
  const until = inForce(author.mutedUntil, at);
  if (until && !isUnsend(kind)) return new Refusal('MUTED', { until });
  return speaksAsAdmin(author, kind.anonymous) ? undefined : refuseBySettings(settings, kind);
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

export const slowModeFor = (settings: Roster['settings'], author: Seat, anonymous: boolean) =>
  speaksAsAdmin(author, anonymous) ? 0 : settings.slowModeMs;

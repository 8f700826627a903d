import { formatInviteLink } from '@waxwing/crypto/groups/invite-link';
import { toBase64 } from '@waxwing/shared/bytes';
import type { InviteLink } from '@waxwing/shared/groups/roster';
import { amend, enact } from './amend';
import type { GroupContext } from './context';
import { readHolding } from './holding';
import { keepKeys } from './key-letters';
import { findKeys, hold, NO_KEYS } from './keyring';

/** Only the admin who made a link has its `url`. Any admin can revoke it. */
export interface OpenLink extends InviteLink {
  url?: string;
}

export function createLinks(context: GroupContext) {
  async function make(groupId: string, { revokeOthers }: { revokeOthers: boolean }) {
    const keys = await context.parts.primitives.generateSigningKeys();
    await keepKeys(context, groupId, { ...NO_KEYS, links: hold(keys, context.now()) });
    await amend(context, groupId, ({ roster }) => {
      const revoke = revokeOthers ? roster.links.map(({ key }) => key) : [];
      return { change: { type: 'links', add: toBase64(keys.publicKey), revoke } };
    });
    return formatInviteLink({ groupId, keys });
  }

  return {
    async list(groupId: string): Promise<OpenLink[]> {
      const holding = await readHolding(context.store, groupId);
      return holding.roster.links.map((link) => {
        const keys = findKeys(holding.keys.links, link.key);
        return { ...link, url: keys && formatInviteLink({ groupId, keys }) };
      });
    },
    create: (groupId: string) => make(groupId, { revokeOthers: false }),
    /** Revokes every admin's links, and makes a new one. */
    reset: (groupId: string) => make(groupId, { revokeOthers: true }),
    revoke: (groupId: string, keys: string[]) =>
      enact(context, groupId, { type: 'links', revoke: keys }),
  };
}

import { uniq } from 'es-toolkit';
import type { Core } from '../core';
import type { Devices } from '../devices/devices';
import type { Channel } from '../messaging/channel';
import { forgetOldRequests } from './awaiting';
import type { DirectContext } from './context';
import { finishListChecks } from './list-check';
import { dropAmendmentsWithMessages } from './originals';
import { keepPrekeysStocked } from './prekeys';
import { readPage } from './reading';
import { forgetOldResends } from './resends';
import { gatherAudience, sealItem, type Audience } from './sending';
import { forgetDepartedPeers, forgetFormerSecrets } from './shelves';

async function tidy(direct: DirectContext) {
  await direct.store.write(async (tx) => {
    forgetOldResends(direct, tx);
    forgetOldRequests(direct, tx);
    await forgetDepartedPeers(tx, direct.identity, direct.now());
    await forgetFormerSecrets(direct.store, tx, direct.identity);
  });
  await finishListChecks(direct);
}

/** Direct chats: every message is sealed apart to each device of both accounts. */
export function createDirectChannel(core: Core, devices: Devices): Channel {
  const direct: DirectContext = { ...core, devices, restockPrekeys: keepPrekeysStocked(core) };
  const audiences = new Map<string, Audience>();
  dropAmendmentsWithMessages(core.history);
  core.inbox.events.on('caughtUp', () => core.inBackground(tidy(direct)));

  return {
    async prepare(items) {
      audiences.set(items[0].conversation.id, await gatherAudience(direct, items));
    },

    seal(tx, item, plaintext) {
      const audience = audiences.get(item.conversation.id);
      if (!audience) throw new Error('Prepare a conversation before sealing for it.');
      return sealItem(direct, tx, audience, item, plaintext);
    },

    async reseal({ conversation }, { code }) {
      if (code !== 'STALE_DEVICES') return 'never';
      const both = uniq([conversation.id, core.identity.userId]);
      await Promise.all(both.map((userId) => devices.refresh(userId)));
      return 'now';
    },

    onSent(tx, { conversation: { id } }) {
      if (audiences.get(id)?.heldId) tx.afterCommit(() => core.outbox.wake(id));
    },

    read: (_stream, page) => readPage(direct, page),
  };
}

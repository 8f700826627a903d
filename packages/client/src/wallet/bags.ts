import { uuid } from '@waxwing/shared/fields';
import { claimOutcome, type ClaimOutcome } from '@waxwing/shared/wallet/bag';
import { claimShare, listClaims } from '@waxwing/shared/wallet/endpoints';
import { bagChanged } from '@waxwing/shared/wallet/events';
import type { Message } from '../conversations/message';
import { shareWithOwnDevices } from '../conversations/own-devices';
import type { Core } from '../core';
import { isPassing } from '../faults';
import { keepProfiles } from '../groups/profiles';
import { groupChat } from '../groups/shelves';
import type { Transaction } from '../store/transaction';
import type { BagContent } from './content';
import { celebrations, unansweredClaims, type Claim } from './shelves';

type News = ClaimOutcome & Pick<BagContent, 'latest'>;

/** The answer to my claim may overtake the group's events, so news only ever empties a bag. */
function updated(message: Message, news: News): Message {
  const { content } = message;
  if (content.type !== 'luckybag') return message;
  const { won = content.won, latest = content.latest } = news;
  const state = content.state === 'open' ? news.state : content.state;
  const remainingShares = Math.min(content.remainingShares, news.remainingShares);
  return { ...message, content: { ...content, state, remainingShares, won, latest } };
}

/** Claiming from lucky bags, and keeping their cards true. */
export function createBags(core: Core) {
  const { store, socket, api, handlers, history, inbox, inBackground } = core;
  const take = (tx: Transaction, groupId: string, { bagId, ...news }: News & { bagId: string }) =>
    history.update(tx, groupChat(groupId), bagId, (message) => updated(message, news));

  handlers.onEvent(bagChanged, async (tx, { profiles = {}, ...news }, { stream: groupId }) => {
    await keepProfiles(tx, groupId, new Map(Object.entries(profiles)));
    await take(tx, groupId, news);
  });

  const shareWin = shareWithOwnDevices(
    core,
    { type: 'bag-won', shape: { ...claimOutcome.shape, bagId: uuid } },
    (tx, chat, news) => take(tx, chat.id, news),
  );

  async function settle({ groupId, bagId }: Claim, answer: Promise<ClaimOutcome>) {
    const { state, remainingShares, won } = await answer.catch(async (error: unknown) => {
      if (!isPassing(error)) await store.write((tx) => tx.delete(unansweredClaims, bagId));
      throw error;
    });
    const outcome = { state, remainingShares, won };
    await store.write(async (tx) => {
      tx.delete(unansweredClaims, bagId);
      await take(tx, groupId, { ...outcome, bagId });
      if (!won) return;
      tx.put(celebrations, { conversationId: groupId, id: bagId });
      await shareWin(tx, groupChat(groupId), { ...outcome, bagId });
    });
    return outcome;
  }

  /** It only looks: a claim that never arrived is not made later, with nobody watching. */
  async function lookUpUnanswered() {
    for (const claim of await store.list(unansweredClaims)) {
      inBackground(settle(claim, api.call(listClaims, { bagId: claim.bagId })));
    }
  }
  inbox.events.on('caughtUp', () => inBackground(lookUpUnanswered()));

  return {
    async claim(groupId: string, bagId: string) {
      await store.write((tx) => tx.put(unansweredClaims, { groupId, bagId }));
      return settle({ groupId, bagId }, socket.request(claimShare, { bagId }));
    },

    claimsOf: (bagId: string) => api.call(listClaims, { bagId }),
  };
}

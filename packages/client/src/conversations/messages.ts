import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import { createAmending } from './amending';
import { createArrivals } from './arrivals';
import { removeDisappearing } from './disappearing';
import { textContent } from './message';
import type { Receipts } from './receipts';
import { createSearch, holdSearch } from './search';
import { createSending } from './sending';
import { createTimeline } from './timeline';

export type Messages = ReturnType<typeof createMessages>;

/** All that can be done with messages, alike in direct chats and groups. */
export function createMessages(core: Core, receipts: Receipts) {
  const arrivals = createArrivals(core, receipts);
  arrivals.accept(textContent);
  core.inBackground(removeDisappearing(core));
  return {
    ...arrivals,
    ...createSending(core),
    ...createAmending(core),
    ...createTimeline(core.store),
    search: createSearch(core),
    holdSearch: (typed: string, within?: ConversationRef) => holdSearch(core.store, typed, within),
  };
}

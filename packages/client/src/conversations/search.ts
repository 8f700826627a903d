import { holdsAll, searchTerms } from '@waxwing/shared/messages/search-text';
import { chunk, isEqual, sortBy } from 'es-toolkit';
import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import type { Place, Reader } from '../store/shelf';
import { wordsOf, type Message } from './message';
import { keepSearchPages, searchPagesOf } from './search-pages';
import { conversations, messagesOf, readConversation } from './shelves';
import { withWaitingChanges } from './timeline';

/** More pages share a query; fewer are read in vain once there are results enough. */
const PAGES_PER_READ = 16;

/** Their reads overlap, where one chat after another would wait for the database hundreds of times. */
const CHATS_AT_ONCE = 32;

export interface SearchResult {
  chat: ConversationRef;
  message: Message;
}

async function findIds(reader: Reader, conversationId: string, terms: string[], limit: number) {
  const ids: string[] = [];
  let before: Place | undefined;
  while (ids.length < limit) {
    const range = { before, descending: true, limit: PAGES_PER_READ };
    const pages = await reader.list(searchPagesOf(conversationId), range);
    for (const { from, entries } of pages) {
      const found = entries.filter(([, , text]) => holdsAll(text, terms));
      ids.push(...found.map(([id]) => id).reverse());
      before = { rank: from };
    }
    if (pages.length < PAGES_PER_READ) break;
  }
  return ids.slice(0, limit);
}

async function resultsFor(reader: Reader, chat: ConversationRef, ids: string[]) {
  if (ids.length === 0) return [];
  const asShown = await withWaitingChanges(reader, chat.id);
  return [...(await reader.getMany(messagesOf(chat.id), ids)).values()]
    .map(asShown)
    .filter(({ content }) => wordsOf(content))
    .map((message) => ({ chat, message }));
}

interface Scope {
  within?: ConversationRef;
  limit: number;
}

/** Finds the newest messages that hold every typed word, whole or in part. */
async function search(reader: Reader, typed: string, { within, limit }: Scope) {
  const terms = searchTerms(typed);
  let results: SearchResult[] = [];
  if (terms.length === 0) return results;
  const chats = within
    ? [await readConversation(reader, within)]
    : await reader.list(conversations);
  const findIn = async ({ kind, id }: ConversationRef) =>
    resultsFor(reader, { kind, id }, await findIds(reader, id, terms, limit));
  for (const some of chunk(sortBy(chats, [(chat) => -chat.lastMessageAt]), CHATS_AT_ONCE)) {
    const oldestWanted = results[limit - 1]?.message.sentAt ?? 0;
    const recentEnough = some.filter(({ lastMessageAt }) => lastMessageAt >= oldestWanted);
    const found = (await Promise.all(recentEnough.map(findIn))).flat();
    results = sortBy([...results, ...found], [({ message }) => -message.sentAt]).slice(0, limit);
  }
  return results;
}

export function createSearch({ store, history }: Pick<Core, 'store' | 'history'>) {
  keepSearchPages(history);
  return (typed: string, scope: Scope) => search(store, typed, scope);
}

async function allStand(reader: Reader, results: SearchResult[]) {
  for (const { chat, message } of results) {
    const [now] = await resultsFor(reader, chat, [message.id]);
    if (!isEqual(now?.message, message)) return false;
  }
  return true;
}

/** For results that stay on screen. It scans again only for more, or once one of them has changed. */
export function holdSearch(reader: Reader, typed: string, within?: ConversationRef) {
  let last: { limit: number; results: SearchResult[] } | undefined;
  return async (limit: number) => {
    const held = last;
    if (held?.limit === limit && (await allStand(reader, held.results))) return held.results;
    last = { limit, results: await search(reader, typed, { within, limit }) };
    return last.results;
  };
}

import { foldForSearch } from '@waxwing/shared/messages/search-text';
import { groupBy, maxBy, partition, sortBy, uniqBy } from 'es-toolkit';
import type { Reader, Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { History } from './history';
import { wordsOf, type Message } from './message';
import { messagesOf } from './shelves';

// Opening a record costs far more than scanning it, so a chat's folded texts are also kept many to
// a record. These are sealed like any other: nothing at rest tells which words a chat holds.

/** A longer page is searched faster, and a shorter one is rewritten faster for each new message. */
const PAGE_CHARACTERS = 16_000;

/** An id and a time, as JSON. */
const ENTRY_OVERHEAD_CHARACTERS = 56;

type Entry = [id: string, sentAt: number, folded: string];

/** Holds the messages from its time up to that of the next page, oldest first. */
interface SearchPage {
  from: number;
  entries: Entry[];
}

type Spot = Pick<Message, 'conversationId' | 'id' | 'sentAt'>;

export const searchPagesOf = (conversationId: string): Shelf<SearchPage> => ({
  name: `search/${conversationId}`,
  keyOf: ({ from }) => String(from),
  rankOf: ({ from }) => from,
});

const bodyOf = (message?: Message) => message && wordsOf(message.content)?.body;

async function pageAt(reader: Reader, conversationId: string, at: number): Promise<SearchPage> {
  const range = { before: { rank: at + 1 }, descending: true, limit: 1 };
  const [page] = await reader.list(searchPagesOf(conversationId), range);
  return page ?? { from: 0, entries: [] };
}

/** Saves a page, as several if it has grown too long. Messages of one time stay together. */
function savePage(tx: Transaction, conversationId: string, { from, entries }: SearchPage) {
  const shelf = searchPagesOf(conversationId);
  let page: SearchPage = { from, entries: [] };
  let characters = 0;
  for (const entry of sortBy(entries, [([, sentAt]) => sentAt])) {
    const [, sentAt, folded] = entry;
    if (characters > PAGE_CHARACTERS && sentAt !== page.entries.at(-1)?.[1]) {
      tx.put(shelf, page);
      page = { from: sentAt, entries: [] };
      characters = 0;
    }
    page.entries.push(entry);
    characters += folded.length + ENTRY_OVERHEAD_CHARACTERS;
  }
  if (page.entries.length > 0) tx.put(shelf, page);
  else tx.delete(shelf, shelf.keyOf(page));
}

/** Makes the pages agree with whatever now stands at these spots. */
async function refile(tx: Transaction, all: Spot[]) {
  for (const [chatId, spots] of Object.entries(groupBy(all, (spot) => spot.conversationId))) {
    const messages = await tx.getMany(
      messagesOf(chatId),
      spots.map(({ id }) => id),
    );
    const entryAt = ({ id, sentAt }: Spot): Entry[] => {
      const body = messages.get(id)?.sentAt === sentAt && bodyOf(messages.get(id));
      return body ? [[id, sentAt, foldForSearch(body)]] : [];
    };

    const pages: SearchPage[] = [];
    let unfiled = uniqBy(spots, ({ id, sentAt }) => `${id}/${sentAt}`);
    while (unfiled.length > 0) {
      const { from, entries } = await pageAt(
        tx,
        chatId,
        maxBy(unfiled, ({ sentAt }) => sentAt)?.sentAt ?? 0,
      );
      const [here, earlier] = partition(unfiled, ({ sentAt }) => sentAt >= from);
      const stale = new Set(here.map(({ id }) => id));
      pages.push({
        from,
        entries: [...entries.filter(([id]) => !stale.has(id)), ...here.flatMap(entryAt)],
      });
      unfiled = earlier;
    }
    for (const page of pages) savePage(tx, chatId, page);
  }
}

export function keepSearchPages(history: History) {
  history.changed.listen((tx, _chat, { before, after }) => {
    if (before?.sentAt === after?.sentAt && bodyOf(before) === bodyOf(after)) return;
    for (const message of [before, after]) {
      if (message && bodyOf(message)) tx.gather(refile, message);
    }
  });

  history.cleared.listen(async (tx, chat, upTo) => {
    const { from, entries } = await pageAt(tx, chat.id, upTo);
    tx.clear(searchPagesOf(chat.id), upTo);
    savePage(tx, chat.id, { from, entries: entries.filter(([, sentAt]) => sentAt > upTo) });
  });
}

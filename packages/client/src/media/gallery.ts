import type { Message } from '../conversations/message';
import { messagesOf } from '../conversations/shelves';
import type { Core } from '../core';
import { placeOf, type Shelf } from '../store/shelf';

/** An index, so that the next image is found without opening the texts in between. */
const imagesOf = (conversationId: string): Shelf<Pick<Message, 'id' | 'sentAt'>> => ({
  name: `images/${conversationId}`,
  keyOf: ({ id }) => id,
  rankOf: ({ sentAt }) => sentAt,
});

export function createGallery({ store, history }: Core) {
  history.cleared.listen((tx, chat, upTo) => tx.clear(imagesOf(chat.id), upTo));
  history.changed.listen((tx, chat, { before, after }) => {
    if (after?.content.type === 'image')
      tx.put(imagesOf(chat.id), { id: after.id, sentAt: after.sentAt });
    else if (before?.content.type === 'image') tx.delete(imagesOf(chat.id), before.id);
  });

  /** An image, and the ids of those before and after it in its chat. */
  return async function findImage(conversationId: string, id: string) {
    const message = await store.get(messagesOf(conversationId), id);
    if (message?.content.type !== 'image') return undefined;
    const images = imagesOf(conversationId);
    const place = placeOf(images, message);
    const [previous] = await store.list(images, { before: place, descending: true, limit: 1 });
    const [next] = await store.list(images, { after: place, limit: 1 });
    return { message, content: message.content, previousId: previous?.id, nextId: next?.id };
  };
}

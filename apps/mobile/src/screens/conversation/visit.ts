import type { Draft } from '@waxwing/client/conversations/drafts';
import { wordsOf, type Message } from '@waxwing/client/conversations/message';
import type { MessagePlace, ShownMessage } from '@waxwing/client/conversations/timeline';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** Where the list is to go: to a message, to the unread divider at a time, or else to the latest. */
export type Destination = Partial<MessagePlace>;

/** What the list, the menus and the composer share for as long as a chat is open. */
export interface Visit {
  chat: ConversationRef;
  destination: Destination;
  /** The latest message is out of sight. */
  isAway: boolean;
  draft: Draft;
  /** Takes over the composer, while the draft waits. */
  edit?: Draft & { id: string };
  goTo: (destination: Destination) => void;
  setAway: (isAway: boolean) => void;
  /** Changes what is in the composer. */
  write: (change: Partial<Draft>) => void;
  startReply: (message: ShownMessage) => void;
  endReply: () => void;
  startEdit: (message: Message) => void;
  endEdit: () => void;
}

export const createVisit = (start: Pick<Visit, 'chat' | 'destination' | 'draft'>) =>
  createStore<Visit>((set) => ({
    ...start,
    isAway: false,
    goTo: ({ id, sentAt }) => set({ destination: { id, sentAt } }),
    setAway: (isAway) => set({ isAway }),
    write: (change) =>
      set(({ draft, edit }) =>
        edit ? { edit: { ...edit, ...change } } : { draft: { ...draft, ...change } },
      ),

    // Going on under my name with what I began anonymously would give me away.
    startReply: ({ id, anonymous, quote }) =>
      set(({ draft }) => ({
        edit: undefined,
        draft: {
          ...draft,
          replyTo: id,
          anonymous: anonymous || quote?.anonymous || draft.anonymous,
        },
      })),
    endReply: () => set(({ draft }) => ({ draft: { ...draft, replyTo: undefined } })),

    startEdit({ id, content, anonymous }) {
      const words = wordsOf(content);
      if (words) set({ edit: { id, anonymous, text: words.body, mentions: words.mentions } });
    },
    endEdit: () => set({ edit: undefined }),
  }));

export const VisitContext = createContext<StoreApi<Visit> | undefined>(undefined);

export function useVisitStore() {
  const visit = use(VisitContext);
  invariant(visit, 'This belongs inside an open conversation.');
  return visit;
}

export const useVisit = <Slice>(select: (visit: Visit) => Slice) =>
  useStore(useVisitStore(), select);

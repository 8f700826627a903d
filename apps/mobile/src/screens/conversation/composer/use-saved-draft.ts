import type { Draft } from '@waxwing/client/conversations/drafts';
import { reportFault } from '@waxwing/client/faults';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { useMessenger } from '../../../hooks/services';
import { useIsWatched } from '../../../hooks/use-is-watched';
import { useVisitStore } from '../visit';

/** A crash loses at most this much typing, and a keystroke costs no write. */
const SAVE_EVERY_MS = 500;

/** Keeps the draft in the local database: while typing, and at once on sending or looking away. */
export function useSavedDraft(chat: ConversationRef) {
  const { conversations } = useMessenger();
  const visit = useVisitStore();
  const isWatched = useIsWatched();
  useEffect(() => {
    const save = throttle(
      (draft: Draft) => void conversations.saveDraft(chat, draft).catch(reportFault),
      SAVE_EVERY_MS,
    );
    const stop = visit.subscribe(({ draft }, before) => {
      if (draft === before.draft) return;
      save(draft);
      if (!draft.text) save.flush();
    });
    return () => {
      stop();
      save.flush();
    };
  }, [conversations, chat, visit, isWatched]);
}

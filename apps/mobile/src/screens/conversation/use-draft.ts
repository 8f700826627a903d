import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { readDraft, setDraft, useDrafts } from '../../store/drafts';

export function useDraft(chat: ConversationRef) {
  const { messages } = useMessenger();
  const text = useDrafts((drafts) => drafts[chat.id] ?? '');
  const isBlank = text.trim() === '';

  const sending = useAction(
    async (typed: string) => {
      try {
        await messages.sendText(chat, typed);
      } catch (error) {
        setDraft(chat.id, typed + readDraft(chat.id));
        throw error;
      }
    },
    { inline: true },
  );

  return {
    text,
    isBlank,
    error: sending.error,
    change: (typed: string) => {
      if (sending.error) sending.reset();
      setDraft(chat.id, typed);
    },
    /** Empties the box at once, ready for the next message. A refusal puts the text back. */
    send: () => {
      if (isBlank) return;
      setDraft(chat.id, '');
      sending.run(text);
    },
  };
}

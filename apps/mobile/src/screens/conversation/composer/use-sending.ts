import type { Draft } from '@waxwing/client/conversations/drafts';
import { parseWords } from '@waxwing/client/conversations/words';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useVisitStore } from '../visit';

/** Empties the box at once, ready for the next message. A refusal puts the text back. */
export function useSending(chat: ConversationRef) {
  const { messages } = useMessenger();
  const visit = useVisitStore();

  function noteSent() {
    const { endReply, goTo } = visit.getState();
    endReply();
    goTo({});
  }

  async function sendDraft(draft: Draft) {
    const { write } = visit.getState();
    write({ text: '', mentions: undefined });
    try {
      await messages.sendText(chat, draft.text, draft);
      noteSent();
    } catch (error) {
      write({ ...draft, text: draft.text + visit.getState().draft.text });
      throw error;
    }
  }

  async function saveEdit(edit: Draft & { id: string }) {
    const { body, mentions } = parseWords(edit.text, edit.mentions);
    visit.getState().endEdit();
    try {
      await messages.edit(chat, edit.id, body, mentions);
    } catch (error) {
      visit.setState((state) => ({ edit: state.edit ?? edit }));
      throw error;
    }
  }

  const sending = useAction(
    async () => {
      const { edit, draft } = visit.getState();
      if ((edit ?? draft).text.trim()) await (edit ? saveEdit(edit) : sendDraft(draft));
    },
    { inline: true },
  );

  return { ...sending, noteSent };
}

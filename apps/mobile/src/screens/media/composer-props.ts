import type { SendOptions } from '@waxwing/client/conversations/sending';
import type { ConversationRef } from '@waxwing/client/messaging/channel';

/** What the composer tells each of its ways to send something other than text. */
export interface ComposerProps {
  chat: ConversationRef;
  options?: SendOptions;
  onSent?: () => void;
}

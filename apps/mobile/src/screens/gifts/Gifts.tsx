import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { Celebration } from './effects/Celebration';

/** What gifts lay over an open chat. */
export function Gifts({ chat }: { chat: ConversationRef }) {
  return <Celebration chat={chat} />;
}

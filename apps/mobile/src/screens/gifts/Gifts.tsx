import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { Celebration } from './effects/Celebration';
import { GiftPicker } from './picker/GiftPicker';

/** What gifts lay over an open chat. */
export function Gifts({ chat }: { chat: ConversationRef }) {
  return (
    <>
      <GiftPicker chat={chat} />
      <Celebration chat={chat} />
    </>
  );
}

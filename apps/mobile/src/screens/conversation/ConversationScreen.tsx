import type { StaticScreenProps } from '@react-navigation/native';
import { reportFault } from '@waxwing/client/faults';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useEffect } from 'react';
import { Screen } from '../../components/Screen';
import { useMessenger } from '../../hooks/services';
import { useIsWatched } from '../../hooks/use-is-watched';
import { useConversation } from '../../queries/conversations';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';

export function ConversationScreen({
  route: { params: chat },
}: StaticScreenProps<Readonly<ConversationRef>>) {
  useReadWhileWatched(chat);
  return (
    <Screen key={chat.id} header={<ConversationHeader chat={chat} />} scroll={false}>
      <MessageList chat={chat} />
      <Composer chat={chat} />
    </Screen>
  );
}

function useReadWhileWatched(chat: ConversationRef) {
  const { conversations } = useMessenger();
  const unreadSince = useConversation(chat)?.unreadSince;
  const isWatched = useIsWatched();
  useEffect(() => {
    if (isWatched && unreadSince !== undefined) conversations.markRead(chat).catch(reportFault);
  }, [conversations, chat, isWatched, unreadSince]);
}

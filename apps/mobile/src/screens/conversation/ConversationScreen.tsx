import type { StaticScreenProps } from '@react-navigation/native';
import type { MessagePlace } from '@waxwing/client/conversations/timeline';
import { reportFault } from '@waxwing/client/faults';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useMessenger } from '../../hooks/services';
import { useIsWatched } from '../../hooks/use-is-watched';
import { useConversation, useOpening, type Opening } from '../../queries/conversations';
import { Gifts } from '../gifts/Gifts';
import { JoinCallBanner } from '../calls/JoinCallBanner';
import { JoinRequestsBanner } from '../groups/inviting/JoinRequestsBanner';
import { Composer } from './composer/Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';
import { createVisit, VisitContext } from './visit';

/** With `at`, the chat opens at that message. */
type Params = Readonly<ConversationRef & { at?: MessagePlace }>;

export function ConversationScreen({ route }: StaticScreenProps<Params>) {
  const { kind, id, at } = route.params;
  const chat = useMemo(() => ({ kind, id }), [kind, id]);
  return (
    <Screen key={id} header={<ConversationHeader chat={chat} />} scroll={false}>
      <Loaded query={useOpening(chat)}>
        {(opening) => <OpenChat chat={chat} at={at} {...opening} />}
      </Loaded>
    </Screen>
  );
}

function OpenChat({
  chat,
  at,
  draft,
  unread,
}: Opening & { chat: ConversationRef; at?: MessagePlace }) {
  const [visit] = useState(() =>
    createVisit({ chat, draft, destination: at ?? { sentAt: unread.unreadSince } }),
  );
  useEffect(() => {
    if (at) visit.setState({ destination: at });
  }, [visit, at]);
  useReadWhileWatched(
    chat,
    useStore(visit, ({ isAway }) => isAway),
  );
  return (
    <VisitContext value={visit}>
      {chat.kind === 'group' && <JoinCallBanner chat={chat} />}
      <JoinRequestsBanner chat={chat} />
      <MessageList chat={chat} unread={unread} />
      <Composer chat={chat} />
      <Gifts chat={chat} />
    </VisitContext>
  );
}

/** What arrives while I am further up stays unread, and is counted on the way back down. */
function useReadWhileWatched(chat: ConversationRef, isAway: boolean) {
  const { conversations } = useMessenger();
  const unreadUntil = useConversation(chat)?.unreadUntil;
  const isReading = useIsWatched() && !isAway;
  useEffect(() => {
    if (isReading) conversations.markRead(chat).catch(reportFault);
  }, [conversations, chat, isReading, unreadUntil]);
}

import { useNavigation } from '@react-navigation/native';
import type { ConversationSummary } from '@waxwing/client/conversations/conversations';
import { isMuted } from '@waxwing/client/conversations/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { MenuChoices } from '../../components/PromptHost';
import { Text } from '../../components/Text';
import { useLongPressMenu } from '../../hooks/use-long-press-menu';
import { asOneLine } from '../../i18n/in-brief';
import { useIsTyping } from '../../queries/conversations';
import { useChatName } from '../../queries/names';
import { useDeletionChoice, usePinChoice } from '../conversation/chat-choices';
import { MessagePreview, PreviewLine } from '../conversation/MessagePreview';
import { useMuteChoice } from '../conversation/use-mute-choice';
import { ChatRowFrame } from './ChatRowFrame';

interface ChatRowProps {
  conversation: ConversationSummary;
  now: number;
}

export const ChatRow = memo(function ChatRow({ conversation, now }: ChatRowProps) {
  const { kind, id, unread, unreadMentions = 0, pinned, lastMessageAt } = conversation;
  const chat = { kind, id };
  const { t } = useTranslation();
  const navigation = useNavigation();
  const muted = isMuted(conversation, now);
  const menu = useLongPressMenu({
    title: useChatName(chat),
    content: <ChatMenu chat={chat} muted={muted} pinned={pinned} />,
  });
  return (
    <ChatRowFrame
      chat={chat}
      at={lastMessageAt}
      now={now}
      marks={
        <>
          {muted && <Icon name="bellOff" size={14} tone="quiet" label={t('chats.muted')} />}
          {pinned && <Icon name="pin" size={14} tone="quiet" label={t('conversation.pinned')} />}
        </>
      }
      onPress={() => navigation.navigate('Conversation', chat)}
      onLongPress={menu.show}
      {...menu.accessibility}
      {...menu.keyboard}
    >
      <Latest chat={chat} {...conversation} />
      {unreadMentions > 0 && (
        <Icon name="at" size={18} tone="accent" label={t('conversation.mentionsYou')} />
      )}
      <CountBadge count={unread} quiet={muted} label={t('tabs.unread', { count: unread })} />
    </ChatRowFrame>
  );
}, isEqual);

function Latest({
  chat,
  lastMessage,
  draftText,
  unread,
}: ConversationSummary & { chat: ConversationRef }) {
  const { t } = useTranslation();
  if (useIsTyping(chat)) {
    return (
      <PreviewLine name="">
        <Text variant="caption" tone="accent">
          {t('conversation.typing')}
        </Text>
      </PreviewLine>
    );
  }
  if (draftText && unread === 0) {
    return (
      <PreviewLine name={t('conversation.draft')} tone="accent">
        {asOneLine(draftText)}
      </PreviewLine>
    );
  }
  return lastMessage && <MessagePreview chat={chat} message={lastMessage} />;
}

function ChatMenu({
  chat,
  muted,
  pinned,
}: {
  chat: ConversationRef;
  muted: boolean;
  pinned?: boolean;
}) {
  const choices = [
    usePinChoice(chat, pinned),
    useMuteChoice(chat, muted),
    useDeletionChoice(chat, 'clear'),
  ];
  return <MenuChoices choices={choices} />;
}

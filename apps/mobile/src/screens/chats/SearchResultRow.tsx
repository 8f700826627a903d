import { useNavigation } from '@react-navigation/native';
import { wordsOf } from '@waxwing/client/conversations/message';
import type { SearchResult } from '@waxwing/client/conversations/search';
import { excerpt } from '@waxwing/shared/messages/search-text';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/use-now';
import { asOneLine } from '../../i18n/in-brief';
import { MessagePreview } from '../conversation/MessagePreview';
import { ChatRowFrame } from './ChatRowFrame';

export const SearchResultRow = memo(function SearchResultRow({
  chat,
  message,
  typed,
}: SearchResult & { typed: string }) {
  const navigation = useNavigation();
  const { id, sentAt, content } = message;
  const { lead, match, rest } = excerpt(wordsOf(content)?.body ?? '', typed);
  const open = () =>
    navigation.navigate('Conversation', { ...chat, at: { id, sentAt } }, { pop: true });
  return (
    <ChatRowFrame chat={chat} at={sentAt} now={useNow()} onPress={open}>
      <MessagePreview chat={chat} message={message} lines={2}>
        {lead}
        <Text variant="strongCaption" tone="accent">
          {match}
        </Text>
        {asOneLine(rest)}
      </MessagePreview>
    </ChatRowFrame>
  );
}, isEqual);

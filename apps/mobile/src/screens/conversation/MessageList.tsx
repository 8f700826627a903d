import type { Message } from '@waxwing/client/conversations/message';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { MESSAGE_PAGE_SIZE, useMessages } from '../../queries/conversations';
import { space } from '../../theme/tokens';
import { EncryptionNotice } from './EncryptionNotice';
import { MessageRow } from './MessageRow';
import { toRows, type Row } from './rows';

/** This near to the newest message, the list follows arrivals. Further up, it holds its place. */
const FOLLOW_DISTANCE = 80;

export function MessageList({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const { query, mayHaveMore, showMore } = useMessages(chat);
  const rows = useMemo(() => toRows(query.data ?? []), [query.data]);
  const list = useScrollToWhatISend(query.data?.[0]);
  return (
    <Loaded query={query}>
      {() => (
        <FlatList
          ref={list}
          role="region"
          aria-label={t('conversation.history')}
          tabIndex={0}
          inverted
          data={rows}
          keyExtractor={({ message }) => message.id}
          renderItem={({ item }) => <MessageRow chat={chat} {...item} />}
          initialNumToRender={MESSAGE_PAGE_SIZE}
          onEndReached={showMore}
          maintainVisibleContentPosition={{
            minIndexForVisible: 0,
            autoscrollToTopThreshold: FOLLOW_DISTANCE,
          }}
          keyboardShouldPersistTaps="handled"
          ListFooterComponent={mayHaveMore ? undefined : EncryptionNotice}
          ListFooterComponentStyle={styles.beginning}
          contentContainerStyle={styles.content}
        />
      )}
    </Loaded>
  );
}

function useScrollToWhatISend(newest: Message | undefined) {
  const list = useRef<FlatList<Row>>(null);
  const sentId = newest?.mine ? newest.id : undefined;
  useEffect(() => {
    if (sentId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sentId]);
  return list;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.l, paddingVertical: space.m },
  beginning: { flexGrow: 1, justifyContent: 'center' },
});

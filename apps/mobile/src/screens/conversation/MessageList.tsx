import type { Unread } from '@waxwing/client/conversations/unread';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { MESSAGE_PAGE_SIZE, useMessagesAround } from '../../queries/conversations';
import { space } from '../../theme/tokens';
import { EncryptionNotice } from './EncryptionNotice';
import { JumpToLatest } from './JumpToLatest';
import { MessageRow } from './MessageRow';
import { toRows } from './rows';
import { useSeeking } from './use-seeking';
import { useVisit, useVisitStore } from './visit';

/** This near to the newest message, the list follows arrivals. Further up, it holds its place. */
const FOLLOW_DISTANCE = 80;

interface MessageListProps {
  chat: ConversationRef;
  /** As it was when the chat was opened. */
  unread: Unread;
}

/** A far destination gets a fresh stretch around it, so nothing in between is ever read. */
export function MessageList(props: MessageListProps) {
  const visit = useVisitStore();
  const [anchorAt, setAnchorAt] = useState(visit.getState().destination.sentAt);
  return (
    <View style={styles.frame}>
      <Stretch key={anchorAt} {...props} anchorAt={anchorAt} onOutOfReach={setAnchorAt} />
      <JumpToLatest chat={props.chat} />
    </View>
  );
}

interface StretchProps extends MessageListProps {
  anchorAt: number | undefined;
  onOutOfReach: (sentAt: number | undefined) => void;
}

function Stretch({ chat, unread, ...reach }: StretchProps) {
  const { t } = useTranslation();
  const { query, older, newer } = useMessagesAround(chat, reach.anchorAt);
  const rows = useMemo(() => toRows(query.data ?? [], unread), [query.data, unread]);
  const hasLatest = !newer.mayHaveMore;
  const { isPlaced, listProps } = useSeeking({ ...reach, rows, hasLatest });
  const noteOffset = useAwayFromLatest(isPlaced && !hasLatest);
  return (
    <Loaded query={query}>
      {() => (
        <FlatList
          {...listProps}
          role="region"
          aria-label={t('conversation.history')}
          tabIndex={0}
          inverted
          data={rows}
          keyExtractor={({ message }) => message.id}
          renderItem={({ item }) => <MessageRow chat={chat} {...item} />}
          initialNumToRender={(reach.anchorAt ? 2 : 1) * MESSAGE_PAGE_SIZE}
          onEndReached={older.showMore}
          onStartReached={isPlaced ? newer.showMore : undefined}
          onStartReachedThreshold={1}
          onScroll={({ nativeEvent }) => noteOffset(nativeEvent.contentOffset.y)}
          scrollEventThrottle={50}
          maintainVisibleContentPosition={{
            minIndexForVisible: 0,
            autoscrollToTopThreshold: hasLatest ? FOLLOW_DISTANCE : undefined,
          }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          ListFooterComponent={older.mayHaveMore ? undefined : EncryptionNotice}
          ListFooterComponentStyle={styles.beginning}
          contentContainerStyle={styles.content}
          style={!isPlaced && styles.unplaced}
        />
      )}
    </Loaded>
  );
}

/** Answers with the way to say how far the list is scrolled. */
function useAwayFromLatest(isCutOff: boolean) {
  const setAway = useVisit((visit) => visit.setAway);
  const [isScrolled, setScrolled] = useState(false);
  useEffect(() => setAway(isScrolled || isCutOff), [setAway, isScrolled, isCutOff]);
  return (offset: number) => setScrolled(offset > FOLLOW_DISTANCE);
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  unplaced: { opacity: 0 },
  content: { flexGrow: 1, paddingVertical: space.m },
  beginning: { flexGrow: 1, justifyContent: 'center' },
});

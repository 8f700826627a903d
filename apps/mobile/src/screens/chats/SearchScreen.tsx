import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { SectionLabel } from '../../components/SectionLabel';
import { useFoundChats, useFoundMessages } from '../../queries/search';
import { size, space } from '../../theme/tokens';
import { ChatAvatar } from '../conversation/ChatAvatar';
import { ChatName } from '../conversation/ChatName';
import { SearchResultRow } from './SearchResultRow';

type Scope = { within?: ConversationRef };

export function SearchScreen({ route }: StaticScreenProps<Scope | undefined>) {
  const { t } = useTranslation();
  const within = route.params?.within;
  const [typed, setTyped] = useState('');
  const label = t(within ? 'conversation.search.within' : 'conversation.search.all');
  const input = <SearchInput autoFocus label={label} onSearch={setTyped} style={styles.input} />;
  return (
    <Screen header={<AppBar title={input} />} scroll={false}>
      {typed ? (
        <Results key={typed} typed={typed} within={within} />
      ) : (
        <EmptyState
          icon="search"
          title={t('conversation.search.title')}
          message={t('conversation.search.hint')}
        />
      )}
    </Screen>
  );
}

/** Names are found at once, and do not wait for the search through every message. */
function Results({ typed, within }: Scope & { typed: string }) {
  const { t } = useTranslation();
  const chats = useFoundChats(within ? '' : typed);
  const { query, showMore } = useFoundMessages(typed, within);
  if (!chats) return <LoadingState />;
  const nothing = chats.length === 0 && (
    <EmptyState
      icon="search"
      title={t('conversation.search.none')}
      message={t('conversation.search.noneHint')}
    />
  );
  return (
    <FlatList
      data={query.data}
      keyExtractor={({ chat, message }) => chat.id + message.id}
      renderItem={({ item }) => <SearchResultRow {...item} typed={typed} />}
      onEndReached={showMore}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {chats.length > 0 && <FoundChats chats={chats} />}
          {query.data?.length ? (
            <SectionLabel>{t('conversation.search.messages')}</SectionLabel>
          ) : null}
        </>
      }
      ListEmptyComponent={<Loaded query={query}>{() => nothing}</Loaded>}
    />
  );
}

function FoundChats({ chats }: { chats: ConversationRef[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('tabs.Chats')}</SectionLabel>
      {chats.map((chat) => (
        <ListRow
          key={chat.id}
          leading={<ChatAvatar chat={chat} />}
          title={<ChatName chat={chat} />}
          onPress={() => navigation.navigate('Conversation', chat)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  input: { flex: 1, minWidth: 0, minHeight: size.target, marginEnd: space.m },
});

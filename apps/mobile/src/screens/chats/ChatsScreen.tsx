import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/use-now';
import { CHAT_PAGE_SIZE, useConversations } from '../../queries/conversations';
import { showMenu } from '../../store/prompt';
import { size, space } from '../../theme/tokens';
import { NewDeviceCallout } from '../devices/NewDeviceCallout';
import { PendingJoins } from '../groups/joining/PendingJoins';
import { FirstObstacle } from '../notifications/ObstacleCallout';
import { ChatRow } from './ChatRow';

export function ChatsScreen() {
  const { t } = useTranslation();
  const { query, showMore } = useConversations();
  const now = useNow();
  return (
    <Screen header={<AppBar title={t('tabs.Chats')} actions={<SearchButton />} />} scroll={false}>
      <Loaded query={query}>
        {(conversations) => (
          <FlatList
            data={conversations}
            renderItem={({ item }) => <ChatRow conversation={item} now={now} />}
            initialNumToRender={CHAT_PAGE_SIZE}
            onEndReached={showMore}
            ListHeaderComponent={<Notices hasChats={conversations.length > 0} />}
            ListEmptyComponent={NoChats}
            contentContainerStyle={styles.list}
          />
        )}
      </Loaded>
      <StartButton />
    </Screen>
  );
}

/** Notifications are not brought up until there is someone to hear from. */
function Notices({ hasChats }: { hasChats: boolean }) {
  return (
    <>
      <NewDeviceCallout />
      {hasChats && <FirstObstacle />}
      <PendingJoins />
    </>
  );
}

function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search"
      label={t('conversation.search.all')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}

function NoChats() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Tabs', { screen: 'Contacts' });
  return (
    <EmptyState
      title={t('chats.empty')}
      action={{ label: t('chats.goToContacts'), variant: 'secondary', onPress }}
    />
  );
}

function StartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerChoices = () =>
    showMenu({
      title: t('chats.start'),
      choices: [
        { label: t('chats.newChat'), icon: 'chat', onPress: () => navigation.navigate('NewChat') },
        { label: t('groups.new'), icon: 'people', onPress: () => navigation.navigate('NewGroup') },
        {
          label: t('groups.join.withLink'),
          icon: 'link',
          onPress: () => navigation.navigate('PasteLink'),
        },
      ],
    });
  return (
    <IconButton
      primary
      icon="plus"
      label={t('chats.start')}
      onPress={offerChoices}
      style={styles.start}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: size.row + 2 * space.l },
  start: { position: 'absolute', end: space.l, bottom: space.l, width: size.row, height: size.row },
});

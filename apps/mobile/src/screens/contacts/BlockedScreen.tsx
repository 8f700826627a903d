import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useContacts } from '../../queries/contacts';
import { ContactRow } from './ContactRow';

export function BlockedScreen() {
  const { t } = useTranslation();
  const query = useContacts('blocked');
  const empty = (
    <EmptyState
      icon="block"
      title={t('contacts.noneBlockedTitle')}
      message={t('contacts.noneBlockedMessage')}
    />
  );
  return (
    <Screen scroll={false} header={<AppBar title={t('contacts.blockList')} />}>
      <Loaded query={query}>
        {(blocked) => (
          <FlatList
            data={blocked}
            renderItem={({ item }) => <ContactRow contact={item} />}
            ListEmptyComponent={empty}
            contentContainerStyle={styles.list}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});

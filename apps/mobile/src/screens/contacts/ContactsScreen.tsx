import { useNavigation } from '@react-navigation/native';
import type { Contact } from '@waxwing/shared/contacts/contact';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useContacts } from '../../queries/contacts';
import { ContactRow } from './ContactRow';

const SECTIONS = ['pending_in', 'accepted', 'pending_out'] as const;

const sectionsOf = (contacts: Contact[]) =>
  SECTIONS.map((key) => ({ key, data: contacts.filter(({ state }) => state === key) })).filter(
    ({ data }) => data.length > 0,
  );

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useContacts();
  const add = { label: t('contacts.add'), onPress: () => navigation.navigate('AddContact') };

  const header = (
    <AppBar title={t('tabs.Contacts')} actions={<IconButton icon="personAdd" {...add} />} />
  );
  const empty = (
    <EmptyState
      icon="people"
      title={t('contacts.emptyTitle')}
      message={t('contacts.emptyMessage')}
      action={{ ...add, label: t('contacts.findById') }}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <Loaded query={query}>
        {(contacts) => (
          <SectionList
            sections={sectionsOf(contacts)}
            renderSectionHeader={({ section }) => (
              <SectionLabel>{t(`contacts.sections.${section.key}`)}</SectionLabel>
            )}
            renderItem={({ item }) => <ContactRow contact={item} />}
            stickySectionHeadersEnabled={false}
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

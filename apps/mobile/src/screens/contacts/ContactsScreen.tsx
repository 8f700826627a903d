import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ContactList } from './ContactList';

const SECTIONS = ['pending_in', 'accepted', 'pending_out'] as const;

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = SECTIONS.map((state) => ({ state, label: t(`contacts.sections.${state}`) }));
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
      <ContactList sections={sections} empty={empty} />
    </Screen>
  );
}

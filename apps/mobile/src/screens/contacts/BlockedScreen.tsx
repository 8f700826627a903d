import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ContactList } from './ContactList';

export function BlockedScreen() {
  const { t } = useTranslation();
  const empty = (
    <EmptyState
      icon="block"
      title={t('contacts.noneBlockedTitle')}
      message={t('contacts.noneBlockedMessage')}
    />
  );
  return (
    <Screen scroll={false} header={<AppBar title={t('contacts.blockList')} />}>
      <ContactList sections={[{ state: 'blocked' }]} empty={empty} />
    </Screen>
  );
}

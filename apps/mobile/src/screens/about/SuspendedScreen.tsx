import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/services';
import { useIsSuspended } from '../../hooks/use-is-suspended';
import { useLeaveWhen } from '../../hooks/use-leave-when';
import { ContactUsRow } from './ContactUsRow';
import { LegalRows } from './LegalLinks';
import { useOpenPage } from './use-open-page';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const { publicId } = useAccount();
  const open = useOpenPage();
  useLeaveWhen(!useIsSuspended());

  // The bar is not the screen's header, which would bring the banner that leads here.
  return (
    <Screen>
      <AppBar />
      <EmptyState
        icon="block"
        title={t('about.suspended.title')}
        message={t('about.suspended.message', { publicId })}
      />
      <ContactUsRow />
      <LegalRows />
      <ListRow
        destructive
        role="link"
        title={t('about.suspended.deleteAccount')}
        subtitle={t('about.suspended.billing')}
        trailing={<Icon name="outward" size={16} tone="quiet" />}
        onPress={() => open('delete-account')}
      />
    </Screen>
  );
}

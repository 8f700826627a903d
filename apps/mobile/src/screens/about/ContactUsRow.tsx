import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useMessenger } from '../../hooks/services';
import { useCopy } from '../../hooks/use-copy';

export function ContactUsRow() {
  const { t } = useTranslation();
  const { support } = useMessenger();
  const copy = useCopy();
  const query = useQuery({ queryKey: ['contact-address'], queryFn: support.contactAddress });
  const email = query.data;

  function write() {
    // A phone without a mail app still gets the address.
    if (email) Linking.openURL(`mailto:${email}`).catch(() => copy(email));
    else void query.refetch();
  }

  return (
    <ListRow
      role="link"
      title={t('about.contact')}
      subtitle={email ?? t(query.isError ? 'about.contactUnknown' : 'common.loading')}
      busy={query.isLoading}
      trailing={<Icon name={email ? 'outward' : 'retry'} size={16} tone="quiet" />}
      onPress={write}
    />
  );
}

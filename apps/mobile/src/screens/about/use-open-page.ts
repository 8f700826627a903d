import type { PageName } from '@waxwing/shared/support/pages';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePlatform } from '../../hooks/services';
import { showToast } from '../../store/toast';

/** Opens one of the server's own web pages in the phone's browser. */
export function useOpenPage() {
  const { t } = useTranslation();
  const { serverUrl } = usePlatform();
  return (page: PageName) => {
    Linking.openURL(`${serverUrl}/${page}`).catch(() => showToast(t('about.cannotOpen'), 'failed'));
  };
}

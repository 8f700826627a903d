import { useTranslation } from 'react-i18next';
import { showToast } from '../store/toast';
import { usePlatform } from './services';

export function useCopy() {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  return (text: string) => {
    clipboard.copy(text);
    showToast(t('common.copied'));
  };
}

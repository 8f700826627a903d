import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useIsOffline } from '../../../hooks/use-is-offline';
import { openGiftPicker } from './gift-draft';

export function GiftButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="gift"
      label={t('gifts.open')}
      disabled={useIsOffline()}
      onPress={openGiftPicker}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useIsOffline } from '../../hooks/use-is-offline';
import { showToast } from '../../store/toast';

export function RestoreButton() {
  const { t } = useTranslation();
  const { shop } = useMessenger();
  const restore = useAction(() => shop.restore(), {
    onSuccess(outcome) {
      if (outcome === 'cancelled') return;
      showToast(t(`shop.membership.${outcome}`), outcome === 'restored' ? 'done' : 'failed');
    },
  });
  return (
    <Button
      compact
      variant="quiet"
      label={t('shop.membership.restore')}
      busy={restore.busy}
      disabled={useIsOffline()}
      onPress={restore.run}
    />
  );
}

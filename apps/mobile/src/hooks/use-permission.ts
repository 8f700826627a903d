import { useTranslation } from 'react-i18next';
import type { Permission } from '../media/parts';
import { askToConfirm } from '../store/prompt';
import { usePlatform } from './services';
import { useAction } from './use-action';

/** Says whether all are granted. At the first that is not, it offers "Open settings". */
export function usePermission() {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const openSettings = useAction(permissions.openSettings);

  return async function obtain(...needed: Permission[]) {
    for (const permission of needed) {
      if (await permissions.request(permission)) continue;
      askToConfirm({
        title: t(`permissions.${permission}.title`),
        message: t(`permissions.${permission}.message`),
        action: t('permissions.openSettings'),
        onConfirm: openSettings.run,
      });
      return false;
    }
    return true;
  };
}

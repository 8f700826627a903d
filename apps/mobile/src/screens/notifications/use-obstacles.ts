import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useMessenger, usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { askToConfirm } from '../../store/prompt';

export interface Obstacle {
  name: 'permission' | 'channel' | 'fullScreen';
  remedy?: { label: string; onPress: () => void };
}

/** Asked again whenever the app returns, since the answer is changed in the phone's settings. */
function useAllowances() {
  const { notifications, callDisplay } = usePlatform();
  return useQuery({
    queryKey: ['notification-allowances'],
    queryFn: async () => ({
      notify: await notifications.areAllowed(),
      fillScreen: await callDisplay.fullScreen?.isAllowed(),
    }),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
}

/** What keeps this phone from telling its owner of a message or a call, the worst first. */
export function useObstacles(): Obstacle[] {
  const { t } = useTranslation();
  const { notifications, callDisplay } = usePlatform();
  const { reachable } = useStore(useMessenger().pushReach);
  const { data: allowed, refetch } = useAllowances();
  const openSettings = useAction(notifications.openSettings);
  const allowFullScreen = useAction(async () => callDisplay.fullScreen?.openSettings());

  const offerSettings = () =>
    askToConfirm({
      title: t('notifications.obstacles.permission.title'),
      message: t('notifications.refused'),
      action: t('permissions.openSettings'),
      onConfirm: openSettings.run,
    });
  const ask = useAction(notifications.askToAllow, {
    onSuccess: (granted) => (granted ? refetch() : offerSettings()),
  });

  const mendable = (name: 'permission' | 'fullScreen', mend: () => void): Obstacle => ({
    name,
    remedy: { label: t(`notifications.obstacles.${name}.action`), onPress: () => mend() },
  });
  return [
    allowed?.notify === false && mendable('permission', ask.run),
    reachable === false && { name: 'channel' as const },
    allowed?.fillScreen === false && mendable('fullScreen', allowFullScreen.run),
  ].filter((obstacle) => obstacle !== false);
}

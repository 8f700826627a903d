import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { usePreferences } from '../../hooks/services';
import { useObstacles, type Obstacle } from './use-obstacles';

export function ObstacleCallout({
  name,
  remedy,
  onDismiss,
}: Obstacle & { onDismiss?: () => void }) {
  const { t } = useTranslation();
  return (
    <Callout
      icon="bellOff"
      title={t(`notifications.obstacles.${name}.title`)}
      message={t(`notifications.obstacles.${name}.message`)}
      dismissal={onDismiss && { label: t('notifications.dismiss'), onPress: onDismiss }}
      remedy={remedy}
    />
  );
}

/** For the list of chats, where each is said until it is dismissed. Settings goes on saying it. */
export function FirstObstacle() {
  const { dismissedHints, dismissHint } = usePreferences((preferences) => preferences);
  const hintFor = ({ name }: Obstacle) => `notifications/${name}`;
  const first = useObstacles().find((obstacle) => !dismissedHints.includes(hintFor(obstacle)));
  return first && <ObstacleCallout {...first} onDismiss={() => dismissHint(hintFor(first))} />;
}

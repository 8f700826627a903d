import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { usePreferences } from '../../hooks/services';
import { space } from '../../theme/tokens';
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
    >
      {(remedy ?? onDismiss) && (
        <View style={styles.buttons}>
          {onDismiss && (
            <Button
              compact
              variant="quiet"
              label={t('notifications.dismiss')}
              onPress={onDismiss}
            />
          )}
          {remedy && <Button compact variant="secondary" {...remedy} />}
        </View>
      )}
    </Callout>
  );
}

/** For the list of chats, where each is said until it is dismissed. Settings goes on saying it. */
export function FirstObstacle() {
  const { dismissedHints, dismissHint } = usePreferences((preferences) => preferences);
  const hintFor = ({ name }: Obstacle) => `notifications/${name}`;
  const first = useObstacles().find((obstacle) => !dismissedHints.includes(hintFor(obstacle)));
  return first && <ObstacleCallout {...first} onDismiss={() => dismissHint(hintFor(first))} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s },
});

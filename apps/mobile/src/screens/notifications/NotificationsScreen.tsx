import { PREVIEWS } from '@waxwing/client/notifications/news';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useMessenger, usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useLocalQuery } from '../../hooks/use-local-query';
import { space } from '../../theme/tokens';
import { ObstacleCallout } from './ObstacleCallout';
import { useObstacles } from './use-obstacles';

function PreviewChoices() {
  const { t } = useTranslation();
  const { news } = useMessenger();
  const preview = useLocalQuery({ key: ['notification-preview'], shelves: [], read: news.preview });
  const choose = useAction(news.setPreview, { onSuccess: () => preview.refetch() });
  return PREVIEWS.map((choice) => (
    <ChoiceRow
      key={choice}
      role="radio"
      title={t(`notifications.previews.${choice}`)}
      selected={choice === preview.data}
      onPress={() => choose.run(choice)}
    />
  ));
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const obstacles = useObstacles();
  const openSettings = useAction(usePlatform().notifications.openSettings);
  return (
    <Screen header={<AppBar title={t('notifications.title')} />}>
      {obstacles.map((obstacle) => (
        <ObstacleCallout key={obstacle.name} {...obstacle} />
      ))}
      <SectionLabel>{t('notifications.preview')}</SectionLabel>
      <PreviewChoices />
      <Text variant="caption" tone="quiet" style={styles.hint}>
        {t('notifications.previewHint')}
      </Text>
      <ListRow
        drillDown
        title={t('notifications.sounds')}
        subtitle={t('notifications.soundsHint')}
        onPress={() => openSettings.run()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { padding: space.l } });

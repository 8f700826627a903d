import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../brand/Mark';
import { Wordmark } from '../../brand/Wordmark';
import { AppBar } from '../../components/AppBar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/services';
import { ThemeContext } from '../../theme/theme';
import { space, themes } from '../../theme/tokens';
import { ContactUsRow } from './ContactUsRow';
import { LegalRows } from './LegalLinks';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = usePlatform().deviceInfo;
  return (
    <Screen header={<AppBar title={t('about.title')} />}>
      <ThemeContext value={themes.stage}>
        <View style={styles.brand}>
          <Mark size={80} />
          <Wordmark size={40} />
          <Text variant="label" tone="quiet" selectable>
            {t('about.version', { version: appVersion })}
          </Text>
        </View>
      </ThemeContext>
      <ListRow
        drillDown
        title={t('about.feedback.title')}
        onPress={() => navigation.navigate('Feedback')}
      />
      <ContactUsRow />
      <LegalRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xxl,
    backgroundColor: themes.stage.canvas,
  },
});

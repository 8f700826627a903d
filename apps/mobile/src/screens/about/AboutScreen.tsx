import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '../../brand/Mark';
import { Wordmark } from '../../brand/Wordmark';
import { AppBar } from '../../components/AppBar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/services';
import { themedStyles } from '../../theme/theme';
import { fills, radius, size, space } from '../../theme/tokens';
import { ContactUsRow } from './ContactUsRow';
import { LegalRows } from './LegalLinks';

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { appVersion } = usePlatform().deviceInfo;
  return (
    <Screen header={<AppBar title={t('about.title')} />}>
      <View style={styles.brand}>
        <View style={styles.tile}>
          <Mark size={64} />
        </View>
        <Wordmark size={40} />
        <Text variant="label" tone="quiet" selectable>
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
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

const useStyles = themedStyles((theme) => ({
  brand: {
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xxl,
    borderBottomWidth: size.hairline,
    borderColor: theme.hairline,
  },
  tile: { padding: space.l, borderRadius: radius.m, backgroundColor: fills.pine },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { LegalLinks } from './LegalLinks';

export function Consent() {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="caption" tone="quiet" centered>
        {t('about.consent')}
      </Text>
      <View style={styles.links}>
        <LegalLinks />
      </View>
    </View>
  );
}

// The links keep a thumb's height, and still read as the sentence's next line.
const styles = StyleSheet.create({ links: { marginVertical: -space.m } });

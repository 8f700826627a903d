import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useBalances } from '../../../queries/wallet';
import { space } from '../../../theme/tokens';

export function Shortfall({ cost, onDecline }: { cost: number; onDecline: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useBalances()?.coins ?? 0;
  return (
    <View style={styles.prompt}>
      <Text role="alert" tone="quiet" style={styles.message}>
        {t('gifts.shortfall.message', { count: cost, balance })}
      </Text>
      <Button
        label={t('gifts.shortfall.shop')}
        onPress={() => navigation.navigate('CoinShop', { missing: cost - balance })}
      />
      <Button variant="quiet" label={t('gifts.shortfall.later')} onPress={onDecline} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
  message: { marginBottom: space.l },
});

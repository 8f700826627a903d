import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../brand/Mark';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useClientState } from '../../hooks/services';
import { space } from '../../theme/tokens';

export function LaunchScreen() {
  const { t } = useTranslation();
  const isHeldUp = useClientState(
    (state) => state.status === 'starting' && state.fault !== undefined,
  );
  return (
    <Screen stage padded>
      <View style={styles.centered}>
        <Mark />
        {isHeldUp && (
          <Text role="status" tone="quiet" centered>
            {t('common.waitingForStorage')}
          </Text>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

/** Stands above a chat's first message, and so is also what an empty chat shows. */
export function EncryptionNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon name="lock" tone="accent" />
      <Text variant="label" centered>
        {t('conversation.encrypted')}
      </Text>
      <Text variant="caption" tone="quiet" centered>
        {t('conversation.encryptedHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.s,
    maxWidth: 260,
    paddingVertical: space.xl,
  },
});

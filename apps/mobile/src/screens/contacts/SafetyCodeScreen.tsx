import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { AppBar } from '../../components/AppBar';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/services';
import { useContact, useSafetyCode } from '../../queries/contacts';
import { space } from '../../theme/tokens';
import { KeyDigits } from './KeyDigits';

export function SafetyCodeScreen({ route }: StaticScreenProps<{ userId: string }>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const { nickname = '', avatarId } = useContact(userId).data ?? {};
  const query = useSafetyCode(userId);
  return (
    <Screen padded header={<AppBar title={t('contacts.safetyCode')} />}>
      <View style={styles.pair}>
        <Avatar id={account.id} avatarId={account.avatarId} size="large" />
        <Icon name="lock" tone="accent" />
        <Avatar id={userId} avatarId={avatarId} size="large" />
      </View>
      <Text centered>{t('contacts.safetyCodeMessage', { nickname })}</Text>
      <Loaded query={query}>{(groups) => <KeyDigits groups={groups} />}</Loaded>
      <Text variant="caption" tone="quiet" centered>
        {t('contacts.safetyCodeChanges')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    paddingVertical: space.s,
  },
});

import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFingerprint } from '../../queries/account';
import { KeyDigits } from '../contacts/KeyDigits';

export function FingerprintScreen() {
  const { t } = useTranslation();
  const query = useFingerprint();
  return (
    <Screen padded header={<AppBar title={t('me.fingerprint')} />}>
      <Text centered>{t('me.fingerprintMessage')}</Text>
      <Loaded query={query}>{(groups) => <KeyDigits groups={groups} />}</Loaded>
      <Text variant="caption" tone="quiet" centered>
        {t('me.fingerprintChanges')}
      </Text>
    </Screen>
  );
}

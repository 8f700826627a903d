import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount, usePreferences } from '../../hooks/services';
import { useReadReceipts } from '../../queries/account';
import { APPEARANCES } from '../../store/preferences';
import { showMenu } from '../../store/prompt';
import { AccountRows } from '../devices/AccountRows';
import { LanguageRow } from './LanguageRow';

function ReadReceiptsRow() {
  const { t } = useTranslation();
  const { areOn, turn } = useReadReceipts();
  return (
    <SwitchRow
      title={t('me.readReceipts')}
      subtitle={t('me.readReceiptsHint')}
      value={areOn ?? false}
      disabled={areOn === undefined}
      onChange={turn}
    />
  );
}

function AppearanceRow() {
  const { t } = useTranslation();
  const { appearance, setAppearance } = usePreferences((preferences) => preferences);
  const choose = () =>
    showMenu({
      title: t('me.appearance'),
      choices: APPEARANCES.map((choice) => ({
        label: t(`me.appearances.${choice}`),
        selected: choice === appearance,
        onPress: () => setAppearance(choice),
      })),
    });
  return (
    <ListRow
      drillDown
      title={t('me.appearance')}
      value={t(`me.appearances.${appearance}`)}
      onPress={choose}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { whoCanAddMe } = useAccount();
  return (
    <Screen header={<AppBar title={t('me.settings')} />}>
      <SectionLabel>{t('me.privacy')}</SectionLabel>
      <ListRow
        drillDown
        title={t('me.whoCanAddMe')}
        value={t(`me.whoCanAddMeChoices.${whoCanAddMe}`)}
        onPress={() => navigation.navigate('WhoCanAddMe')}
      />
      <ReadReceiptsRow />
      <ListRow
        drillDown
        title={t('contacts.blockList')}
        onPress={() => navigation.navigate('Blocked')}
      />
      <SectionLabel>{t('me.security')}</SectionLabel>
      <ListRow
        drillDown
        title={t('devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
      <ListRow
        drillDown
        title={t('me.fingerprint')}
        onPress={() => navigation.navigate('Fingerprint')}
      />
      <SectionLabel>{t('me.thisPhone')}</SectionLabel>
      <ListRow
        drillDown
        title={t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <AppearanceRow />
      <LanguageRow />
      <AccountRows />
    </Screen>
  );
}

import type { Applicant } from '@waxwing/client/devices/own-devices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useMessenger, usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useLeaveWhen } from '../../hooks/use-leave-when';
import { askToConfirm } from '../../store/prompt';
import { showToast } from '../../store/toast';
import { space } from '../../theme/tokens';

/** Finds the device behind a code, and links it once its name has been confirmed. */
function useLinking(withHistory: boolean) {
  const { t } = useTranslation();
  const { ownDevices } = useMessenger();
  const { model: ownName } = usePlatform().deviceInfo;

  const link = useAction(
    (applicant: Applicant) => ownDevices.link(applicant, { withHistory, ownName }),
    { onSuccess: (_, { name }) => showToast(t('devices.link.linked', { name })) },
  );
  useLeaveWhen(link.done);
  const find = useAction(ownDevices.findApplicant, {
    inline: true,
    onSuccess: (applicant) => {
      Keyboard.dismiss();
      askToConfirm({
        title: t('devices.link.confirmTitle', { name: applicant.name }),
        message: t(
          applicant.hasHistory ? 'devices.link.confirmKeepsOwn' : 'devices.link.confirmMessage',
        ),
        action: t('devices.link.confirm'),
        onConfirm: () => link.run(applicant),
      });
    },
  });
  return { ...find, busy: find.busy || link.busy };
}

export function LinkDeviceScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [withHistory, setWithHistory] = useState(true);
  const linking = useLinking(withHistory);
  const submit = () => linking.run(typed);

  return (
    <Screen
      header={<AppBar title={t('devices.link.title')} />}
      footer={<Button label={t('common.continue')} busy={linking.busy} onPress={submit} />}
    >
      <View style={styles.form}>
        <Text>{t('devices.link.how')}</Text>
        <TextField
          label={t('devices.link.code')}
          hint={t('devices.link.caution')}
          error={linking.error}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            linking.clearError();
          }}
          onSubmitEditing={submit}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
        />
      </View>
      <SwitchRow
        title={t('devices.link.history')}
        subtitle={t('devices.link.historyHint')}
        value={withHistory}
        onChange={setWithHistory}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: space.xl, padding: space.l } });

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../brand/Mark';
import { Wordmark } from '../../brand/Wordmark';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useClient, useClientState } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useIsNarrow } from '../../hooks/use-is-narrow';
import { languageIn } from '../../i18n/create-i18n';
import { space } from '../../theme/tokens';
import { Consent } from '../about/Consent';

export function WelcomeScreen() {
  const isNarrow = useIsNarrow();
  const { t } = useTranslation();
  return (
    <Screen stage padded footer={<AddressForm />}>
      <View style={styles.brand}>
        {isNarrow ? <Mark size={72} /> : <Mark />}
        <Wordmark />
        <Text tone="quiet" centered>
          {t('onboarding.tagline')}
        </Text>
      </View>
    </Screen>
  );
}

function AddressForm() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const cause = useClientState((state) => (state.status === 'signedOut' ? state.cause : undefined));
  const [typed, setTyped] = useState('');
  const send = useAction(() => client.requestCode(typed, languageIn(i18n)), {
    inline: true,
    onSuccess: (address) => navigation.navigate('Code', { address }),
  });

  return (
    <>
      <TextField
        label={t('onboarding.address')}
        hint={cause && t(`onboarding.signedOut.${cause}`)}
        error={send.error}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          send.clearError();
        }}
        onSubmitEditing={() => send.run()}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('onboarding.sendCode')} busy={send.busy} onPress={send.run} />
      <Text variant="caption" tone="quiet" centered style={styles.promise}>
        {t('onboarding.promise')}
      </Text>
      <Consent />
    </>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.s },
  promise: { paddingTop: space.s },
});

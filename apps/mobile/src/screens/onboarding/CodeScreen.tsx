import type { StaticScreenProps } from '@react-navigation/native';
import type { Address } from '@waxwing/shared/accounts/address';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { fonts, space } from '../../theme/tokens';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

export function CodeScreen({ route }: StaticScreenProps<{ address: Address }>) {
  const { address } = route.params;
  const { t } = useTranslation();
  const client = useClient();
  const [code, setCode] = useState('');
  const verify = useAction(() => client.verifyCode(address.value, code), { inline: true });

  function changeCode(text: string) {
    setCode(text);
    verify.clearError();
  }

  const footer = (
    <>
      <Button label={t('common.continue')} busy={verify.busy} onPress={verify.run} />
      <ResendButton address={address} onSent={() => changeCode('')} />
    </>
  );
  return (
    <Screen stage padded header={<AppBar />} footer={footer}>
      <StepHeading
        title={t('onboarding.codeTitle')}
        message={t(`onboarding.codeSent.${address.kind}`)}
      >
        <Text variant="strong" style={styles.address}>
          {address.display}
        </Text>
      </StepHeading>
      <TextField
        label={t('onboarding.code')}
        error={verify.error}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => verify.run()}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { writingDirection: 'ltr' },
  code: {
    minHeight: 64,
    fontFamily: fonts.semiBold,
    fontSize: 28,
    letterSpacing: space.s,
    textAlign: 'center',
  },
});

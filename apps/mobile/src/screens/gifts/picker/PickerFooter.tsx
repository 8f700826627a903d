import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Input } from '../../../components/Input';
import { useIsOffline } from '../../../hooks/use-is-offline';
import { space } from '../../../theme/tokens';
import { changeGiftDraft, useGiftDraft } from './gift-draft';
import type { Checkout } from './use-checkout';

export function PickerFooter({ step, checkout }: { step: ButtonProps; checkout: Checkout }) {
  const { t } = useTranslation();
  const note = useGiftDraft((draft) => draft.note);
  const isOffline = useIsOffline();
  const obstacle = isOffline ? t('gifts.offline') : checkout.error;
  return (
    <View style={styles.footer}>
      <Input
        label={t('gifts.note')}
        placeholder={t('gifts.notePlaceholder')}
        enterKeyHint="done"
        value={note}
        onChangeText={(typed) => changeGiftDraft({ note: typed })}
      />
      {obstacle ? <ErrorText>{obstacle}</ErrorText> : null}
      <Button {...step} busy={checkout.busy} disabled={isOffline || step.disabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.s, padding: space.l, paddingTop: space.m },
});

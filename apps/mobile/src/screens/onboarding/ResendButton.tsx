import type { Address } from '@waxwing/shared/accounts/address';
import { SECOND_MS } from '@waxwing/shared/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useClient, usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { languageIn } from '../../i18n/create-i18n';
import { showToast } from '../../store/toast';
import { size } from '../../theme/tokens';

/** A new code cancels the last, so that one gets time to arrive. */
const WAIT_SECONDS = 30;

export function ResendButton({ address, onSent }: { address: Address; onSent: () => void }) {
  const { t, i18n } = useTranslation();
  const client = useClient();
  const { clock } = usePlatform();
  const [seconds, setSeconds] = useState(WAIT_SECONDS);
  const isWaiting = seconds > 0;
  const resend = useAction(() => client.requestCode(address.value, languageIn(i18n)), {
    onSuccess: () => {
      setSeconds(WAIT_SECONDS);
      showToast(t('onboarding.resent'));
      onSent();
    },
  });

  useEffect(() => {
    if (!isWaiting) return undefined;
    // Ticks are not counted, because they stop while the person looks for the code in another app.
    const endsAt = clock() + WAIT_SECONDS * SECOND_MS;
    const tick = () => setSeconds(Math.round((endsAt - clock()) / SECOND_MS));
    const timer = setInterval(tick, SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  if (!isWaiting) {
    return (
      <Button
        variant="quiet"
        label={t('onboarding.resend')}
        busy={resend.busy}
        onPress={resend.run}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="caption" tone="quiet" centered>
        {t('onboarding.resendIn', { seconds })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: size.control, justifyContent: 'center' },
});

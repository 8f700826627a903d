import type { Address } from '@waxwing/shared/accounts/address';
import { SECOND_MS } from '@waxwing/shared/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { showToast } from '../../store/toast';

/** A new code cancels the last, so that one gets time to arrive. */
const WAIT_SECONDS = 30;

export function ResendButton({ address, onSent }: { address: Address; onSent: () => void }) {
  const { t } = useTranslation();
  const client = useClient();
  const [seconds, setSeconds] = useState(WAIT_SECONDS);
  const isWaiting = seconds > 0;
  const resend = useAction(() => client.requestCode(address.value), {
    onSuccess: () => {
      setSeconds(WAIT_SECONDS);
      showToast(t('onboarding.resent'));
      onSent();
    },
  });

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setSeconds((left) => left - 1), SECOND_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      variant="quiet"
      label={isWaiting ? t('onboarding.resendIn', { seconds }) : t('onboarding.resend')}
      disabled={isWaiting}
      busy={resend.busy}
      onPress={resend.run}
    />
  );
}

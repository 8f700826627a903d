import { isLive } from '@waxwing/client/calls/call';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../queries/calls';
import { showToast } from '../../store/toast';

/** A voice note would take the phone's audio from a call, so during one it says so instead. */
export function useOutsideCalls<Input = void>(perform: (input: Input) => Promise<void>) {
  const { t } = useTranslation();
  const isInCall = useCall(isLive);
  return async (input: Input) => {
    if (isInCall) showToast(t('media.afterCall'), 'failed');
    else await perform(input);
  };
}

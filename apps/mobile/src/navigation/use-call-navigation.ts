import { useEffect, useEffectEvent } from 'react';
import { isLive } from '@waxwing/client/calls/call';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { stopPlaying } from '../media/voice-player';
import { useCall } from '../queries/calls';
import { explainEnd } from '../screens/calls/describe-call';
import { closePrompt } from '../store/prompt';
import { showToast } from '../store/toast';
import { navigationRef } from './navigation-ref';

/** Brings each new call to the front, and says why one has ended that was out of sight. */
export function useCallNavigation() {
  const { t } = useTranslation();
  const liveId = useCall((call) => (isLive(call) ? call?.id : undefined));
  const explanation = useCall((call) => call && explainEnd(t, call));

  const explain = useEffectEvent(() => {
    if (explanation && navigationRef.getCurrentRoute()?.name !== 'Call')
      showToast(explanation, 'failed');
  });

  useEffect(() => {
    if (!liveId) {
      explain();
      return;
    }
    Keyboard.dismiss();
    closePrompt();
    stopPlaying();
    navigationRef.navigate('Call', undefined, { pop: true });
  }, [liveId]);
}

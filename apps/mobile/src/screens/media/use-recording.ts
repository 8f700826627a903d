import { isLive } from '@waxwing/client/calls/call';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/services';
import { useIsWatched } from '../../hooks/use-is-watched';
import { describeError } from '../../i18n/describe-error';
import { stopPlaying } from '../../media/voice-player';
import { JUST_STARTED, recordVoiceNote, type VoiceRecording } from '../../media/voice-recorder';
import { useCall } from '../../queries/calls';
import { showToast } from '../../store/toast';

/** The system's permission prompt leaves the app inactive for a moment after it is answered. */
const PROMPT_FADE_MS = 1000;

/** Records from the moment it mounts, until the screen is out of sight or a call needs the microphone. */
export function useRecording(onFailure: () => void) {
  const { t } = useTranslation();
  const { audio, haptics } = usePlatform();
  const [state, setState] = useState(JUST_STARTED);
  const [recording, setRecording] = useState<VoiceRecording>();
  const isWatched = useIsWatched();

  const fail = useEffectEvent((error: unknown) => {
    showToast(describeError(t, error), 'failed');
    onFailure();
  });

  useEffect(() => {
    stopPlaying();
    haptics.play('tap');
    const begun = recordVoiceNote(audio, setState);
    begun.started.catch((error: unknown) => fail(error));
    setRecording(begun);
    return begun.stop;
  }, [audio, haptics]);

  const isUnattended = !isWatched && state.elapsedMs > PROMPT_FADE_MS;
  const mustStop = useCall(isLive) || isUnattended;
  useEffect(() => {
    if (mustStop) recording?.stop();
  }, [mustStop, recording]);

  return { ...state, recording };
}

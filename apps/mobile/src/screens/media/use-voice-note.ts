import type { Message } from '@waxwing/client/conversations/message';
import { useEffect } from 'react';
import { useMessenger, usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { playOrPause, seekTo, stopPlaying, usePlayerStore } from '../../media/voice-player';
import { useOutsideCalls } from './use-outside-calls';

/** Plays one message's note. It falls silent when its bubble goes, as in a wipe. */
export function useVoiceNote(message: Message) {
  const { id } = message;
  const { audio } = usePlatform();
  const { media } = useMessenger();
  const note = { id, open: () => media.open(message) };
  const toggle = useAction(useOutsideCalls(() => playOrPause(audio, note)));
  const seek = useAction(useOutsideCalls((positionMs: number) => seekTo(audio, note, positionMs)));
  useEffect(() => () => stopPlaying(id), [id]);

  const positionMs = usePlayerStore((player) =>
    player.loaded?.id === id ? player.positionMs : undefined,
  );
  return {
    positionMs,
    playing: usePlayerStore((player) => player.loaded?.id === id && player.playing),
    loading: positionMs === undefined && (toggle.busy || seek.busy),
    toggle: toggle.run,
    seek: seek.run,
  };
}

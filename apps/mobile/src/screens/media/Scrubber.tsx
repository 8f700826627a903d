import type { VoiceContent } from '@waxwing/client/media/content';
import { SECOND_MS } from '@waxwing/shared/time';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { asStopwatch } from '../../i18n/stopwatch';
import { size, space } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { Waveform } from './Waveform';

const STEP_MS = 5 * SECOND_MS;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  note: VoiceContent;
  positionMs: number;
  tone: Tone;
  onSeek: (positionMs: number) => void;
}

/** A voice note's waveform, which a tap or a drag seeks in. */
export function Scrubber({
  note: { durationMs, waveform },
  positionMs,
  tone,
  onSeek,
}: ScrubberProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const [draggedToMs, setDraggedToMs] = useState<number>();
  const within = (ms: number) => Math.round(clamp(ms, 0, durationMs));
  const timeAt = ({ x }: { x: number }) => within((durationMs * x) / width);

  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: (touch) => onSeek(timeAt(touch)),
  });
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-space.s, space.s],
    onUpdate: (touch) => setDraggedToMs(timeAt(touch)),
    onDeactivate: (touch) => {
      setDraggedToMs(undefined);
      onSeek(timeAt(touch));
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('media.position')}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={within(positionMs)}
        aria-valuetext={t('media.positionValue', {
          position: asStopwatch(positionMs),
          duration: asStopwatch(durationMs),
        })}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSeek(within(positionMs + (actionName === 'increment' ? STEP_MS : -STEP_MS)))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <Waveform bars={waveform} tone={tone} played={(draggedToMs ?? positionMs) / durationMs} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: size.target, justifyContent: 'center' },
});

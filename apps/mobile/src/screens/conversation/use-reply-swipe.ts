import { useLocale } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlatform } from '../../hooks/services';
import { motionMs, space } from '../../theme/tokens';

/** Further than a scrolling thumb strays. */
const START_DISTANCE = space.xl;
const REPLY_DISTANCE = space.xxl;
const FULL_DISTANCE = space.xxxl;

/** A pull along the line of text. */
export function useReplySwipe(enabled: boolean, onReply: () => void) {
  const { haptics } = usePlatform();
  const sign = useLocale().direction === 'rtl' ? -1 : 1;
  const duration = useReducedMotion() ? 0 : motionMs.quick;
  const [offset] = useState(() => new Animated.Value(0));
  const gesture = usePanGesture({
    enabled,
    disableReanimated: true,
    activeOffsetX: sign * START_DISTANCE,
    failOffsetY: [-space.m, space.m],
    onUpdate: ({ translationX }) =>
      offset.setValue(sign * clamp(sign * translationX, 0, FULL_DISTANCE)),
    onDeactivate: ({ translationX }) => {
      Animated.timing(offset, {
        toValue: 0,
        duration,
        useNativeDriver: false,
      }).start();
      if (sign * translationX < REPLY_DISTANCE) return;
      haptics.play('tap');
      onReply();
    },
  });
  return { gesture, style: { transform: [{ translateX: offset }] } };
}

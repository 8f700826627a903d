import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motionMs } from '../../theme/tokens';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

const AT_REST = { scale: 1, x: 0, y: 0 };

export interface Size {
  width: number;
  height: number;
}

/** Pinch or tap twice to zoom, and drag to look around. While not zoomed, a drag is a swipe. */
export function useZoom(photo: Size, { width, height }: Size, onSwipe: (toNext: boolean) => void) {
  const fit = Math.min(width / photo.width, height / photo.height);
  const fitted = { width: photo.width * fit, height: photo.height * fit };
  const view = useSharedValue(AT_REST);

  /** Glides to a view in which no edge of the photo has left an edge of the screen. */
  const settle = ({ scale, x, y }: typeof AT_REST) => {
    'worklet';
    const spareX = Math.max(0, (fitted.width * scale - width) / 2);
    const spareY = Math.max(0, (fitted.height * scale - height) / 2);
    const target = { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
    view.set(withTiming(target, { duration: motionMs.calm }));
  };

  /** The point under the fingers stays under them. */
  const zoomedAt = (pointX: number, pointY: number, scale: number) => {
    'worklet';
    const before = view.get();
    const growth = scale / before.scale;
    return {
      scale,
      x: before.x * growth + (pointX - width / 2) * (1 - growth),
      y: before.y * growth + (pointY - height / 2) * (1 - growth),
    };
  };

  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) =>
      view.set(zoomedAt(focalX, focalY, clamp(view.get().scale * scaleChange, 1, MAX_SCALE))),
    onDeactivate: () => settle(view.get()),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SWIPE_DISTANCE / 2,
    onActivate: ({ x, y }) =>
      settle(view.get().scale > 1 ? AT_REST : zoomedAt(x, y, DOUBLE_TAP_SCALE)),
  });
  const drag = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      view.set({ scale, x: x + changeX, y: scale > 1 ? y + changeY : 0 });
    },
    onDeactivate: ({ translationX, canceled }) => {
      const isSwipe =
        !canceled && view.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, translationX < 0);
      settle(view.get());
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    transform: useAnimatedStyle(() => {
      const { scale, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
}

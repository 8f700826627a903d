import { Canvas, Group } from '@shopify/react-native-skia';
import { reportFault } from '@waxwing/client/faults';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { isPresent, type PresentContent } from '@waxwing/client/wallet/content';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useMessenger, usePlatform } from '../../../hooks/services';
import { useIsWatched } from '../../../hooks/use-is-watched';
import { useDueCelebration } from '../../../queries/wallet';
import { fills, size, space } from '../../../theme/tokens';
import type { MessageProps } from '../../conversation/bodies/message-type';
import { Drawing } from '../art/GiftArt';
import { Caption } from './Caption';
import { Centrepiece, Rays, type Timed } from './Centrepiece';
import { choreographyOf, type Choreography } from './choreography';
import { Specks } from './Specks';

/** Long enough to read who it is from, and over before it is in the way. */
const EFFECT_MS = 2600;

const ART_SIZE = 168;

/** Where the middle of the drawing is, as a part of the screen's height. */
const ART_LEVEL = 0.33;

/** Plays the effect of a present that I sent, got or won from, once I am there to see it. */
export function Celebration({ chat }: { chat: ConversationRef }) {
  const message = useDueCelebration(chat.id);
  if (!useIsWatched() || !message || !isPresent(message.content)) return null;
  return <Effect key={message.id} chat={chat} message={message} content={message.content} />;
}

function Effect(props: MessageProps & { content: PresentContent }) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { celebrations } = useMessenger().wallet;
  const { id, conversationId } = props.message;
  const finish = useCallback(
    () => void celebrations.finish({ id, conversationId }).catch(reportFault),
    [celebrations, id, conversationId],
  );

  const isStill = useReducedMotion();
  const progress = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({
    opacity: isStill ? 1 : interpolate(progress.value, [0, 0.06, 0.92, 1], [0, 1, 1, 0]),
  }));
  useEffect(() => {
    haptics.play('success');
    progress.set(withTiming(1, { duration: EFFECT_MS, easing: Easing.linear }));
    const timer = setTimeout(finish, EFFECT_MS);
    return () => clearTimeout(timer);
  }, [haptics, progress, finish]);

  const choreography = choreographyOf(props.content);
  const marginTop = useSafeAreaFrame().height * ART_LEVEL - ART_SIZE / 2;
  return (
    <Animated.View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.curtain, fading]}
    >
      {!isStill && <Scene {...choreography} progress={progress} />}
      <View style={styles.front}>
        <View style={[styles.art, { marginTop }]}>
          {isStill && <Drawing facets={choreography.facets} size={ART_SIZE} />}
        </View>
        <View style={styles.plate}>
          <Caption {...props} />
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={t('gifts.skip')}
        onPress={finish}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** It draws in the units of the art, around the middle of the drawing. */
function Scene(props: Timed & Choreography) {
  const { width, height } = useSafeAreaFrame();
  const transform = [
    { translateX: width / 2 },
    { translateY: height * ART_LEVEL },
    { scale: ART_SIZE / 100 },
  ];
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Rays {...props} />
        <Specks {...props} />
        <Centrepiece {...props} />
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  curtain: { backgroundColor: fills.ink },
  plate: {
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: space.m,
    borderWidth: size.hairline,
    borderColor: fills.gold,
    backgroundColor: fills.ink,
  },
  front: { flex: 1, alignItems: 'center', paddingHorizontal: space.xl },
  art: { height: ART_SIZE, marginBottom: space.xl },
});

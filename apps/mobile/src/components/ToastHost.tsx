import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/use-announcement';
import { hideToast, useToastStore } from '../store/toast';
import { ThemeContext } from '../theme/theme';
import { motionMs, size, space, themes } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const readingTimeMs = (text: string) => 2000 + 60 * text.length;

/** Shows toasts under the app bar, where no keyboard, sheet or tab bar covers them. */
export function ToastHost() {
  const { toast } = useToastStore();
  const top = useSafeAreaInsets().top + size.bar + space.s;
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, readingTimeMs(toast.text));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <ThemeContext value={themes.stage}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(motionMs.quick)}
        style={[styles.toast, { top }]}
      >
        {toast.kind === 'done' ? (
          <Icon name="check" tone="accent" />
        ) : (
          <Icon name="alert" tone="danger" />
        )}
        <Text variant="strong" style={styles.text}>
          {toast.text}
        </Text>
      </Animated.View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: space.l,
    end: space.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderWidth: size.hairline,
    borderColor: themes.stage.hairline,
    backgroundColor: themes.stage.surface,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});

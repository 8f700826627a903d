import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTab } from '../hooks/use-is-tab';
import { useOverflow } from '../hooks/use-overflow';
import { CallBar } from '../screens/calls/CallBar';
import { ThemeContext, useTheme } from '../theme/theme';
import { size, space, themes } from '../theme/tokens';
import { OfflineBanner } from './OfflineBanner';

interface BodyProps {
  children: ReactNode;
  /** Gives the content margins and gaps. Rows bring their own. */
  padded?: boolean;
  /** Stays at the bottom, above the keyboard: the place for the main button. */
  footer?: ReactNode;
}

interface ScreenProps extends BodyProps {
  /** An AppBar. The call bar and the offline banner appear under it. */
  header?: ReactNode;
  /** Uses the fixed deep canvas instead of light or dark. */
  stage?: boolean;
  /** Turn this off when the content is a list, which scrolls by itself. */
  scroll?: boolean;
}

export function Screen({ header, stage, scroll = true, ...body }: ScreenProps) {
  const inherited = useTheme();
  const theme = stage ? themes.stage : inherited;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (stage) navigation.setOptions({ statusBarStyle: 'light' });
  }, [navigation, stage]);

  const frame = {
    backgroundColor: theme.canvas,
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <ThemeContext value={theme}>
      <View style={[styles.fill, frame]}>
        {header}
        {header ? <CallBar /> : null}
        {header ? <OfflineBanner /> : null}
        {scroll ? <ScrollingBody {...body} /> : <FixedBody {...body} />}
      </View>
    </ThemeContext>
  );
}

/** The tab bar already keeps its screens clear of the home bar. */
function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsTab() ? 0 : bottom;
}

function ScrollingBody({ children, padded, footer }: BodyProps) {
  const { canvas, hairline } = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { overflows, scrollProps } = useOverflow();
  const borderColor = overflows ? hairline : canvas;
  return (
    <View style={[styles.fill, { paddingBottom: bottomInset }]}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxxl}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...scrollProps}
        contentContainerStyle={[styles.grow, padded && styles.padded]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: canvas, borderColor }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

function FixedBody({ children, padded, footer }: BodyProps) {
  const borderColor = useTheme().hairline;
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { marginBottom: bottomInset }]}>
      <View style={[styles.fill, padded && styles.padded]}>{children}</View>
      {footer ? <View style={[styles.footer, { borderColor }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { padding: space.l, gap: space.l },
  footer: { padding: space.l, gap: space.s, borderTopWidth: size.hairline },
});

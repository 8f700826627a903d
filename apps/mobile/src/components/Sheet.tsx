import type { ReactNode } from 'react';
import { Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverflow } from '../hooks/use-overflow';
import { ThemeContext, useTheme } from '../theme/theme';
import { motionMs, size, space, themes } from '../theme/tokens';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Shown in place of the title. */
  header?: ReactNode;
  children: ReactNode;
  /** Stays in sight while the content scrolls. */
  footer?: ReactNode;
  /** The person asked to leave: by the backdrop, the back button or the screen reader's gesture. */
  onClose: () => void;
  onHidden?: () => void;
}

/** The library takes a duration of 0 for "use the default". */
const INSTANT_MS = 1;

/** `onModalHide` comes before iOS has taken the sheet down, which a picker would go down with. */
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** A dark sheet is lighter than the screen under it, so what sits on it is darker. */
const DARK_SHEET = { ...themes.dark, canvas: themes.dark.surface, surface: themes.dark.canvas };

/** For a plain menu or a confirmation, call `showMenu` or `askToConfirm` instead. */
export function Sheet({ visible, title, header, children, footer, onClose, onHidden }: SheetProps) {
  const theme = useTheme().isDark ? DARK_SHEET : themes.light;
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const { overflows, scrollProps } = useOverflow();
  const still = useReducedMotion();
  const inMs = still ? INSTANT_MS : motionMs.calm;
  const outMs = still ? INSTANT_MS : motionMs.quick;
  return (
    <Modal
      aria-label={title}
      isVisible={visible}
      // The library's own is a stop with no name, for a keyboard and for a screen reader.
      customBackdrop={
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      onModalWillShow={() => Keyboard.dismiss()}
      {...{ [HIDDEN_EVENT]: () => onHidden?.() }}
      animationInTiming={inMs}
      animationOutTiming={outMs}
      backdropTransitionInTiming={inMs}
      backdropTransitionOutTiming={outMs}
      backdropOpacity={0.6}
      deviceHeight={height}
      statusBarTranslucent
      style={[styles.modal, { paddingTop: insets.top + size.bar }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: theme.canvas }]}
      >
        <ThemeContext value={theme}>
          {header ?? (
            <Text role="heading" variant="subtitle" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
          )}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View
              style={[styles.footer, { borderColor: overflows ? theme.hairline : theme.canvas }]}
            >
              {footer}
            </View>
          ) : null}
        </ThemeContext>
        <View style={{ height: insets.bottom }} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: 'black' },
  sheet: { flexShrink: 1 },
  footer: { borderTopWidth: size.hairline },
  title: { marginHorizontal: space.l, marginTop: space.xl, marginBottom: space.s },
});

import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { fills, size, space } from '../theme/tokens';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = { primary: 'ink', secondary: 'text', danger: 'danger', quiet: 'quiet' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one primary button at most. */
  variant?: keyof typeof TONES;
  /** For a button inside a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact,
  busy,
  disabled,
}: ButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      pressedColor={variant === 'primary' ? fills.accentPressed : undefined}
      style={[styles.centered, compact ? styles.compact : styles.full, styles[variant]]}
    >
      <Text variant="button" tone={TONES[variant]} centered style={busy && styles.unseen}>
        {label}
      </Text>
      {busy && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Spinner tone={TONES[variant]} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  full: { minHeight: size.control, paddingHorizontal: space.xl, paddingVertical: space.m },
  compact: { minHeight: size.target, paddingHorizontal: space.m },
  primary: { backgroundColor: fills.accent },
  secondary: { borderWidth: size.hairline, borderColor: theme.hairline },
  danger: { borderWidth: size.hairline, borderColor: theme.danger },
  quiet: {},
  unseen: { opacity: 0 },
}));

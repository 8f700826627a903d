import { StyleSheet } from 'react-native';
import { fills, size } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Filled with the accent, as a screen's main action. */
  primary?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  primary,
  style,
  ...rest
}: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      pressedColor={primary ? fills.accentPressed : undefined}
      style={[styles.button, primary && styles.primary, style]}
      {...rest}
    >
      <Icon name={icon} tone={primary ? 'ink' : tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: fills.accent },
});

import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  pressedColor?: string;
}

/** The base of every control: a button by default, which shows when it is pressed or disabled. */
export function Tappable({ style, pressedColor, ...rest }: TappableProps) {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: pressedColor ?? theme.pressed },
        rest.disabled && !rest['aria-busy'] && { opacity: 0.45 },
      ]}
      {...rest}
    />
  );
}

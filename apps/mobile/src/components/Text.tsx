import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale } from '../theme/tokens';
import { useToneColor, type Tone } from '../theme/tones';

const variants = StyleSheet.create(typeScale);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: TextProps) {
  const color = useToneColor(tone);
  return (
    <NativeText
      style={[variants[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Direction } from '../i18n/locale';
import { useScript } from '../i18n/ScriptProvider';
import { systemTypeScale, typeScale } from '../theme/tokens';
import { useToneColor, type Tone } from '../theme/tones';

const latinVariants = StyleSheet.create(typeScale);
const systemVariants = StyleSheet.create(systemTypeScale);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centered?: boolean;
  /** For text that keeps its own direction in any language, such as a message or a code. */
  direction?: Direction;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  direction,
  style,
  ...rest
}: TextProps) {
  const color = useToneColor(tone);
  const script = useScript();
  const variants = script.isLatin ? latinVariants : systemVariants;
  const side = direction && direction !== script.direction ? 'end' : 'start';
  return (
    <NativeText
      style={[
        variants[variant],
        styles[centered ? 'center' : side],
        direction && styles[direction],
        { color },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  start: { textAlign: 'start' },
  center: { textAlign: 'center' },
  end: { textAlign: 'end' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});

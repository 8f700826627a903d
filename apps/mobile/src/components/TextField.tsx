import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputProps, 'invalid'> {
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** A button beside the box. */
  action?: ReactNode;
}

export function TextField({ label, hint, error, action, style, ...rest }: TextFieldProps) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="quiet">
        {label}
      </Text>
      <View style={styles.line}>
        <Input label={label} invalid={Boolean(error)} style={[styles.input, style]} {...rest} />
        {action}
      </View>
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
  line: { flexDirection: 'row', gap: space.s },
  input: { flex: 1, minWidth: 0 },
});

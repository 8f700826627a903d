import { useState, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { useScript } from '../i18n/ScriptProvider';
import { themedStyles, useTheme } from '../theme/theme';
import { size, space, typeScale } from '../theme/tokens';

/** No `maxLength`: it cuts off Chinese and Korean while they are being composed. */
export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInputInstance>;
}

/** A bare box whose label is only spoken. Forms use TextField, which shows it. */
export function Input({ label, invalid, style, onFocus, onBlur, ...rest }: InputProps) {
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { direction } = useScript();
  // Typed text runs its own way. A placeholder runs the language's.
  const whileEmpty = !rest.value && { writingDirection: direction };
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      placeholderTextColor={theme.quiet}
      cursorColor={theme.accent}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        whileEmpty,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  input: {
    minHeight: size.control,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: size.hairline,
    borderColor: theme.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: theme.surface,
    color: theme.text,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  focused: { borderColor: theme.quiet },
  invalid: { borderColor: theme.danger },
}));

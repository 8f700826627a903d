import { Text } from 'react-native';
import { useTheme } from '../theme/theme';
import { fonts } from '../theme/tokens';

export function Wordmark({ size = 60 }: { size?: number }) {
  const style = {
    color: useTheme().text,
    fontFamily: fonts.bold,
    fontSize: size,
    lineHeight: size * 1.25,
    letterSpacing: size * -0.04,
  };
  return (
    <Text role="heading" allowFontScaling={false} style={style}>
      waxwing
    </Text>
  );
}

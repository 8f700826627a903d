import { View } from 'react-native';
import { useFormats } from '../i18n/formats';
import { themedStyles } from '../theme/theme';
import { fills, fonts, MAX_BAR_FONT_SCALE, radius, space } from '../theme/tokens';
import { Text } from './Text';

const MAX_SHOWN = 999;

interface CountBadgeProps {
  count: number;
  /** What is counted, in full: "3 unread". */
  label: string;
  quiet?: boolean;
}

export function CountBadge({ count, label, quiet }: CountBadgeProps) {
  const styles = useStyles();
  const formats = useFormats();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={label} style={[styles.badge, quiet && styles.quiet]}>
      <Text
        variant="small"
        tone={quiet ? 'text' : 'ink'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}
      >
        {count > MAX_SHOWN ? `${formats.number(MAX_SHOWN)}+` : formats.number(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.s,
    backgroundColor: fills.accent,
  },
  quiet: { backgroundColor: theme.hairline },
  count: { fontFamily: fonts.bold, fontSize: 12 },
}));

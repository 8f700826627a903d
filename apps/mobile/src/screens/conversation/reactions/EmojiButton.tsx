import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme/theme';
import { size } from '../../../theme/tokens';

interface EmojiButtonProps {
  emoji: string;
  /** Without one, a screen reader names the emoji. */
  label?: string;
  chosen?: boolean;
  onPress: (emoji: string) => void;
}

export function EmojiButton({ emoji, label, chosen, onPress }: EmojiButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress(emoji)}
      style={[styles.button, chosen && styles.chosen]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderWidth: size.hairline, borderColor: theme.accent, backgroundColor: theme.pressed },
  emoji: { fontSize: 24, lineHeight: 32 },
}));

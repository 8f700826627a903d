import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icon-paths';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/services';
import { themedStyles } from '../../theme/theme';
import { fills, MAX_BAR_FONT_SCALE, space } from '../../theme/tokens';

const SIDE = 56;
const LARGE_SIDE = 72;

interface CallControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a square switch. */
  on?: boolean;
  /** Makes it a round button, red or green. */
  act?: 'end' | 'accept';
  large?: boolean;
  disabled?: boolean;
}

export function CallControl({ icon, label, onPress, on, act, large, disabled }: CallControlProps) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  return (
    <Tappable
      role={act ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => {
        haptics.play('tap');
        onPress();
      }}
      style={styles.control}
    >
      <View style={[styles.face, large && styles.large, on && styles.on, act && styles[act]]}>
        <Icon name={icon} size={large ? 30 : 24} tone={on ? 'ink' : 'cream'} />
      </View>
      <Text variant="caption" tone="quiet" centered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  control: { flex: 1, alignItems: 'center', gap: space.s, paddingVertical: space.s },
  face: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.surface,
  },
  large: { width: LARGE_SIDE, height: LARGE_SIDE },
  on: { backgroundColor: fills.cream },
  end: { borderRadius: LARGE_SIDE / 2, backgroundColor: fills.endCall },
  accept: { borderRadius: LARGE_SIDE / 2, backgroundColor: fills.call },
}));

import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { backgroundColor: theme.hairline },
  done: { height: space.xs, backgroundColor: theme.accent },
}));

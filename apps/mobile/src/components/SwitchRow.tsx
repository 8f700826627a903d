import { View } from 'react-native';
import { usePlatform } from '../hooks/services';
import { themedStyles } from '../theme/theme';
import { fills, radius, space } from '../theme/tokens';
import { ListRow, type RowContent } from './ListRow';

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.play('tap');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((theme) => ({
  track: { width: 44, padding: space.xs, borderRadius: radius.s, backgroundColor: theme.hairline },
  trackOn: { alignItems: 'flex-end', backgroundColor: fills.accent },
  thumb: { width: 16, height: 16, borderRadius: radius.s, backgroundColor: theme.quiet },
  thumbOn: { backgroundColor: fills.ink },
}));

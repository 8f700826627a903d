import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { fills, radius, size } from '../theme/tokens';
import { Icon } from './Icon';
import { ListRow, type RowContent } from './ListRow';

const MARK_SIDE = 22;

interface ChoiceRowProps extends RowContent {
  /** A radio picks one of several; a checkbox picks any number. */
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ selected, ...row }: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      aria-checked={selected}
      trailing={
        <View style={[styles.mark, styles[row.role], selected && styles.selected]}>
          {selected && <Icon name="check" size={16} tone="ink" />}
        </View>
      }
    />
  );
}

const useStyles = themedStyles((theme) => ({
  mark: {
    width: MARK_SIDE,
    height: MARK_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.hairline,
    borderColor: theme.quiet,
  },
  selected: { borderColor: fills.accent, backgroundColor: fills.accent },
  checkbox: { borderRadius: radius.s },
  radio: { borderRadius: MARK_SIDE / 2 },
}));

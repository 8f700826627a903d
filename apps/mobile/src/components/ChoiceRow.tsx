import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { fills, radius, size } from '../theme/tokens';
import { Icon } from './Icon';
import { ListRow, type RowContent } from './ListRow';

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
        <View style={[styles.mark, selected ? styles.selected : styles[row.role]]}>
          {selected && <Icon name="check" size={16} tone="ink" />}
        </View>
      }
    />
  );
}

const useStyles = themedStyles((theme) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.s,
  },
  selected: { backgroundColor: fills.accent },
  checkbox: { borderWidth: size.hairline, borderColor: theme.quiet },
  radio: {},
}));

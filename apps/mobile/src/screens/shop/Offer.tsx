import { Tappable, type TappableProps } from '../../components/Tappable';
import { themedStyles } from '../../theme/theme';

/** One of several things on sale, of which one is chosen. */
export function Offer({ selected, style, ...rest }: TappableProps & { selected: boolean }) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      style={[styles.offer, selected && styles.selected, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  offer: { backgroundColor: theme.surface, borderWidth: 2, borderColor: theme.surface },
  selected: { borderColor: theme.accent },
}));

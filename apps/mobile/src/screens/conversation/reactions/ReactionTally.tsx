import { sortBy, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../i18n/formats';
import { showMenu } from '../../../store/prompt';
import { themedStyles } from '../../../theme/theme';
import { radius, size, space } from '../../../theme/tokens';
import type { MessageProps } from '../bodies/message-type';
import { Reactors } from './Reactors';

/** As many as fit under a short message. The rest are in the count, and in the list behind it. */
const MAX_SHOWN = 4;

export function ReactionTally(props: MessageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { id, reactions } = props.message;
  const ranked = sortBy(Object.entries(reactions?.counts ?? {}), [([, count]) => -count]);
  const count = sumBy(ranked, ([, each]) => each);
  if (count === 0) return null;

  const emoji = ranked
    .slice(0, MAX_SHOWN)
    .map(([each]) => each)
    .join(' ');
  const title = t('conversation.reactions.count', { count });
  return (
    <Tappable
      aria-label={`${title}: ${emoji}`}
      hitSlop={space.m}
      onPress={() => showMenu({ about: id, title, content: <Reactors {...props} /> })}
      style={[styles.tally, reactions?.mine !== undefined && styles.withMine]}
    >
      <Text variant="caption">{emoji}</Text>
      {count > 1 && <Text variant="strongCaption">{formats.number(count)}</Text>}
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  tally: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: -space.xs,
    marginHorizontal: space.s,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderWidth: size.hairline,
    borderRadius: radius.m,
    borderColor: theme.hairline,
    backgroundColor: theme.canvas,
  },
  withMine: { borderColor: theme.accent },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useGroupOf } from '../../../queries/groups';
import { showMenu } from '../../../store/prompt';
import { themedStyles } from '../../../theme/theme';
import { size, space } from '../../../theme/tokens';
import type { MessageProps } from '../bodies/message-type';
import { EmojiButton } from './EmojiButton';
import { EmojiGrid } from './EmojiGrid';
import { useReact } from './use-react';

const USUAL = ['👍', '❤️', '😂', '😮', '😢', '🙏'];

export function ReactionBar(props: MessageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const react = useReact(props);
  const { id, reactions } = props.message;
  const mine = reactions?.mine;
  const offered = !mine || USUAL.includes(mine) ? USUAL : [...USUAL.slice(0, -1), mine];
  const title = t('conversation.reactions.more');
  const showAll = () => showMenu({ about: id, title, content: <EmojiGrid {...props} /> });
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {offered.map((emoji) => (
          <EmojiButton
            key={emoji}
            emoji={emoji}
            chosen={emoji === mine}
            label={emoji === mine ? t('conversation.reactions.remove', { emoji }) : undefined}
            onPress={react}
          />
        ))}
        <IconButton icon="plus" label={title} onPress={showAll} />
      </View>
      {useGroupOf(props.chat).data?.anonymousAllowed && (
        <Text variant="caption" tone="quiet" centered>
          {t('conversation.reactions.named')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    gap: space.xs,
    paddingVertical: space.s,
    borderBottomWidth: size.hairline,
    borderColor: theme.hairline,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.xs },
}));

import type { Author, ConversationRef } from '@waxwing/client/messaging/channel';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { Icon } from '../../components/Icon';
import { PersonName } from '../../components/PersonName';
import { useAuthorName } from '../../queries/names';
import { space } from '../../theme/tokens';

export function Sender({ chat, author }: { chat: ConversationRef; author: Author }) {
  const nickname = useAuthorName(chat, author);
  return (
    <View style={styles.sender}>
      {author.senderId ? (
        <Avatar id={author.senderId} size="tiny" />
      ) : (
        <Icon name="mask" size={20} tone="quiet" />
      )}
      <PersonName person={{ nickname }} variant="strongCaption" />
    </View>
  );
}

const styles = StyleSheet.create({
  sender: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingBottom: space.xs,
  },
});

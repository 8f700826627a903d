import { useNavigation } from '@react-navigation/native';
import type { Author, ConversationRef } from '@waxwing/client/messaging/channel';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { Icon } from '../../components/Icon';
import { PersonName } from '../../components/PersonName';
import { Tappable } from '../../components/Tappable';
import { useAuthorName, useSeatProfile } from '../../queries/names';
import { space } from '../../theme/tokens';

/** Who wrote a post in a group. A member's name opens their card. */
export function Sender({ chat, author }: { chat: ConversationRef; author: Author }) {
  const navigation = useNavigation();
  const nickname = useAuthorName(chat, author);
  const seatId = author.senderId;
  const profile = useSeatProfile(chat.id, seatId);
  const name = <PersonName person={{ ...profile, nickname }} variant="strongCaption" />;
  return seatId ? (
    <Tappable
      hitSlop={space.m}
      onPress={() => navigation.navigate('Member', { groupId: chat.id, seatId })}
      style={styles.sender}
    >
      <Avatar id={seatId} avatarId={profile?.avatarId} size="tiny" />
      {name}
    </Tappable>
  ) : (
    <View style={styles.sender}>
      <Icon name="mask" size={20} tone="quiet" />
      {name}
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

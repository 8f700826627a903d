import { useNavigation } from '@react-navigation/native';
import type { Author, ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { Icon } from '../../components/Icon';
import { PersonName } from '../../components/PersonName';
import { Tappable } from '../../components/Tappable';
import { useAuthorName, useSeatProfile } from '../../queries/names';
import { space } from '../../theme/tokens';

/** Who wrote a post in a group. A member's name opens their card. */
export function Sender({ chat, author }: { chat: ConversationRef; author: Author }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seatId = author.senderId;
  // My anonymous post has no alias until the server has taken it.
  const nickname = useAuthorName(chat, author) || (seatId ? '' : t('groups.posting.anonymous'));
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

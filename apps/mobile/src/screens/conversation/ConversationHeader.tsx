import { useNavigation } from '@react-navigation/native';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useChatName } from '../../queries/names';
import { showMenu, type MenuChoice } from '../../store/prompt';
import { MAX_BAR_FONT_SCALE, size, space } from '../../theme/tokens';
import { ChatName } from './ChatName';

export function ConversationHeader({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const details = useDetailsChoice(chat);
  const menu = { title: useChatName(chat), choices: [details] };
  return (
    <AppBar
      title={
        <Tappable accessibilityHint={details.label} onPress={details.onPress} style={styles.title}>
          <Avatar id={chat.id} size="small" />
          <View style={styles.words}>
            <ChatName chat={chat} variant="subtitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
          </View>
        </Tappable>
      }
      actions={<IconButton icon="more" label={t('common.more')} onPress={() => showMenu(menu)} />}
    />
  );
}

function useDetailsChoice({ id }: ConversationRef): MenuChoice {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('conversation.viewContact'),
    icon: 'person',
    onPress: () => navigation.navigate('Contact', { userId: id }),
  };
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: { flex: 1, alignItems: 'flex-start' },
});

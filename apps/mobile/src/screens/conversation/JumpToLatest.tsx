import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { useConversation } from '../../queries/conversations';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { useVisit } from './visit';

export function JumpToLatest({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useConversation(chat)?.unread ?? 0;
  const goTo = useVisit((visit) => visit.goTo);
  if (!useVisit(({ isAway }) => isAway)) return null;
  return (
    <View style={styles.corner}>
      <IconButton icon="down" label={t('conversation.jumpToLatest')} onPress={() => goTo({})} />
      <View style={styles.badge}>
        <CountBadge count={count} label={t('tabs.unread', { count })} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  corner: {
    position: 'absolute',
    end: space.l,
    bottom: space.m,
    borderWidth: size.hairline,
    borderColor: theme.quiet,
    backgroundColor: theme.canvas,
  },
  badge: { position: 'absolute', top: -space.m, alignSelf: 'center', pointerEvents: 'none' },
}));

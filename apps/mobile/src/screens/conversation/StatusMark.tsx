import type { MessageStatus } from '@waxwing/client/conversations/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icon-paths';
import { fills, radius } from '../../theme/tokens';

const ICONS: Record<MessageStatus, IconName> = {
  sending: 'clock',
  sent: 'check',
  delivered: 'checks',
  read: 'checks',
  failed: 'alert',
};

export function StatusMark({ status }: { status: MessageStatus }) {
  const { t } = useTranslation();
  const isRead = status === 'read';
  return (
    <View style={[styles.mark, isRead && styles.read]}>
      <Icon
        name={ICONS[status]}
        size={14}
        tone={isRead ? 'cream' : 'ink'}
        label={t(`conversation.status.${status}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: 2, borderRadius: radius.s },
  read: { backgroundColor: fills.ink },
});

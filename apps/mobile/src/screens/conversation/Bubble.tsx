import type { Message } from '@waxwing/client/conversations/message';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormats } from '../../i18n/formats';
import { themedStyles } from '../../theme/theme';
import { fills, radius, space } from '../../theme/tokens';
import { StatusMark } from './StatusMark';

/** The tones that can be read on a message's bubble. */
export const tonesOn = ({ mine }: Message) =>
  mine
    ? ({ text: 'ink', quiet: 'quietInk' } as const)
    : ({ text: 'text', quiet: 'quiet' } as const);

/** The time shares a short message's line, and wraps below a long one. */
export function Bubble({ message, children }: PropsWithChildren<{ message: Message }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormats().time(message.sentAt);
  const tone = tonesOn(message).quiet;
  return (
    <View style={[styles.bubble, message.mine && styles.mine]}>
      <View style={styles.content}>{children}</View>
      <View style={styles.stamp}>
        {message.content.lifetimeMs !== undefined && (
          <Icon name="timer" size={12} tone={tone} label={t('conversation.disappears')} />
        )}
        <Text variant="small" tone={tone}>
          {message.editedAt ? t('conversation.editedStamp', { time }) : time}
        </Text>
        {message.mine && <StatusMark status={message.status} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.m,
    backgroundColor: theme.surface,
  },
  mine: { backgroundColor: fills.accent },
  content: { flexGrow: 1, maxWidth: '100%' },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));

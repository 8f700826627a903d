import type { Message } from '@waxwing/client/conversations/message';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormats } from '../../i18n/formats';
import { themedStyles } from '../../theme/theme';
import { fills, radius, space } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { StatusMark } from './StatusMark';

/** The tones that can be read on a message's bubble. */
export const tonesOn = ({ mine }: Message) =>
  mine
    ? ({ text: 'ink', quiet: 'quietInk' } as const)
    : ({ text: 'text', quiet: 'quiet' } as const);

export function Stamp({ message, tone }: { message: Message; tone: Tone }) {
  const { t } = useTranslation();
  const time = useFormats().time(message.sentAt);
  return (
    <>
      {message.content.lifetimeMs !== undefined && (
        <Icon name="timer" size={12} tone={tone} label={t('conversation.disappears')} />
      )}
      <Text variant="small" tone={tone}>
        {message.editedAt ? t('conversation.editedStamp', { time }) : time}
      </Text>
    </>
  );
}

/** The time shares a short message's line, and wraps below a long one. */
export function Bubble({ message, children }: PropsWithChildren<{ message: Message }>) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, message.mine && styles.mine]}>
      <View style={styles.content}>{children}</View>
      <View style={styles.stamp}>
        <Stamp message={message} tone={tonesOn(message).quiet} />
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

import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/use-is-narrow';
import { useFormats } from '../../i18n/formats';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { ChatAvatar } from '../conversation/ChatAvatar';
import { ChatName } from '../conversation/ChatName';

interface ChatRowFrameProps extends TappableProps {
  chat: ConversationRef;
  at: number;
  now: number;
  /** Icons that follow the name. */
  marks?: ReactNode;
  /** The second line. */
  children: ReactNode;
}

/** A chat's picture, name and a time, over one more line. */
export function ChatRowFrame({ chat, at, now, marks, children, ...press }: ChatRowFrameProps) {
  const styles = useStyles();
  const formats = useFormats();
  const isNarrow = useIsNarrow();
  return (
    <Tappable style={styles.row} {...press}>
      <ChatAvatar chat={chat} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.name}>
            <ChatName chat={chat} badge={isNarrow ? 'compact' : 'full'} />
            {marks}
          </View>
          {at > 0 && (
            <Text variant="caption" tone="quiet">
              {formats.moment(at, now)}
            </Text>
          )}
        </View>
        <View style={styles.line}>{children}</View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: size.hairline,
    borderColor: theme.hairline,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
}));

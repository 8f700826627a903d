import type { ShownMessage } from '@waxwing/client/conversations/timeline';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useSpeakerName } from '../../queries/names';
import { themedStyles } from '../../theme/theme';
import { fills, radius, space } from '../../theme/tokens';
import type { MessageProps } from './bodies/message-type';
import { tonesOn } from './Bubble';
import { PreviewWords } from './MessagePreview';
import { useVisit } from './visit';

/** The top of a reply's bubble, whatever its type: what it answers, and the way there. */
export function Quote({ chat, reply }: { chat: ConversationRef; reply: ShownMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goTo = useVisit((visit) => visit.goTo);
  const { quote, mine } = reply;
  const tones = tonesOn(reply);
  const panel = [styles.panel, mine && styles.myPanel];
  return (
    <View style={[styles.top, mine && styles.myTop]}>
      {quote ? (
        <Tappable
          accessibilityHint={t('conversation.showOriginal')}
          onPress={() => goTo(quote)}
          style={panel}
        >
          <QuotedWords chat={chat} message={quote} tones={tones} />
        </Tappable>
      ) : (
        <View style={panel}>
          <Text variant="caption" tone={tones.quiet}>
            {t('conversation.originalGone')}
          </Text>
        </View>
      )}
    </View>
  );
}

function QuotedWords({ tones, ...quoted }: MessageProps & { tones: ReturnType<typeof tonesOn> }) {
  return (
    <>
      <Text variant="strongCaption" tone={tones.text} numberOfLines={1}>
        {useSpeakerName(quoted.chat, quoted.message)}
      </Text>
      <Text variant="caption" tone={tones.quiet} numberOfLines={2}>
        <PreviewWords {...quoted} />
      </Text>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  // It reaches under the bubble's round corners, so that the two read as one.
  top: {
    padding: space.xs,
    marginBottom: -radius.m,
    borderTopStartRadius: radius.m,
    borderTopEndRadius: radius.m,
    backgroundColor: theme.surface,
  },
  myTop: { backgroundColor: fills.accent },
  panel: {
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderStartWidth: 2,
    borderColor: theme.accent,
    backgroundColor: theme.pressed,
  },
  myPanel: { borderColor: fills.ink, backgroundColor: `${fills.cream}66` },
}));

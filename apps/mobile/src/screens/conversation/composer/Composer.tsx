import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useContact } from '../../../queries/contacts';
import { themedStyles } from '../../../theme/theme';
import { size, space } from '../../../theme/tokens';
import { NextStep } from '../../contacts/NextStep';
import { useSendingObstacle } from '../use-sending-obstacle';
import { ComposerBanner } from './ComposerBanner';
import { TextComposer } from './TextComposer';
import { useSavedDraft } from './use-saved-draft';

export function Composer({ chat }: { chat: ConversationRef }) {
  const styles = useStyles();
  const obstacle = useSendingObstacle(chat);
  useSavedDraft(chat);
  return (
    <View style={styles.bar}>
      {obstacle ? (
        <>
          <Text role="status" variant="caption" tone="quiet" centered>
            {obstacle}
          </Text>
          {chat.kind === 'direct' && <WayBack userId={chat.id} />}
        </>
      ) : (
        <>
          <ComposerBanner chat={chat} />
          <TextComposer chat={chat} />
        </>
      )}
    </View>
  );
}

/** Unblocking or a new request, which would open the composer again. */
function WayBack({ userId }: { userId: string }) {
  const person = useContact(userId).data;
  return person ? <NextStep person={person} state={person.state} /> : null;
}

const useStyles = themedStyles((theme) => ({
  bar: {
    minHeight: size.target + 2 * space.m,
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.m,
    borderTopWidth: size.hairline,
    borderColor: theme.hairline,
  },
}));

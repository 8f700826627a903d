import { useNavigation } from '@react-navigation/native';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { Share } from '@waxwing/shared/wallet/bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useIsOffline } from '../../../hooks/use-is-offline';
import { useNow } from '../../../hooks/use-now';
import { asOneLine, bagInBrief } from '../../../i18n/in-brief';
import { useGroupOf } from '../../../queries/groups';
import { size, space } from '../../../theme/tokens';
import type { BodyProps, MessageType } from '../../conversation/bodies/message-type';
import { BubbleButton } from '../../conversation/BubbleButton';
import { paints } from '../art/facets';
import { BagArt } from '../art/GiftArt';
import { PresentCard } from './PresentCard';
import { useRecipient } from './use-recipient';

/** A bag with nothing more for me is dull, so that one which is worth a tap stands out. */
const SPENT_WAX = '#6B2A25';

function BagBody({ chat, message, content }: BodyProps<'luckybag'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wallet } = useMessenger();
  const isOffline = useIsOffline();
  const claim = useAction(() => wallet.claim(chat.id, message.id));
  const showClaims = () =>
    navigation.navigate('BagClaims', { groupId: chat.id, bagId: message.id });

  const { totalCoins, shares, remainingShares, expiresAt, won, latest, body } = content;
  const isDissolved = useGroupOf(chat).data?.state === 'dissolved';
  const isOver = useNow() >= expiresAt || isDissolved;
  const state = content.state === 'open' && isOver ? 'expired' : content.state;
  const mayClaim = state === 'open' && !won;

  function describe() {
    if (won) return t('bags.won', { count: won });
    if (state !== 'open') return t(`bags.${state}`);
    if (claim.busy) return t('bags.opening');
    return t(isOffline ? 'bags.claimOnline' : 'bags.tapToClaim');
  }

  return (
    <>
      <PresentCard
        message={message}
        ground={mayClaim ? paints.wax : SPENT_WAX}
        art={<BagArt size={52} />}
        title={body ? asOneLine(body) : t('bags.greeting')}
        status={describe()}
        label={
          state === 'open'
            ? t('bags.stampOpen', { remainingShares, shares })
            : t('bags.stampClosed', { count: totalCoins })
        }
        aria-busy={claim.busy}
        disabled={claim.busy || (mayClaim && isOffline)}
        onPress={mayClaim ? () => claim.run() : showClaims}
      />
      {latest && <LatestClaim chat={chat} share={latest} onPress={showClaims} />}
    </>
  );
}

/** One line that each claim replaces, where a line for each would bury the chat. */
function LatestClaim({
  chat,
  share,
  onPress,
}: {
  chat: ConversationRef;
  share: Share;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { name } = useRecipient(chat, share.seatId);
  return (
    <BubbleButton accessibilityHint={t('bags.seeClaims')} onPress={onPress} style={styles.latest}>
      <Text variant="caption" tone="quiet" style={styles.words}>
        {t('bags.claimedBy', { name, count: share.coins })}
      </Text>
      <Icon name="forward" size={12} tone="quiet" />
    </BubbleButton>
  );
}

function BagWords({ content }: BodyProps<'luckybag'>) {
  return bagInBrief(useTranslation().t, content);
}

export const bagMessage: MessageType<'luckybag'> = {
  Body: BagBody,
  Preview: BagWords,
  hasControls: true,
  textToCopy: ({ body }) => body || undefined,
};

const styles = StyleSheet.create({
  latest: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  words: { flexShrink: 1 },
});

import type { StaticScreenProps } from '@react-navigation/native';
import { groupChat } from '@waxwing/client/groups/shelves';
import type { BagClaims } from '@waxwing/shared/wallet/endpoints';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { PersonName } from '../../components/PersonName';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/use-now';
import { useFormats } from '../../i18n/formats';
import { asOneLine } from '../../i18n/in-brief';
import { useMessage } from '../../queries/conversations';
import { useSeatProfiles } from '../../queries/groups';
import { useSpeakerName } from '../../queries/names';
import { useBagClaims } from '../../queries/wallet';
import { fills, space } from '../../theme/tokens';
import type { BodyProps } from '../conversation/bodies/message-type';
import { Coins } from '../wallet/Coins';
import { BagArt } from './art/GiftArt';

export function BagClaimsScreen({ route }: StaticScreenProps<{ groupId: string; bagId: string }>) {
  const { t } = useTranslation();
  const chat = groupChat(route.params.groupId);
  const message = useMessage(chat, route.params.bagId);
  return (
    <Screen header={<AppBar title={t('bags.title')} />}>
      {message?.content.type === 'luckybag' && (
        <Bag chat={chat} message={message} content={message.content} />
      )}
      {message === null && <EmptyState icon="gift" title={t('errors.NOT_FOUND')} />}
    </Screen>
  );
}

function Bag({ chat, message, content }: BodyProps<'luckybag'>) {
  const { t } = useTranslation();
  const name = useSpeakerName(chat, message);
  const query = useBagClaims(message.id, content);
  const won = content.won ?? query.data?.won;
  return (
    <>
      <View style={styles.banner}>
        <BagArt size={80} />
        <View style={styles.lines}>
          <Text variant="subtitle" tone="cream" centered>
            {content.body ? asOneLine(content.body) : t('bags.greeting')}
          </Text>
          <Text variant="caption" tone="cream" centered>
            {message.mine ? t('gifts.fromYou') : t('gifts.from', { name })}
          </Text>
        </View>
        {won !== undefined && (
          <Text variant="title" tone="cream" centered>
            {t('bags.won', { count: won })}
          </Text>
        )}
      </View>
      <Loaded query={query}>
        {(bag) => (
          <>
            <Claims groupId={chat.id} {...bag} />
            <Ending {...bag} />
          </>
        )}
      </Loaded>
    </>
  );
}

function Claims({
  groupId,
  claims,
  shares,
  totalCoins,
  remainingCoins,
}: BagClaims & { groupId: string }) {
  const { t } = useTranslation();
  const { deadline } = useFormats();
  const now = useNow();
  const profiles = useSeatProfiles(
    groupId,
    claims.map(({ seatId }) => seatId),
  );
  const unknown = { nickname: profiles ? t('conversation.unknownPerson') : '' };
  const claimedCoins = totalCoins - remainingCoins;
  return (
    <>
      <SectionLabel>
        {t('bags.summary', { claimed: claims.length, shares, claimedCoins, count: totalCoins })}
      </SectionLabel>
      {claims.map(({ seatId, coins, claimedAt, luckiest }) => (
        <ListRow
          key={seatId}
          leading={<Avatar id={seatId} avatarId={profiles?.[seatId]?.avatarId} />}
          title={<PersonName person={profiles?.[seatId] ?? unknown} />}
          subtitle={deadline(claimedAt, now)}
          trailing={
            <View style={styles.share}>
              <Coins amount={coins} />
              {luckiest && (
                <Text variant="label" tone="accent">
                  {t('bags.luckiest')}
                </Text>
              )}
            </View>
          }
        />
      ))}
    </>
  );
}

function Ending({ state, expiresAt, remainingCoins }: BagClaims) {
  const { t } = useTranslation();
  const words = {
    open: t('bags.openUntil', { deadline: useFormats().deadline(expiresAt, useNow()) }),
    emptied: t('bags.emptied'),
    expired: t('bags.refunded', { count: remainingCoins }),
  };
  return <Footnote>{words[state]}</Footnote>;
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: space.l, padding: space.xl, backgroundColor: fills.wax },
  lines: { gap: space.xs },
  share: { alignItems: 'flex-end' },
});

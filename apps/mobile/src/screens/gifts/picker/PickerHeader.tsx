import { useNavigation } from '@react-navigation/native';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../brand/Avatar';
import { Icon } from '../../../components/Icon';
import { PersonName } from '../../../components/PersonName';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useBalances } from '../../../queries/wallet';
import { themedStyles } from '../../../theme/theme';
import { size, space } from '../../../theme/tokens';
import { Coins } from '../../wallet/Coins';
import { changeGiftDraft, useGiftDraft } from './gift-draft';

const TABS = ['gifts', 'bags'] as const;

export function PickerHeader({ chat, onSwitch }: { chat: ConversationRef; onSwitch?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const tab = useGiftDraft((draft) => draft.tab);
  const isGroup = chat.kind === 'group';
  return (
    <>
      <View style={styles.bar}>
        {isGroup ? (
          <Tabs onSwitch={onSwitch} />
        ) : (
          <Text role="heading" variant="subtitle" style={styles.inset}>
            {t('gifts.title')}
          </Text>
        )}
        <Tappable
          accessibilityHint={t('gifts.shortfall.shop')}
          onPress={() => navigation.navigate('CoinShop')}
          style={styles.line}
        >
          <Coins amount={useBalances()?.coins} />
          <Icon name="plus" size={16} tone="accent" />
        </Tappable>
      </View>
      {isGroup && tab === 'gifts' && <RecipientLine groupId={chat.id} />}
    </>
  );
}

function Tabs({ onSwitch }: { onSwitch?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shown = useGiftDraft((draft) => draft.tab);
  return (
    <View role="tablist" style={[styles.tabs, styles.inset]}>
      {TABS.map((tab) => (
        <Tappable
          key={tab}
          role="tab"
          aria-selected={tab === shown}
          onPress={() => {
            changeGiftDraft({ tab });
            onSwitch?.();
          }}
          style={[styles.tab, tab === shown && styles.shown]}
        >
          <Text variant="subtitle" tone={tab === shown ? 'text' : 'quiet'}>
            {t(`${tab}.title`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

function RecipientLine({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const recipient = useGiftDraft((draft) => draft.recipient);
  return (
    <Tappable onPress={() => navigation.navigate('GiftRecipient', { groupId })} style={styles.line}>
      <Text variant="label" tone="quiet">
        {t('gifts.to')}
      </Text>
      {recipient && <Avatar id={recipient.seatId} avatarId={recipient.avatarId} size="tiny" />}
      <View style={styles.recipient}>
        {recipient ? (
          <PersonName person={recipient} />
        ) : (
          <Text tone="accent">{t('gifts.chooseMember')}</Text>
        )}
      </View>
      <Icon name="forward" size={16} tone="quiet" />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.s,
  },
  inset: { marginStart: space.l },
  tabs: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
  tab: {
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  shown: { borderColor: theme.accent },
  line: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
  },
  recipient: { flex: 1 },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/icon-paths';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useRequestCount } from '../queries/contacts';
import { useUnreadChatCount } from '../queries/conversations';
import { themedStyles } from '../theme/theme';
import { MAX_BAR_FONT_SCALE, size, space } from '../theme/tokens';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useUnreadChatCount();
  const requests = useRequestCount().data ?? 0;
  const tab = (name: 'Chats' | 'Contacts' | 'Me') => ({
    label: t(`tabs.${name}`),
    selected: state.routeNames[state.index] === name,
    onPress: () => navigation.navigate(name),
  });
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Tab icon="chat" {...tab('Chats')}>
        <CountBadge count={unread} label={t('tabs.unread', { count: unread })} />
      </Tab>
      <Tab icon="people" {...tab('Contacts')}>
        <CountBadge count={requests} label={t('tabs.requests', { count: requests })} />
      </Tab>
      <Tab icon="person" {...tab('Me')} />
    </View>
  );
}

interface TabProps {
  icon: IconName;
  label: string;
  selected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function Tab({ icon, label, selected, onPress, children }: TabProps) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'quiet';
  return (
    <Tappable role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      <Icon name={icon} tone={tone} />
      <Text variant="strongCaption" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
      <View style={styles.badge}>{children}</View>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: size.hairline,
    borderColor: theme.hairline,
    backgroundColor: theme.canvas,
  },
  tab: { flex: 1, minHeight: size.bar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: space.xs, start: '50%', marginStart: space.m },
}));

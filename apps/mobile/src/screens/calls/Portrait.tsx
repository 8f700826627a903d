import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useChatName } from '../../queries/names';
import { space } from '../../theme/tokens';
import { ChatAvatar } from '../conversation/ChatAvatar';
import { Ripples } from './Ripples';

interface PortraitProps {
  chat: ConversationRef;
  status: string;
  ringing?: boolean;
}

/** Whom a call is with, before and after there is any picture. */
export function Portrait({ chat, status, ringing, children }: PropsWithChildren<PortraitProps>) {
  const avatar = <ChatAvatar chat={chat} size="huge" />;
  return (
    <ScrollView contentContainerStyle={styles.portrait}>
      <Text variant="label" tone={ringing ? 'accent' : 'quiet'} centered>
        {status}
      </Text>
      {ringing ? <Ripples>{avatar}</Ripples> : avatar}
      <Text role="heading" variant="title" centered>
        {useChatName(chat)}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  portrait: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
  },
});

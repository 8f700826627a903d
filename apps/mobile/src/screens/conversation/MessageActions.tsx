import { compact } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useCopy } from '../../hooks/use-copy';
import { useLongPressMenu } from '../../hooks/use-long-press-menu';
import type { Menu, MenuChoice } from '../../store/prompt';
import type { MessageProps } from './bodies/message-type';
import { messageType } from './bodies/message-types';

const LONG_PRESS_MS = 350;

export function MessageActions({ children, ...props }: PropsWithChildren<MessageProps>) {
  const menu = useLongPressMenu(useMessageMenu(props));
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    disableReanimated: true,
    onActivate: menu.show,
  });
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View accessible style={styles.target} {...menu.accessibility}>
        {children}
      </View>
    </GestureDetector>
  );
}

function useMessageMenu({ chat, message: { id, content } }: MessageProps): Menu {
  const { t } = useTranslation();
  const { messages } = useMessenger();
  const copy = useCopy();
  const deleteForMe = useAction(() => messages.deleteForMe(chat, id));
  const text = messageType(content.type).textToCopy?.(content);
  const choices = compact<MenuChoice | false>([
    text !== undefined && { label: t('common.copy'), icon: 'copy', onPress: () => copy(text) },
    {
      label: t('conversation.deleteForMe'),
      icon: 'trash',
      destructive: true,
      onPress: deleteForMe.run,
    },
  ]);
  // The sheet may cover the message, so its title repeats it.
  return { title: text ?? t('conversation.thisMessage'), choices };
}

const styles = StyleSheet.create({ target: { maxWidth: '100%' } });

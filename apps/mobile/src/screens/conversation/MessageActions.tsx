import { isShared } from '@waxwing/client/conversations/amendment';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { useLongPressMenu } from '../../hooks/use-long-press-menu';
import { closeMenuAbout } from '../../store/prompt';
import { useReportAliasChoice } from '../about/use-report-alias-choice';
import type { MessageProps } from './bodies/message-type';
import { messageType } from './bodies/message-types';
import { MessageMenu } from './MessageMenu';
import { openLink } from './open-link';
import { spokenActions, SpokenActionsContext } from './spoken-actions';
import { useReplySwipe } from './use-reply-swipe';
import { useVisitStore } from './visit';

const LONG_PRESS_MS = 350;

interface MessageActionsProps extends MessageProps {
  quote: ReactNode;
  children: ReactNode;
}

/** Holding a message opens its menu, and pulling it aside starts a reply. */
export function MessageActions({ quote, children, chat, message }: MessageActionsProps) {
  const { t } = useTranslation();
  const visit = useVisitStore().getState();
  const { id, content } = message;
  const { textToCopy, hasControls } = messageType(content.type);
  const text = textToCopy?.(content);
  const report = useReportAliasChoice(message);
  const menu = useLongPressMenu({
    about: id,
    // The sheet may cover the message, so its title repeats it.
    title: text ?? t('conversation.thisMessage'),
    content: (
      <MessageMenu chat={chat} message={message} text={text} report={report} visit={visit} />
    ),
  });
  useEffect(() => () => closeMenuAbout(id), [id, content.type]);
  const spoken = spokenActions(text ?? '', {
    menu: { label: t('common.more'), show: menu.show },
    openLink: (href) => openLink(t, href),
  });

  const swipe = useReplySwipe(isShared(message), () => visit.startReply(message));
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    disableReanimated: true,
    onActivate: menu.show,
  });
  return (
    <GestureDetector gesture={useCompetingGestures(longPress, swipe.gesture)} touchAction="pan-y">
      <Animated.View style={[styles.target, swipe.style]} {...menu.keyboard}>
        {quote}
        {hasControls ? (
          <SpokenActionsContext value={spoken}>{children}</SpokenActionsContext>
        ) : (
          <View accessible role="article" tabIndex={0} {...spoken}>
            {children}
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ target: { maxWidth: '100%' } });

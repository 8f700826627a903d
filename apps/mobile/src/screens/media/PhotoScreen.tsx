import type { StaticScreenProps } from '@react-navigation/native';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { useLeaveWhen } from '../../hooks/use-leave-when';
import { useFormats } from '../../i18n/formats';
import { useGalleryPlace, usePhotoUri } from '../../queries/media';
import { useChatName, useSpeakerName } from '../../queries/names';
import { space } from '../../theme/tokens';
import type { BodyProps } from '../conversation/bodies/message-type';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoScreen({
  route,
}: StaticScreenProps<{ chat: ConversationRef; messageId: string }>) {
  const { chat, messageId } = route.params;
  const [shownId, show] = useState(messageId);
  const query = useGalleryPlace(chat.id, shownId);
  const wasDeleted = query.data === null;
  useLeaveWhen(wasDeleted);

  return (
    <Screen stage scroll={false} header={<AppBar title={useChatName(chat)} />}>
      <Loaded query={query}>
        {(place) =>
          place && <GalleryPage key={place.message.id} chat={chat} {...place} onTurn={show} />
        }
      </Loaded>
    </Screen>
  );
}

interface GalleryPageProps extends BodyProps<'image'> {
  previousId: string | undefined;
  nextId: string | undefined;
  onTurn: (messageId: string) => void;
}

function GalleryPage({ chat, message, content, previousId, nextId, onTurn }: GalleryPageProps) {
  const { t } = useTranslation();
  const { now } = useMessenger();
  const formats = useFormats();
  const senderName = useSpeakerName(chat, message);
  const turn = (toNext: boolean) => onTurn((toNext ? nextId : previousId) ?? message.id);
  return (
    <>
      <Loaded query={usePhotoUri(message)}>
        {(uri) => <ZoomablePhoto uri={uri} photo={content} onSwipe={turn} />}
      </Loaded>
      {content.body ? (
        <Text centered numberOfLines={3} style={styles.caption}>
          {content.body}
        </Text>
      ) : null}
      <View style={styles.footer}>
        <IconButton
          icon="back"
          label={t('media.previousPhoto')}
          disabled={!previousId}
          onPress={() => turn(false)}
        />
        <View style={styles.credit}>
          <Text variant="strongCaption" centered numberOfLines={1}>
            {senderName}
          </Text>
          <Text variant="small" tone="quiet" centered>
            {formats.facts(formats.day(message.sentAt, now()), formats.time(message.sentAt))}
          </Text>
        </View>
        <IconButton
          icon="forward"
          label={t('media.nextPhoto')}
          disabled={!nextId}
          onPress={() => turn(true)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.l, paddingTop: space.m },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.m,
  },
  credit: { flex: 1 },
});

import { useIsFocused } from '@react-navigation/native';
import type { NewImage } from '@waxwing/client/media/media';
import { toBase64 } from '@waxwing/shared/bytes';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { jpegUri } from '../../queries/media';
import { usePromptStore } from '../../store/prompt';
import { radius, space } from '../../theme/tokens';
import type { ComposerProps } from './composer-props';
import { frameOf } from './photo-frame';

interface SendPhotosSheetProps extends ComposerProps {
  photos: NewImage[];
  caption: string;
  onCaption: (caption: string) => void;
  onHidden: () => void;
}

/** A last look before sending. Each photo is a message, and the first carries the caption. */
export function SendPhotosSheet({
  chat,
  options,
  photos,
  caption,
  onCaption,
  onSent,
  onHidden,
}: SendPhotosSheetProps) {
  const { t } = useTranslation();
  const { media } = useMessenger();
  const [visible, setVisible] = useState(true);
  const hasTurn = useHasTurn();
  const [sentCount, setSentCount] = useState(0);

  const send = useAction(
    async () => {
      for (const [index, photo] of photos.entries()) {
        if (index < sentCount) continue;
        await media.sendImage(
          chat,
          photo,
          index === 0 ? { ...options, caption } : { ...options, replyTo: undefined },
        );
        setSentCount(index + 1);
      }
      setVisible(false);
      onCaption('');
      onSent?.();
    },
    { inline: true },
  );

  return (
    <Sheet
      visible={visible && hasTurn}
      title={t('media.sendPhotos', { count: photos.length })}
      onClose={() => setVisible(false)}
      onHidden={visible ? undefined : onHidden}
    >
      <Previews photos={photos} />
      <View style={styles.form}>
        <TextField
          label={t('media.caption')}
          hint={t('media.stripped')}
          error={send.error}
          value={caption}
          onChangeText={onCaption}
        />
        <Button
          label={t(options?.anonymous ? 'media.sendAnonymously' : 'conversation.send')}
          busy={send.busy}
          onPress={send.run}
        />
      </View>
    </Sheet>
  );
}

/** The sheet makes way for a call, and waits for a menu, since iOS shows no sheet over another. */
function useHasTurn() {
  const isAlone = usePromptStore(({ phase }) => phase === 'closed');
  return useIsFocused() && isAlone;
}

const Previews = memo(function Previews({ photos }: { photos: NewImage[] }) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal contentContainerStyle={styles.previews}>
      {photos.map((photo, index) => (
        <Image
          key={index}
          aria-label={t('media.photo')}
          source={{ uri: jpegUri(toBase64(photo.bytes)) }}
          resizeMode="contain"
          style={[styles.preview, frameOf(photo)]}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  previews: { alignItems: 'center', gap: space.s, paddingHorizontal: space.l, paddingTop: space.s },
  preview: { borderRadius: radius.m },
  form: { gap: space.l, padding: space.l },
});

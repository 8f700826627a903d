import type { NewImage } from '@waxwing/client/media/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { redrawPhoto } from '../../media/redraw-image';
import { showMenu } from '../../store/prompt';
import { size } from '../../theme/tokens';
import type { ComposerProps } from './composer-props';
import { SendPhotosSheet } from './SendPhotosSheet';
import { useImageChoices } from './use-image-choices';

const MAX_PHOTOS_AT_ONCE = 10;

export function AttachButton(props: ComposerProps) {
  const { t } = useTranslation();
  const [photos, setPhotos] = useState<NewImage[]>();
  // Kept here, so that closing the sheet by accident loses no typing.
  const [caption, setCaption] = useState('');
  const { choices, busy } = useImageChoices({
    limit: MAX_PHOTOS_AT_ONCE,
    redraw: redrawPhoto,
    onPicked: setPhotos,
  });
  const title = t('media.attach');
  return (
    <View style={styles.place}>
      {busy ? (
        <Spinner />
      ) : (
        <IconButton icon="plus" label={title} onPress={() => showMenu({ title, choices })} />
      )}
      {photos && (
        <SendPhotosSheet
          {...props}
          photos={photos}
          caption={caption}
          onCaption={setCaption}
          onHidden={() => setPhotos(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { width: size.target, height: size.target, justifyContent: 'center' },
});

import { toBase64 } from '@waxwing/shared/bytes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { PHOTO_SIDE, redrawPhoto } from '../../media/redraw-image';
import { jpegUri } from '../../queries/media';
import { themedStyles } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';

interface ScreenshotFieldProps {
  jpeg: Uint8Array | undefined;
  onChange: (jpeg: Uint8Array | undefined) => void;
}

export function ScreenshotField({ jpeg, onChange }: ScreenshotFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { imagePicker } = usePlatform();
  const uri = useMemo(() => jpeg && jpegUri(toBase64(jpeg)), [jpeg]);
  const pick = useAction(async () => {
    const [file] = await imagePicker.pick({ source: 'library', limit: 1, longestSide: PHOTO_SIDE });
    if (file) onChange(redrawPhoto(file).bytes);
  });

  if (!uri) {
    const label = t('about.feedback.addScreenshot');
    return <Button variant="secondary" label={label} busy={pick.busy} onPress={pick.run} />;
  }
  return (
    <View style={styles.attached}>
      <Image
        aria-label={t('about.feedback.screenshot')}
        source={{ uri }}
        resizeMode="contain"
        style={styles.preview}
      />
      <View style={styles.words}>
        <Text variant="strong">{t('about.feedback.screenshot')}</Text>
        <Text variant="caption" tone="quiet">
          {t('about.feedback.screenshotHint')}
        </Text>
      </View>
      <IconButton
        icon="close"
        label={t('about.feedback.removeScreenshot')}
        onPress={() => onChange(undefined)}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  attached: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    borderWidth: size.hairline,
    borderColor: theme.hairline,
  },
  preview: { width: 56, height: 112, borderRadius: radius.s, backgroundColor: theme.surface },
  words: { flex: 1 },
}));

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/services';
import type { VideoProps } from '../../media/call-parts';
import { themedStyles } from '../../theme/theme';
import { fills, MAX_BAR_FONT_SCALE, radius, space } from '../../theme/tokens';

interface TileProps extends Partial<VideoProps> {
  name: string;
  /** The screen's title already says who this is. */
  unnamed?: boolean;
  muted?: boolean;
  speaking?: boolean;
  /** Why there is no picture or sound, if so. */
  hindrance?: 'connecting' | 'blocked';
}

/** One person in a call: their picture, or else the children. */
export function Tile({
  name,
  unnamed,
  muted,
  speaking,
  hindrance,
  picture,
  children,
  ...video
}: PropsWithChildren<TileProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Video } = usePlatform().callMedia;
  return (
    <View role="group" aria-label={name} style={[styles.tile, video.inset && styles.inset]}>
      {picture ? <Video picture={picture} {...video} /> : children}
      {hindrance && (
        <Text variant="small" tone="quiet" centered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(hindrance === 'blocked' ? 'calls.blocked' : 'calls.status.connecting')}
        </Text>
      )}
      {speaking && <View style={[StyleSheet.absoluteFill, styles.speaking]} />}
      {(!unnamed || muted) && (
        <View style={[styles.tag, picture !== undefined && styles.overVideo]}>
          {!unnamed && (
            <Text
              variant="strongCaption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </Text>
          )}
          {muted && <Icon name="microphoneOff" size={16} label={t('calls.microphoneOff')} />}
          {speaking && <Icon name="speaker" size={16} tone="accent" label={t('calls.speaking')} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    backgroundColor: theme.surface,
  },
  inset: { borderWidth: 2, borderColor: theme.canvas },
  speaking: { borderWidth: 2, borderColor: fills.accent },
  tag: {
    position: 'absolute',
    start: space.xs,
    bottom: space.xs,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.s,
  },
  overVideo: { backgroundColor: `${theme.canvas}CC` },
  name: { flexShrink: 1 },
}));

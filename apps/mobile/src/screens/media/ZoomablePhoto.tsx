import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useZoom, type Size } from './use-zoom';

interface ZoomablePhotoProps {
  uri: string;
  photo: Size;
  onSwipe: (toNext: boolean) => void;
}

export function ZoomablePhoto({ uri, photo, onSwipe }: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const { gesture, transform } = useZoom(photo, stage, onSwipe);
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
        <Animated.Image
          aria-label={t('media.photo')}
          source={{ uri }}
          resizeMode="contain"
          style={[styles.photo, transform]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' }, photo: { flex: 1 } });

import { StyleSheet, View } from 'react-native';
import QrSvg from 'react-native-qrcode-svg';
import { fills, radius, space } from '../theme/tokens';

const SIDE = 208;

/** Dark on light with a clear margin in every theme, which is what cameras read best. */
export function QrCode({ value, label }: { value: string; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QrSvg value={value} size={SIDE} color={fills.ink} backgroundColor={fills.cream} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.l, borderRadius: radius.m, backgroundColor: fills.cream },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { fills, radius, size, space } from '../../theme/tokens';

/** Two fading outlines around an avatar, as if it rang. */
export function Ripples({ children }: PropsWithChildren) {
  return (
    <View style={[styles.ripple, styles.outer]}>
      <View style={[styles.ripple, styles.inner]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ripple: { padding: space.m, borderWidth: size.hairline, borderRadius: radius.m },
  inner: { borderColor: `${fills.accent}80` },
  outer: { borderColor: `${fills.accent}2E` },
});

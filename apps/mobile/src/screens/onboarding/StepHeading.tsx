import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

interface StepHeadingProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function StepHeading({ title, message, children }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text tone="quiet">{message}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.s },
  title: { paddingBottom: space.s },
});

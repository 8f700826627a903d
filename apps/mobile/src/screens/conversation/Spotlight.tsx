import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fills } from '../../theme/tokens';
import { useVisit, type Destination } from './visit';

/** Long enough for the eye to find the message after a jump. */
const LIT_MS = 2000;

/** Lights up the row of the message that the list has just gone to. */
export function Spotlight({ id }: { id: string }) {
  const arrival = useVisit(({ destination }) => (destination.id === id ? destination : undefined));
  const [spent, setSpent] = useState<Destination>();
  useEffect(() => {
    if (!arrival) return;
    const timer = setTimeout(() => setSpent(arrival), LIT_MS);
    return () => clearTimeout(timer);
  }, [arrival]);
  return arrival && arrival !== spent ? (
    <View style={[StyleSheet.absoluteFill, styles.light]} />
  ) : null;
}

const styles = StyleSheet.create({ light: { backgroundColor: fills.accent, opacity: 0.25 } });

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Spinner } from './Spinner';

/** Most reads end sooner than this, and a spinner would only flash. */
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.state}>{slow && <Spinner />}</View>;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
});

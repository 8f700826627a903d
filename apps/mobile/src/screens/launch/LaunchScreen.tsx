import { StyleSheet, View } from 'react-native';
import { Mark } from '../../brand/Mark';
import { Screen } from '../../components/Screen';

export function LaunchScreen() {
  return (
    <Screen stage scroll={false}>
      <View style={styles.centered}>
        <Mark />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

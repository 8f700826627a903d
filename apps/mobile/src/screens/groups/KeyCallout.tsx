import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';

type KeyCalloutProps = PropsWithChildren<{ title: string; message: string }>;

/** A band across the screen, for what is happening to a key. */
export function KeyCallout({ title, message, children }: KeyCalloutProps) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={styles.line}>
        <Icon name="key" tone="accent" />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="quiet">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  band: { gap: space.m, padding: space.l, backgroundColor: theme.surface },
  line: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: 2 },
}));

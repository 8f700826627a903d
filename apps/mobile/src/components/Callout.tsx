import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Text } from './Text';

type CalloutProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** A band across the screen, for something that needs attention. */
export function Callout({ icon, title, message, children }: CalloutProps) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={styles.line}>
        <Icon name={icon} tone="accent" />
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

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Text } from './Text';

interface CalloutProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  dismissal?: Pick<ButtonProps, 'label' | 'onPress'>;
  remedy?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A band across the screen, for something that needs attention. */
export function Callout({ icon, title, message, dismissal, remedy, children }: CalloutProps) {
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
      {(dismissal ?? remedy) && (
        <View style={styles.buttons}>
          {dismissal && <Button compact variant="quiet" {...dismissal} />}
          {remedy && <Button compact variant="secondary" {...remedy} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  band: { gap: space.m, padding: space.l, backgroundColor: theme.surface },
  line: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s },
}));

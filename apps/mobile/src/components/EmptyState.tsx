import { StyleSheet, View } from 'react-native';
import { Mark } from '../brand/Mark';
import { fills, radius, space } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Text } from './Text';

export interface EmptyStateProps {
  /** Without one, the waxwing shows. */
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={styles.tile}>
        {icon ? <Icon name={icon} size={32} tone="cream" /> : <Mark size={48} />}
      </View>
      <View style={styles.words}>
        <Text variant="subtitle" centered>
          {title}
        </Text>
        {message ? (
          <Text tone="quiet" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  tile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    backgroundColor: fills.pine,
  },
  words: { gap: space.s, maxWidth: 320 },
});

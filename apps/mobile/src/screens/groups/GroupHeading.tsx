import { cleanName } from '@waxwing/shared/text';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

type GroupHeadingProps = PropsWithChildren<{ groupId: string; name: string; status?: string }>;

export function GroupHeading({ groupId, name, status, children }: GroupHeadingProps) {
  return (
    <View style={styles.heading}>
      <Avatar id={groupId} size="large" />
      <Text variant="title" centered numberOfLines={4} style={styles.name}>
        {cleanName(name)}
      </Text>
      {status ? (
        <Text variant="label" tone="quiet" centered>
          {status}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.s, padding: space.xl },
  name: { alignSelf: 'stretch' },
});

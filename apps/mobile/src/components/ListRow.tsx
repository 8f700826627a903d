import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface RowContent {
  title: string | ReactElement;
  subtitle?: string;
  icon?: IconName;
  /** An avatar, in place of an icon. */
  leading?: ReactNode;
  disabled?: boolean;
}

interface ListRowProps extends RowContent, Pick<TappableProps, 'role' | 'aria-checked'> {
  /** The present setting or a count, in quiet text at the end. */
  value?: string;
  /** A mark at the end that is part of the row. */
  trailing?: ReactNode;
  /** Buttons at the end, pressed apart from the row. */
  actions?: ReactNode;
  /** The row opens another screen. */
  drillDown?: boolean;
  destructive?: boolean;
  busy?: boolean;
  onPress?: () => void;
}

export function ListRow({ actions, onPress, role, disabled, ...content }: ListRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          role={role ?? 'button'}
          aria-checked={content['aria-checked']}
          aria-busy={content.busy}
          disabled={content.busy || disabled}
          onPress={() => onPress()}
          style={styles.body}
        >
          <RowBody {...content} />
        </Tappable>
      ) : (
        <View style={styles.body}>
          <RowBody {...content} />
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

function RowBody({ title, subtitle, icon, leading, value, trailing, ...row }: ListRowProps) {
  const styles = useStyles();
  const tone = row.destructive ? 'danger' : 'text';
  return (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <View style={styles.wordsAndValue}>
        <View style={[styles.words, (!value || Boolean(subtitle)) && styles.yielding]}>
          {typeof title === 'string' ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? (
            <Text variant="caption" tone="quiet">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="caption" tone="quiet">
            {value}
          </Text>
        ) : null}
      </View>
      {row.busy ? <Spinner /> : trailing}
      {row.drillDown && <Icon name="forward" size={16} tone="quiet" />}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', borderBottomWidth: size.hairline, borderColor: theme.hairline },
  body: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  // A value moves under a lone title before it would break one of its words.
  wordsAndValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
  },
  words: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  yielding: { flexBasis: 0 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingEnd: space.s },
}));

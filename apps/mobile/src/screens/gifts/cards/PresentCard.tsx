import type { Message } from '@waxwing/client/conversations/message';
import { textDirection } from '@waxwing/shared/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TappableProps } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { radius, space } from '../../../theme/tokens';
import { Stamp } from '../../conversation/Bubble';
import { BubbleButton } from '../../conversation/BubbleButton';

interface PresentCardProps extends Pick<TappableProps, 'onPress' | 'disabled' | 'aria-busy'> {
  message: Message;
  ground: string;
  art: ReactNode;
  title: string;
  status: string;
  note?: string;
  /** What it is and what it is worth, along the foot. */
  label: string;
}

const CARD_WIDTH = 264;

/** Laid over any ground, for the foot. */
const SHADE = '#00000038';

export function PresentCard({
  message,
  ground,
  art,
  title,
  status,
  note,
  label,
  ...button
}: PresentCardProps) {
  return (
    <BubbleButton
      pressedColor={`${ground}CC`}
      style={[styles.card, { backgroundColor: ground }]}
      {...button}
    >
      <View style={styles.face}>
        {art}
        <View style={styles.words}>
          <Text variant="subtitle" tone="cream" direction={textDirection(title)}>
            {title}
          </Text>
          <Text variant="caption" tone="cream">
            {status}
          </Text>
        </View>
      </View>
      {note ? (
        <Text tone="cream" direction={textDirection(note)} style={styles.note}>
          {note}
        </Text>
      ) : null}
      <View style={styles.stamp}>
        <Stamp message={message} tone="cream" />
      </View>
      <Text variant="label" tone="cream" style={styles.foot}>
        {label}
      </Text>
    </BubbleButton>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, maxWidth: '100%', borderRadius: radius.m, overflow: 'hidden' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    paddingBottom: 0,
  },
  words: { flex: 1, gap: 2 },
  note: { paddingHorizontal: space.l, paddingTop: space.m },
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingBottom: space.xs,
  },
  foot: { paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: SHADE },
});

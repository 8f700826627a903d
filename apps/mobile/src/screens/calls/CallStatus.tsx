import { useQuery } from '@tanstack/react-query';
import type { Call } from '@waxwing/client/calls/call';
import { MAX_CALL_SIZE } from '@waxwing/shared/calls/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { asStopwatch } from '../../i18n/stopwatch';
import { useGroupOf } from '../../queries/groups';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';

type CallStatusProps = { call: Call } & Pick<TextProps, 'tone' | 'centered'>;

export function CallStatus({ call: { chat, phase }, ...text }: CallStatusProps) {
  const { t } = useTranslation();
  const ringsNobody = (useGroupOf(chat).data?.memberCount ?? 0) > MAX_CALL_SIZE;
  return (
    <Text
      variant="label"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.status}
      {...text}
    >
      {phase.status === 'connected' ? (
        <Duration since={phase.since} />
      ) : (
        t(`calls.status.${phase.status === 'ringing' && ringsNobody ? 'waiting' : phase.status}`)
      )}
    </Text>
  );
}

function Duration({ since }: { since: number }) {
  const { t } = useTranslation();
  const { now } = useMessenger();
  const read = () => asStopwatch(Math.max(now() - since, 0));
  const { data: duration } = useQuery({
    queryKey: ['call-duration', since],
    queryFn: read,
    initialData: read,
    // Often enough that no second is seen to be skipped.
    refetchInterval: SECOND_MS / 4,
    gcTime: 0,
  });
  return t('calls.status.connected', { duration });
}

const styles = StyleSheet.create({ status: { flexShrink: 1, fontVariant: ['tabular-nums'] } });

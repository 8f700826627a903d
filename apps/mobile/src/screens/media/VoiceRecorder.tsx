import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useConfirmLeaving } from '../../hooks/use-confirm-leaving';
import { asStopwatch } from '../../i18n/stopwatch';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import type { ComposerProps } from './composer-props';
import { useRecording } from './use-recording';
import { Waveform } from './Waveform';

/** Takes the composer's place while a voice note is being recorded. */
export function VoiceRecorder({
  chat,
  options,
  onSent,
  onClose,
}: ComposerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media } = useMessenger();
  const { recording, elapsedMs, bars, stopped } = useRecording(onClose);
  useConfirmLeaving(true, t('media.leaveRecording', { returnObjects: true }));

  const send = useAction(async () => {
    if (!recording) return;
    await media.sendVoiceNote(chat, await recording.finish(), options);
    onSent?.();
    onClose();
  });

  return (
    <View style={styles.line}>
      <IconButton
        icon="trash"
        tone="danger"
        label={t('media.discardRecording')}
        onPress={onClose}
      />
      <View style={styles.meter}>
        {stopped ? (
          <Icon name="microphoneOff" size={18} tone="quiet" label={t('media.recordingStopped')} />
        ) : (
          <Icon name="microphone" size={18} tone="accent" label={t('media.recording')} />
        )}
        <Text role="timer" variant="strongCaption" style={styles.time}>
          {asStopwatch(elapsedMs)}
        </Text>
        <View style={styles.waveform}>
          <Waveform bars={bars} tone="accent" />
        </View>
      </View>
      <IconButton
        primary
        icon="send"
        label={t('media.sendVoiceNote')}
        disabled={send.busy || elapsedMs === 0}
        onPress={send.run}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  meter: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    backgroundColor: theme.surface,
  },
  time: { fontVariant: ['tabular-nums'] },
  waveform: { flex: 1 },
}));

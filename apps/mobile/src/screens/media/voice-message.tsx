import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { voiceInBrief } from '../../i18n/in-brief';
import { asStopwatch } from '../../i18n/stopwatch';
import { radius, size, space } from '../../theme/tokens';
import type { BodyProps, MessageType } from '../conversation/bodies/message-type';
import { Bubble, tonesOn } from '../conversation/Bubble';
import { BubbleButton } from '../conversation/BubbleButton';
import { Scrubber } from './Scrubber';
import { useTransfer } from './use-transfer';
import { useVoiceNote } from './use-voice-note';

const BUBBLE_WIDTH = 264;

function VoiceBody({ message, content }: BodyProps<'voice'>) {
  const { t } = useTranslation();
  const { positionMs, playing, loading, toggle, seek } = useVoiceNote(message);
  const transfer = useTransfer(message);
  const tone = tonesOn(message).text;
  const action = playing ? 'pause' : 'play';
  return (
    <View style={styles.frame}>
      <Bubble message={message}>
        <View style={styles.player}>
          <BubbleButton
            aria-label={t(`media.${action}`)}
            onPress={() => toggle()}
            style={styles.button}
          >
            {loading ? <Spinner tone={tone} /> : <Icon name={action} tone={tone} />}
          </BubbleButton>
          <Scrubber note={content} positionMs={positionMs ?? 0} tone={tone} onSeek={seek} />
          <Text variant="strongCaption" tone={tone} style={styles.time}>
            {asStopwatch(positionMs ?? content.durationMs)}
          </Text>
        </View>
        {transfer && <ProgressBar {...transfer} />}
      </Bubble>
    </View>
  );
}

function VoicePreview({ content }: BodyProps<'voice'>) {
  return voiceInBrief(useTranslation().t, content);
}

export const voiceMessage: MessageType<'voice'> = {
  Body: VoiceBody,
  Preview: VoicePreview,
  hasControls: true,
};

const styles = StyleSheet.create({
  frame: { width: BUBBLE_WIDTH, maxWidth: '100%' },
  player: { width: BUBBLE_WIDTH, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    marginStart: -space.s,
    borderRadius: radius.m,
  },
  time: { marginStart: space.s, fontVariant: ['tabular-nums'] },
});

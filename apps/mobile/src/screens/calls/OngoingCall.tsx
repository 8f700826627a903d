import { useNavigation } from '@react-navigation/native';
import type { Call } from '@waxwing/client/calls/call';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useChatName } from '../../queries/names';
import { MAX_BAR_FONT_SCALE, size, space } from '../../theme/tokens';
import { CallControls } from './CallControls';
import { CallStatus } from './CallStatus';
import { Duet, Grid } from './layouts';

export function OngoingCall({ call }: { call: Call }) {
  const isGathering = call.chat.kind === 'group' && call.others.length > 0;
  return (
    <>
      <Heading call={call} />
      <View style={styles.stage}>{isGathering ? <Grid call={call} /> : <Duet call={call} />}</View>
      <Notice call={call} />
      <CallControls call={call} />
    </>
  );
}

function Heading({ call }: { call: Call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calls } = useMessenger();
  const flip = useAction(() => calls.setCamera(call.camera === 'front' ? 'back' : 'front'));
  return (
    <View style={styles.heading}>
      <IconButton icon="down" label={t('calls.minimise')} onPress={() => navigation.goBack()} />
      <View style={styles.words}>
        <CallStatus call={call} tone="accent" centered />
        <Text
          role="heading"
          variant="title"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {useChatName(call.chat)}
        </Text>
      </View>
      <View style={styles.corner}>
        {call.camera && <IconButton icon="flipCamera" label={t('calls.flip')} onPress={flip.run} />}
      </View>
    </View>
  );
}

function Notice({ call: { mutedUntil, videoPaused, camera } }: { call: Call }) {
  const { t } = useTranslation();
  const paused = videoPaused && camera ? t('calls.videoPaused') : undefined;
  const notice = mutedUntil ? t('calls.mutedByAdmin') : paused;
  useAnnouncement(notice);
  return notice ? (
    <Text variant="caption" tone="quiet" centered style={styles.notice}>
      {notice}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.l,
  },
  words: { flex: 1, gap: space.xs },
  corner: { width: size.target },
  stage: { flex: 1, marginHorizontal: space.xs },
  notice: { paddingHorizontal: space.l, paddingTop: space.m },
});

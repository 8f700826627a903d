import type { Call } from '@waxwing/client/calls/call';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { usePermission } from '../../hooks/use-permission';
import { space } from '../../theme/tokens';
import { CallControl } from './CallControl';

export function CallControls({
  call: { microphone, camera, speaker, mutedUntil },
}: {
  call: Call;
}) {
  const { t } = useTranslation();
  const { calls } = useMessenger();
  const obtain = usePermission();
  const switchMicrophone = useAction(() => calls.setMicrophone(!microphone));
  const switchCamera = useAction(async () => {
    if (camera) await calls.setCamera(undefined);
    else if (await obtain('camera')) await calls.setCamera('front');
  });
  const isSilenced = mutedUntil !== undefined;

  return (
    <View style={styles.controls}>
      <CallControl
        icon={microphone ? 'microphone' : 'microphoneOff'}
        label={t('calls.mute')}
        on={!microphone}
        disabled={isSilenced}
        onPress={switchMicrophone.run}
      />
      <CallControl
        icon="speaker"
        label={t('calls.speaker')}
        on={speaker}
        onPress={() => calls.setSpeaker(!speaker)}
      />
      <CallControl
        icon={camera ? 'video' : 'videoOff'}
        label={t('calls.camera')}
        on={camera !== undefined}
        disabled={isSilenced}
        onPress={switchCamera.run}
      />
      <CallControl act="end" icon="hangUp" label={t('calls.end')} onPress={() => calls.hangUp()} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', paddingHorizontal: space.xs, paddingVertical: space.l },
});

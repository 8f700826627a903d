import type { HandoverProgress } from '@waxwing/client/devices/cargo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../brand/Mark';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useClient, useClientState } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { askToConfirm } from '../../store/prompt';
import { space } from '../../theme/tokens';
import { StepHeading } from '../onboarding/StepHeading';
import { HandoverBar } from './HandoverBar';

/** The first stage that has not arrived whole. */
function firstMissing({ stage, done, total }: HandoverProgress) {
  if (done < total || total === 0) return stage;
  return stage === 'account' ? 'history' : 'files';
}

/** On the new device, from its link until it has what the other one hands over. */
export function HandoverScreen() {
  const state = useClientState((current) => current);
  if (state.status !== 'inheriting') return null;
  const Stage = state.brokenOff ? BrokenOff : UnderWay;
  return <Stage progress={state.inheritance.progress} />;
}

function UnderWay({ progress }: { progress: HandoverProgress }) {
  const { t } = useTranslation();
  const skip = useAction(useClient().skipHandover);
  const confirm = () =>
    askToConfirm({
      title: t('devices.handover.skipTitle'),
      message: t(`devices.handover.losses.${firstMissing(progress)}`),
      action: t('common.continue'),
      destructive: true,
      onConfirm: skip.run,
    });
  const footer = (
    <Button variant="quiet" label={t('devices.handover.skip')} busy={skip.busy} onPress={confirm} />
  );
  return (
    <Screen stage padded header={<AppBar />} footer={footer}>
      <View style={styles.middle}>
        <Mark size={64} />
        <StepHeading title={t('devices.handover.title')} message={t('devices.handover.keepOpen')} />
        <HandoverBar progress={progress} />
      </View>
    </Screen>
  );
}

function BrokenOff({ progress }: { progress: HandoverProgress }) {
  const { t } = useTranslation();
  const skip = useAction(useClient().skipHandover);
  const loss = t(`devices.handover.losses.${firstMissing(progress)}`);
  return (
    <Screen
      stage
      footer={<Button label={t('common.continue')} busy={skip.busy} onPress={skip.run} />}
    >
      <EmptyState
        icon="alert"
        title={t('devices.handover.brokenOffTitle')}
        message={t('devices.handover.brokenOff', { loss })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.l, paddingBottom: space.xxxl },
});

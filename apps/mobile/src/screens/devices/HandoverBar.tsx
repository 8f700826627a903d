import type { HandoverProgress } from '@waxwing/client/devices/cargo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

export function HandoverBar({ progress: { stage, done, total } }: { progress: HandoverProgress }) {
  const { t } = useTranslation();
  const label = t(`devices.handover.stages.${stage}`);
  const fraction = total > 0 ? done / total : 0;
  return (
    <View style={styles.bar}>
      <View aria-hidden style={styles.words}>
        <Text variant="label" tone="quiet" style={styles.stage}>
          {label}
        </Text>
        <Text variant="label" tone="quiet">
          {t('devices.handover.share', { fraction })}
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.s },
  words: { flexDirection: 'row', gap: space.s },
  stage: { flex: 1 },
});

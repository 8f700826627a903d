import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button, type ButtonProps } from '../../components/Button';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icon-paths';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { space } from '../../theme/tokens';
import { StepHeading } from './StepHeading';

interface DecisionProps {
  title: string;
  message: string;
  consequences: { icon: IconName; text: string }[];
  action: Pick<ButtonProps, 'label' | 'variant'>;
  onProceed: () => Promise<void>;
}

/** A step of signing in that cannot be undone, with all that follows from it. */
export function Decision({ title, message, consequences, action, onProceed }: DecisionProps) {
  const { t } = useTranslation();
  const proceed = useAction(onProceed);
  const cancel = useAction(useClient().cancelSignIn);

  const footer = (
    <>
      <Button {...action} busy={proceed.busy} onPress={proceed.run} />
      <Button
        variant="quiet"
        label={t('common.cancel')}
        disabled={proceed.busy}
        onPress={cancel.run}
      />
    </>
  );
  return (
    <Screen stage padded header={<AppBar onBack={cancel.run} />} footer={footer}>
      <StepHeading title={title} message={message} />
      {consequences.map(({ icon, text }) => (
        <View key={icon} style={styles.consequence}>
          <Icon name={icon} tone="accent" />
          <Text style={styles.words}>{text}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: 'row', gap: space.l },
  words: { flex: 1 },
});

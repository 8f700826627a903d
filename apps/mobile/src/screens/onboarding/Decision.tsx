import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button, type ButtonProps } from '../../components/Button';
import { Consequences, type Consequence } from '../../components/Consequences';
import { Screen } from '../../components/Screen';
import { useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { space } from '../../theme/tokens';
import { StepHeading } from './StepHeading';

interface DecisionProps {
  title: string;
  message: string;
  consequences: Consequence[];
  action: Pick<ButtonProps, 'label' | 'variant'>;
  onProceed: () => Promise<void>;
  /** Takes the place of Cancel. */
  alternative?: ButtonProps;
}

/** A choice while signing in, whose buttons come only after all that follows from it. */
export function Decision({
  consequences,
  action,
  onProceed,
  alternative,
  ...heading
}: DecisionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const proceed = useAction(onProceed);
  const cancel = useAction(useClient().cancelSignIn);
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : cancel.run());

  return (
    <Screen stage padded header={<AppBar onBack={goBack} />}>
      <StepHeading {...heading} />
      <Consequences items={consequences} />
      <View style={styles.buttons}>
        <Button {...action} busy={proceed.busy} onPress={proceed.run} />
        <Button
          {...(alternative ?? { variant: 'quiet', label: t('common.cancel'), onPress: goBack })}
          disabled={proceed.busy}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: 'auto', gap: space.s } });

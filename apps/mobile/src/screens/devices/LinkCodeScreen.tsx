import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useClient, useClientState } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { MAX_BAR_FONT_SCALE, space, themes } from '../../theme/tokens';
import { StepHeading } from '../onboarding/StepHeading';

/** On the new device. The code cannot be copied, since it must not travel any other way. */
export function LinkCodeScreen() {
  const { t } = useTranslation();
  const cancel = useAction(useClient().cancelSignIn);
  const code = useClientState((state) =>
    state.status === 'applying' ? state.application.code : '',
  );
  return (
    <Screen
      stage
      padded
      header={<AppBar onBack={cancel.run} />}
      footer={<Button variant="quiet" label={t('common.cancel')} onPress={cancel.run} />}
    >
      <StepHeading title={t('devices.applying.title')} message={t('devices.applying.where')} />
      <View style={styles.panel}>
        <Text
          variant="title"
          centered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.code}
        >
          {code.replace(/^(\w+ \w+) /, '$1\n')}
        </Text>
      </View>
      <View style={styles.waiting}>
        <Spinner />
        <Text variant="caption" tone="quiet">
          {t('devices.applying.waiting')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.xxl, backgroundColor: themes.stage.surface },
  code: { fontSize: 28, lineHeight: 42, letterSpacing: 3, writingDirection: 'ltr' },
  waiting: { alignItems: 'center', gap: space.s, paddingTop: space.s },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMessenger, usePlatform } from '../../hooks/services';
import { ScreenshotField } from './ScreenshotField';
import { useSubmission } from './use-submission';
import { WordsField } from './WordsField';

export function FeedbackScreen() {
  const { t } = useTranslation();
  const { support } = useMessenger();
  const { appVersion } = usePlatform().deviceInfo;
  const [text, setText] = useState('');
  const [screenshot, setScreenshot] = useState<Uint8Array>();
  const submit = useSubmission(() => support.sendFeedback({ text, screenshot, appVersion }), {
    hasDraft: Boolean(text.trim() || screenshot),
    thanks: t('about.feedback.thanks'),
  });

  return (
    <Screen
      padded
      header={<AppBar title={t('about.feedback.title')} />}
      footer={<Button label={t('about.feedback.submit')} busy={submit.busy} onPress={submit.run} />}
    >
      <WordsField
        label={t('about.feedback.field')}
        placeholder={t('about.feedback.placeholder')}
        error={submit.error}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          submit.clearError();
        }}
      />
      <ScreenshotField jpeg={screenshot} onChange={setScreenshot} />
      <Text variant="caption" tone="quiet">
        {t('about.feedback.readers', { version: appVersion })}
      </Text>
    </Screen>
  );
}

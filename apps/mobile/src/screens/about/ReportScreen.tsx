import type { StaticScreenProps } from '@react-navigation/native';
import { reportReason, type ReportReason, type ReportTarget } from '@waxwing/shared/support/report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { space } from '../../theme/tokens';
import { useSubmission } from './use-submission';
import { WordsField } from './WordsField';

export function ReportScreen({ route }: StaticScreenProps<{ target: ReportTarget; name: string }>) {
  const { t } = useTranslation();
  const { target, name } = route.params;
  const { support } = useMessenger();
  const [reason, setReason] = useState<ReportReason>();
  const [text, setText] = useState('');
  const submit = useSubmission(support.report, {
    hasDraft: Boolean(text.trim()),
    thanks: t('about.report.thanks'),
  });

  // A refusal stands by the button, because on a small phone the box is out of sight.
  const footer = (
    <>
      {submit.error ? <ErrorText>{submit.error}</ErrorText> : null}
      <Button
        label={t('about.report.submit')}
        disabled={!reason}
        busy={submit.busy}
        onPress={() => reason && submit.run({ target, reason, text })}
      />
    </>
  );
  return (
    <Screen header={<AppBar title={t('about.report.title', { name })} />} footer={footer}>
      <Reasons chosen={reason} onChoose={setReason} />
      <View style={styles.words}>
        <WordsField
          label={t('about.report.field')}
          placeholder={t('about.report.placeholder')}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            submit.clearError();
          }}
        />
        <Text variant="caption" tone="quiet">
          {t('about.report.readers')} {target.kind === 'alias' && t('about.report.aliasStays')}
        </Text>
      </View>
    </Screen>
  );
}

interface ReasonsProps {
  chosen: ReportReason | undefined;
  onChoose: (reason: ReportReason) => void;
}

function Reasons({ chosen, onChoose }: ReasonsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('about.report.reason')}>
      <SectionLabel>{t('about.report.reason')}</SectionLabel>
      {reportReason.options.map((reason) => (
        <ChoiceRow
          key={reason}
          role="radio"
          title={t(`about.report.reasons.${reason}`)}
          selected={reason === chosen}
          onPress={() => onChoose(reason)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.l, padding: space.l, paddingTop: space.xl },
});

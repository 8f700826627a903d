import { MAX_WORDS_GRAPHEMES } from '@waxwing/shared/support/limits';
import { cleanWords } from '@waxwing/shared/support/typed';
import { countGraphemes } from '@waxwing/shared/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { size, space } from '../../theme/tokens';

interface WordsFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

/** A box for a few paragraphs, which counts them as the server will. */
export function WordsField({ error, ...input }: WordsFieldProps) {
  const { t } = useTranslation();
  const length = countGraphemes(cleanWords(input.value));
  const isTooLong = length > MAX_WORDS_GRAPHEMES;
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text aria-hidden variant="label" tone="quiet">
          {input.label}
        </Text>
        <Text variant="small" tone={isTooLong ? 'danger' : 'quiet'}>
          {t('about.count', { length, max: MAX_WORDS_GRAPHEMES })}
        </Text>
      </View>
      <Input multiline invalid={isTooLong || Boolean(error)} style={styles.box} {...input} />
      {error ? <ErrorText>{error}</ErrorText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  box: { minHeight: 3 * size.control, paddingVertical: space.m, verticalAlign: 'top' },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useToneColor, type Tone } from '../theme/tones';

export function Spinner({ tone = 'accent' }: { tone?: Tone }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useToneColor(tone)} />;
}

import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      title={t('common.couldNotLoad')}
      message={describeError(t, error)}
      action={{ label: t('common.tryAgain'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

import { isRefusal } from '@waxwing/shared/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../hooks/use-is-offline';
import { describeError } from '../i18n/describe-error';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  whileOffline?: ReactElement;
}

/** Offline there is nothing to try, and the read runs again by itself with the connection. */
export function ErrorState({ error, onRetry, whileOffline }: ErrorStateProps) {
  const { t } = useTranslation();
  if (useIsOffline() && isRefusal(error, 'UNREACHABLE')) {
    return (
      whileOffline ?? (
        <EmptyState
          icon="offline"
          title={t('common.needsConnection')}
          message={t('common.loadsWhenOnline')}
        />
      )
    );
  }
  return (
    <EmptyState
      icon="alert"
      title={t('common.couldNotLoad')}
      message={describeError(t, error)}
      action={{ label: t('common.tryAgain'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

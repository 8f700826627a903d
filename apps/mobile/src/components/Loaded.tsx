import { isPassing } from '@waxwing/client/faults';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Heads a refusal that trying again would not change. */
  refused?: Pick<EmptyStateProps, 'icon' | 'title'>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading or error state while it has none. */
export function Loaded<Data>({ query, refused, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  const { data, error } = query;
  if (data !== undefined) return children(data);
  if (!error) return <LoadingState />;
  if (refused && !isPassing(error))
    return <EmptyState {...refused} message={describeError(t, error)} />;
  return <ErrorState error={error} onRetry={() => void query.refetch()} />;
}

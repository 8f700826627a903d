import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { AppBar } from '../components/AppBar';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

/** A screen that fails to draw leaves a way back, and the rest of the app running. */
export const guardScreen = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
);

function BrokenScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen header={<AppBar />}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

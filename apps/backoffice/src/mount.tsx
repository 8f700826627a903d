import { QueryClientProvider } from '@tanstack/react-query';
import { invariant } from 'es-toolkit';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { queryClient } from './query-client';

export function mount(page: ReactNode) {
  const root = document.getElementById('root');
  invariant(root, 'The page needs an element with the id "root".');
  createRoot(root).render(
    <StrictMode>
      <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>
    </StrictMode>,
  );
}

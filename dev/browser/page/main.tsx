import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { themes } from '@waxwing/mobile/theme/tokens';
import { createRoot } from 'react-dom/client';
import { DevPage } from './DevPage';

const { isDark, ...colours } = themes.stage;
for (const [name, colour] of Object.entries(colours)) {
  document.documentElement.style.setProperty(`--${name}`, colour);
}

// Loopback answers even when the machine has no network.
const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queries}>
    <DevPage />
  </QueryClientProvider>,
);

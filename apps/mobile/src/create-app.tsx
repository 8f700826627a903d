import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { ServicesContext } from './hooks/services';
import { createI18n } from './i18n/create-i18n';
import type { Platform } from './platform';
import { createQueryClient } from './queries/query-client';
import { Shell } from './Shell';
import { createPreferences } from './store/preferences';

export function createApp(platform: Platform) {
  const services = { platform, preferences: createPreferences(platform.settingsStore) };
  const i18n = createI18n();
  const queryClient = createQueryClient();
  onlineManager.setEventListener(platform.network.watch);

  function App() {
    return (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <Shell />
          </QueryClientProvider>
        </I18nextProvider>
      </ServicesContext>
    );
  }

  return { App };
}

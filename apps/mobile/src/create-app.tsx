import {
  focusManager,
  onlineManager,
  QueryClientProvider,
  type QueryClient,
} from '@tanstack/react-query';
import { createClient, type Client } from '@waxwing/client/client';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { messengerOf, ServicesContext } from './hooks/services';
import { createI18n } from './i18n/create-i18n';
import type { Platform } from './platform';
import { createQueryClient, rereadOnWrite } from './queries/query-client';
import { Shell } from './Shell';
import { openInApp } from './store/opened-link';
import { createPreferences } from './store/preferences';
import { closePrompt } from './store/prompt';

/** The client starts here and not in a component, so that it also works with no screen. */
export function createApp(platform: Platform) {
  const client = createClient(platform);
  const services = { platform, client, preferences: createPreferences(platform.settingsStore) };
  const i18n = createI18n();
  const queryClient = createQueryClient();
  followSessions(client, queryClient);
  onlineManager.setEventListener(platform.network.watch);
  focusManager.setEventListener(watchForeground);
  platform.links.onOpen(openInApp);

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

  return { App, client };
}

/** Ties what the screens hold to one session, so that none of it reaches the next. */
function followSessions(client: Client, queryClient: QueryClient) {
  let stopRereading: (() => void) | undefined;
  client.state.subscribe((state, before) => {
    const messenger = messengerOf(state);
    if (messenger === messengerOf(before)) return;
    stopRereading?.();
    queryClient.removeQueries();
    closePrompt();
    stopRereading = messenger && rereadOnWrite(queryClient, messenger);
  });
}

function watchForeground(listener: (inForeground: boolean) => void) {
  listener(AppState.currentState === 'active');
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

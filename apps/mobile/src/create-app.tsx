import {
  focusManager,
  onlineManager,
  QueryClientProvider,
  type QueryClient,
} from '@tanstack/react-query';
import type { Client } from '@waxwing/client/client';
import { createPhoneClient } from '@waxwing/client/push/phone-client';
import type { ComponentType } from 'react';
import { I18nextProvider, setI18n } from 'react-i18next';
import { messengerOf, ServicesContext, type Services } from './hooks/services';
import { createI18n } from './i18n/create-i18n';
import { chooseLocale } from './i18n/locale';
import { notificationWording } from './i18n/notification-wording';
import { CallNavigator } from './navigation/CallNavigator';
import { Navigator } from './navigation/Navigator';
import type { Platform } from './platform';
import { createQueryClient, rereadOnWrite, retryOnReconnect } from './queries/query-client';
import { Shell } from './Shell';
import { openInApp } from './store/opened-link';
import { openNotification } from './store/opened-topic';
import { createPreferences } from './store/preferences';
import { closePrompt } from './store/prompt';

/** The client starts here and not in a component, so that it also works with no screen. */
export function createApp(platform: Platform) {
  const preferences = createPreferences(platform.settingsStore);
  const i18n = followLanguage(platform, preferences);
  const client = createPhoneClient(platform, notificationWording(i18n.t));
  const services = { platform, client, preferences };
  const queryClient = createQueryClient();
  followSessions(client, queryClient);
  onlineManager.setEventListener(platform.network.watch);
  focusManager.setEventListener((setFocused) =>
    platform.lifecycle.watch((presence) => setFocused(presence === 'active')),
  );
  platform.links.onOpen(openInApp);
  platform.notifications.onOpen(openNotification);

  const rootFor = (Screens: ComponentType) =>
    function Root() {
      return (
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <Shell>
                <Screens />
              </Shell>
            </QueryClientProvider>
          </I18nextProvider>
        </ServicesContext>
      );
    };

  return { App: rootFor(Navigator), CallApp: rootFor(CallNavigator), client };
}

/** The phone's languages can change while the app is away, so each return reads them again. */
function followLanguage({ locales, lifecycle }: Platform, preferences: Services['preferences']) {
  const wanted = () => chooseLocale(preferences.getState().language, locales.preferred());
  const i18n = createI18n(wanted());
  // For the phone's parts, which word channels and call buttons with no screen.
  setI18n(i18n);
  const follow = () => {
    if (wanted() !== i18n.language) void i18n.changeLanguage(wanted());
  };
  preferences.subscribe(follow);
  lifecycle.watch(follow);
  return i18n;
}

/** Ties what the screens hold to one session, so that none of it reaches the next. */
function followSessions(client: Client, queryClient: QueryClient) {
  let stops: (() => void)[] = [];
  client.state.subscribe((state, before) => {
    const messenger = messengerOf(state);
    if (messenger === messengerOf(before)) return;
    for (const stop of stops) stop();
    queryClient.removeQueries();
    closePrompt();
    stops = messenger
      ? [rereadOnWrite(queryClient, messenger), retryOnReconnect(queryClient, messenger)]
      : [];
  });
}

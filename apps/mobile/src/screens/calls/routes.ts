import { CallScreen } from './CallScreen';

export const callRoutes = {
  Call: { screen: CallScreen, options: { animation: 'fade', statusBarStyle: 'light' } },
} as const;

import { createStaticNavigation, DarkTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useClientState, usePlatform } from '../hooks/services';
import { callRoutes } from '../screens/calls/routes';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({ screenOptions: { headerShown: false }, screens: callRoutes }),
);

/** For over the lock. It knows no screen but the call, so going back can only close it. */
export function CallNavigator() {
  const { i18n } = useTranslation();
  const { fullScreen } = usePlatform().callDisplay;
  const isSignedIn = useClientState(({ status }) => status === 'signedIn');
  if (!isSignedIn) return null;
  return (
    <Navigation direction={i18n.dir()} theme={DarkTheme} onUnhandledAction={fullScreen?.close} />
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ClientState } from '@waxwing/client/account/state';
import { useClientState } from '../hooks/services';
import { aboutRoutes } from '../screens/about/routes';
import { callRoutes } from '../screens/calls/routes';
import { chatRoutes } from '../screens/chats/routes';
import { contactRoutes } from '../screens/contacts/routes';
import { conversationRoutes } from '../screens/conversation/routes';
import { applyingRoutes, deviceRoutes, inheritingRoutes } from '../screens/devices/routes';
import { giftRoutes } from '../screens/gifts/routes';
import { groupRoutes } from '../screens/groups/routes';
import { idLinkRoutes } from '../screens/id-link/routes';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { mediaRoutes } from '../screens/media/routes';
import { meRoutes } from '../screens/me/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import {
  otherAccountRoutes,
  otherDeviceRoutes,
  profileSetupRoutes,
  signInRoutes,
} from '../screens/onboarding/routes';
import { shopRoutes } from '../screens/shop/routes';
import { walletRoutes } from '../screens/wallet/routes';
import { guardScreen } from './guard-screen';
import { tabs } from './tabs';

const whileClientIs = (status: ClientState['status']) =>
  function useHasStatus() {
    return useClientState((state) => state.status === status);
  };

export const rootStack = createNativeStackNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    statusBarStyle: theme.dark ? 'light' : 'dark',
  }),
  screenLayout: guardScreen,
  groups: {
    starting: { if: whileClientIs('starting'), screens: { Launch: LaunchScreen } },
    signedOut: { if: whileClientIs('signedOut'), screens: signInRoutes },
    otherAccount: { if: whileClientIs('otherAccount'), screens: otherAccountRoutes },
    otherDevice: { if: whileClientIs('otherDevice'), screens: otherDeviceRoutes },
    applying: { if: whileClientIs('applying'), screens: applyingRoutes },
    inheriting: { if: whileClientIs('inheriting'), screens: inheritingRoutes },
    settingUp: { if: whileClientIs('settingUp'), screens: profileSetupRoutes },
    signedIn: {
      if: whileClientIs('signedIn'),
      screens: {
        Tabs: tabs,
        ...aboutRoutes,
        ...callRoutes,
        ...chatRoutes,
        ...contactRoutes,
        ...conversationRoutes,
        ...deviceRoutes,
        ...giftRoutes,
        ...groupRoutes,
        ...idLinkRoutes,
        ...mediaRoutes,
        ...meRoutes,
        ...notificationRoutes,
        ...shopRoutes,
        ...walletRoutes,
      },
    },
  },
});

type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {
    config: RootStack['config'];
  }
}

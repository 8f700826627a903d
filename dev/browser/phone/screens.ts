import { navigationRef } from '@waxwing/mobile/navigation/navigation-ref';
import { rootStack } from '@waxwing/mobile/navigation/root-stack';
import type { Screens } from './handle';

const { groups } = rootStack.config;
const tabNames = Object.keys(groups.signedIn.screens.Tabs.config.screens);

export const screens: Screens = {
  all: Object.values(groups)
    .flatMap((group) => Object.keys(group.screens))
    .flatMap((name) => (name === 'Tabs' ? tabNames : name)),
  current: () => navigationRef.current?.getCurrentRoute()?.name,
  returnToChats: () => navigationRef.navigate('Tabs', { screen: 'Chats' }, { pop: true }),
};

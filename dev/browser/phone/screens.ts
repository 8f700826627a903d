import { navigationRef } from '@waxwing/mobile/navigation/navigation-ref';
import { rootStack } from '@waxwing/mobile/navigation/root-stack';

const { groups } = rootStack.config;
const tabNames = Object.keys(groups.signedIn.screens.Tabs.config.screens);

export const screens = {
  all: Object.values(groups)
    .flatMap((group) => Object.keys(group.screens))
    .flatMap((name) => (name === 'Tabs' ? tabNames : name)),
  current: (): string | undefined => navigationRef.current?.getCurrentRoute()?.name,
  returnToChats: () => navigationRef.navigate('Tabs', { screen: 'Chats' }, { pop: true }),
};

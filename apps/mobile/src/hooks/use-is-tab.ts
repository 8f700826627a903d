import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

export const useIsTab = () => use(BottomTabBarHeightContext) !== undefined;

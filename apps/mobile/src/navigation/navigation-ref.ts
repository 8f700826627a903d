import { createNavigationContainerRef } from '@react-navigation/native';

/** For what opens a screen from outside any: a link, a notification or a call. */
export const navigationRef = createNavigationContainerRef();

import { AppRegistry } from 'react-native';
import { createApp } from '../create-app';
import type { Platform } from '../platform';

/** The names are those that the native projects ask for. */
export function registerApp(platform: Platform) {
  const { App, CallApp } = createApp(platform);
  AppRegistry.registerComponent('Waxwing', () => App);
  AppRegistry.registerComponent('WaxwingCall', () => CallApp);
}

import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The activity that shows a call, and nothing else, over the lock. */
export interface Spec extends TurboModule {
  isAllowed: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  close: () => void;
}

export const nativeCallScreen = () => TurboModuleRegistry.getEnforcing<Spec>('CallScreenAndroid');

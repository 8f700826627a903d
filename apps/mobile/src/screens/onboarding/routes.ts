import { CodeScreen } from './CodeScreen';
import { OtherAccountScreen } from './OtherAccountScreen';
import { OtherDeviceScreen } from './OtherDeviceScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signInRoutes = { Welcome: WelcomeScreen, Code: CodeScreen };
export const otherAccountRoutes = { OtherAccount: OtherAccountScreen };
export const otherDeviceRoutes = { OtherDevice: OtherDeviceScreen };
export const profileSetupRoutes = { ProfileSetup: ProfileSetupScreen };

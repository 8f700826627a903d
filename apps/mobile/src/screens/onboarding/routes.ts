import { CodeScreen } from './CodeScreen';
import { OtherAccountScreen } from './OtherAccountScreen';
import { OtherDeviceScreen } from './OtherDeviceScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { StartOverScreen } from './StartOverScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signInRoutes = { Welcome: WelcomeScreen, Code: CodeScreen };
export const otherAccountRoutes = { OtherAccount: OtherAccountScreen };
export const otherDeviceRoutes = { OtherDevice: OtherDeviceScreen, StartOver: StartOverScreen };
export const profileSetupRoutes = { ProfileSetup: ProfileSetupScreen };

import { FingerprintScreen } from './FingerprintScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { WhoCanAddMeScreen } from './WhoCanAddMeScreen';

export const meRoutes = {
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  WhoCanAddMe: WhoCanAddMeScreen,
  Fingerprint: FingerprintScreen,
};

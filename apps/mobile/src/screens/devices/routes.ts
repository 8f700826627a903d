import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { HandoverScreen } from './HandoverScreen';
import { LinkCodeScreen } from './LinkCodeScreen';
import { LinkDeviceScreen } from './LinkDeviceScreen';

export const applyingRoutes = { LinkCode: LinkCodeScreen };
export const inheritingRoutes = { Handover: HandoverScreen };

export const deviceRoutes = {
  Devices: DevicesScreen,
  LinkDevice: LinkDeviceScreen,
  DeleteAccount: DeleteAccountScreen,
};

import { getModel, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../platform';

export const deviceInfo: DeviceInfo = { appVersion: getVersion(), model: getModel() };

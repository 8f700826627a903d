import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permissions } from '../media/parts';

const { IOS, ANDROID } = PERMISSIONS;

const NAMES =
  Platform.OS === 'ios'
    ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }
    : { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO };

export const permissions: Permissions = {
  request: async (permission) => (await request(NAMES[permission])) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};

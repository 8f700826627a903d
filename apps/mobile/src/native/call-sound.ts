import type { Sound } from '@waxwing/client/calls/webrtc/engine';
import { reportFault } from '@waxwing/client/faults';
import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';

/** Pauses and buzzes by turns, for as long as a call rings. */
const VIBRATION_MS = Array<number>(RING_TIMEOUT_MS / SECOND_MS).fill(SECOND_MS);

/** Anything but a boolean leaves the route to the system. False would pass over a headset. */
const SYSTEM_ROUTE = null as unknown as boolean;

/** On iOS the system's own call screen rings. */
export function ring() {
  if (Platform.OS === 'ios') return noop;
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_MS, 'default', RING_TIMEOUT_MS / SECOND_MS);
  return () => InCallManager.stopRingtone();
}

/** Android keeps a call off a Bluetooth headset without this, so only those who wear one are asked. */
async function askForBluetooth() {
  if (Platform.OS === 'android' && (await DeviceInfo.isBluetoothHeadphonesConnected())) {
    await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  }
}

export function openSound(): Sound {
  const asked = askForBluetooth().catch(reportFault);
  const inOrder = (step: () => void) => void asked.then(step).catch(reportFault);
  inOrder(() => InCallManager.start({ media: 'audio' }));
  return {
    hasHeadset: DeviceInfo.isHeadphonesConnectedSync(),
    setSpeaker: (on) => inOrder(() => InCallManager.setForceSpeakerphoneOn(on || SYSTEM_ROUTE)),
    setRingback: (on) =>
      inOrder(() => (on ? InCallManager.startRingback('_DTMF_') : InCallManager.stopRingback())),
    close: () => inOrder(() => InCallManager.stop()),
  };
}

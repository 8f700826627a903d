import type { Sound } from '@waxwing/client/calls/webrtc/engine';
import { reportFault } from '@waxwing/client/faults';
import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import { noop } from 'es-toolkit';
import type DeviceInfo from 'react-native-device-info';
import type InCallManager from 'react-native-incall-manager';
import type * as Permissions from 'react-native-permissions';

/** Pauses and buzzes by turns, for as long as a call rings. */
const VIBRATION_MS = Array<number>(RING_TIMEOUT_MS / SECOND_MS).fill(SECOND_MS);

/** Anything but a boolean leaves the route to the system. False would pass over a headset. */
const SYSTEM_ROUTE = null as unknown as boolean;

interface Libraries {
  manager: typeof InCallManager;
  device: typeof DeviceInfo;
  permissions: typeof Permissions;
}

export function createCallSound(
  { manager, device, permissions }: Libraries,
  { isIos, hasCallKit }: { isIos: boolean; hasCallKit: boolean },
) {
  function ring() {
    if (hasCallKit) return noop;
    manager.startRingtone('_DEFAULT_', VIBRATION_MS, 'default', RING_TIMEOUT_MS / SECOND_MS);
    return () => manager.stopRingtone();
  }

  /** Android keeps a call off a Bluetooth headset without this, so those who wear one are asked. */
  async function askForBluetooth() {
    if (!isIos && (await device.isBluetoothHeadphonesConnected())) {
      await permissions.request(permissions.PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    }
  }

  function setSpeaker(on: boolean) {
    manager.setForceSpeakerphoneOn(on || SYSTEM_ROUTE);
    // Whatever the route, iOS would blank a video call for a hand that comes near.
    if (on) manager.stopProximitySensor();
    else manager.startProximitySensor();
  }

  function openSound(): Sound {
    // Stopped any later, the ringtone would take the call's audio session with it on iOS.
    manager.stopRingtone();
    // iOS has no tone generator, and would play a ringtone at the caller's ear.
    const ringback = isIos ? '_BUNDLE_' : '_DTMF_';
    const asked = askForBluetooth().catch(reportFault);
    const inOrder = (step: () => void) => void asked.then(step).catch(reportFault);
    inOrder(() => manager.start({ media: 'audio' }));
    return {
      hasHeadset: device.isHeadphonesConnectedSync(),
      setSpeaker: (on) => inOrder(() => setSpeaker(on)),
      setRingback: (on) =>
        inOrder(() => (on ? manager.startRingback(ringback) : manager.stopRingback())),
      close: () => inOrder(() => manager.stop()),
    };
  }

  return { ring, openSound };
}

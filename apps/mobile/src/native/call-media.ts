import { webRtcMedia } from '@waxwing/client/calls/webrtc/rig';
import { createElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import InCallManager from 'react-native-incall-manager';
import * as Permissions from 'react-native-permissions';
import * as WebRtc from 'react-native-webrtc';
import type { CallParts } from '../media/call-parts';
import { createCallEngine } from './call-engine';
import { createCallSound } from './call-sound';
import { nativeCallKit } from './specs/NativeCallKitIOS';

const isIos = Platform.OS === 'ios';

const { openSound, ring } = createCallSound(
  { manager: InCallManager, device: DeviceInfo, permissions: Permissions },
  { isIos, hasCallKit: isIos && nativeCallKit().isAvailable() },
);

export const callMedia: CallParts = {
  ...webRtcMedia(createCallEngine(WebRtc, openSound)),
  ring,
  Video: ({ picture, mirrored, inset }) =>
    createElement(WebRtc.RTCView, {
      streamURL: picture,
      mirror: mirrored,
      objectFit: 'cover',
      zOrder: inset ? 1 : 0,
      style: StyleSheet.absoluteFill,
    }),
};

import type { Engine, Feed } from '@waxwing/client/calls/webrtc/engine';
import { webRtcMedia } from '@waxwing/client/calls/webrtc/rig';
import { invariant } from 'es-toolkit';
import { createElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import InCallManager from 'react-native-incall-manager';
import * as Permissions from 'react-native-permissions';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import type { CallParts } from '../media/call-parts';
import { createCallSound } from './call-sound';
import { nativeCallKit } from './specs/NativeCallKitIOS';

const isIos = Platform.OS === 'ios';

const { openSound, ring } = createCallSound(
  { manager: InCallManager, device: DeviceInfo, permissions: Permissions },
  { isIos, hasCallKit: isIos && nativeCallKit().isAvailable() },
);

/** A received track belongs to its connection, which frees it. */
function feedOf(stream: MediaStream): Feed {
  const [track] = stream.getTracks();
  invariant(track, 'A stream is made with its track.');
  return { track, picture: stream.toURL(), release: () => stream.release(!track.remote) };
}

const engine: Engine = {
  connect(configuration, onFeed) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', ({ track }) => {
      if (track) onFeed(feedOf(new MediaStream([track])));
    });
    return connection;
  },
  record: async (constraints) => feedOf(await mediaDevices.getUserMedia(constraints)),
  openSound,
};

export const callMedia: CallParts = {
  ...webRtcMedia(engine),
  ring,
  Video: ({ picture, mirrored, inset }) =>
    createElement(RTCView, {
      streamURL: picture,
      mirror: mirrored,
      objectFit: 'cover',
      zOrder: inset ? 1 : 0,
      style: StyleSheet.absoluteFill,
    }),
};

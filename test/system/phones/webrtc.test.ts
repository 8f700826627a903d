import { budgetFor } from '@waxwing/client/calls/budget';
import { webRtcMedia } from '@waxwing/client/calls/webrtc/rig';
import { createCallEngine } from '@waxwing/mobile/native/call-engine';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fakeWebRtc } from './fake-webrtc';

const servers = () => [{ urls: ['turn:relay.invalid'], username: '1:Name', credential: 'Secret' }];

async function inCall(role = 'offers') {
  const phone = fakeWebRtc();
  const rig = webRtcMedia(createCallEngine(phone.library, () => ({ close: noop }))).open();
  const heard = [];
  const note = (name) => (value) => heard.push([name, value]);
  const ownPicture = await rig.capture({ microphone: true, camera: 'front' });
  const peer = rig.connect(servers(), {
    onCandidate: note('candidate'),
    onGathered: note('gathered'),
    onConnection: note('connection'),
    onPicture: note('picture'),
  });
  await peer.limit(budgetFor(9));
  if (role === 'offers') await peer.takeAnswer(await peer.offer());
  else await peer.answer('theirs');
  return { ...phone, rig, peer, heard, ownPicture };
}

test.each(['offers', 'answers'])(
  'a phone that %s sends both ways, within its budget, and only through the relay',
  async (role) => {
    const { connection, senders, streams, heard, ownPicture } = await inCall(role);
    expect(connection.configuration).toMatchObject({
      iceServers: servers(),
      iceTransportPolicy: 'relay',
    });
    const picture = { maxBitrate: 100_000, maxFramerate: 15, scaleResolutionDownBy: 3 };
    expect(senders).toEqual({
      audio: {
        direction: 'sendrecv',
        trackId: 'microphone',
        encoding: { active: true, maxBitrate: 24_000 },
      },
      video: {
        direction: 'sendrecv',
        trackId: 'user camera',
        encoding: { active: true, ...picture },
      },
    });
    expect(streams.get(ownPicture)).toBe('user camera');
    expect(streams.get(Object.fromEntries(heard).picture)).toBe('their video');
  },
);

test('an empty budget sends nothing, and a voice is silent until it is allowed', async () => {
  const { peer, senders, tracks } = await inCall();
  await peer.limit({});
  const idle = { encoding: { active: false } };
  expect(senders).toMatchObject({ audio: idle, video: idle });
  expect(tracks.get('their audio')).toBe(false);
  peer.setAudible(true);
  expect(tracks.get('their audio')).toBe(true);
});

test('muting, flipping and turning the camera off reach the devices', async () => {
  const { rig, senders, tracks } = await inCall();
  await rig.capture({ microphone: false, camera: 'back' });
  expect(tracks.get('microphone')).toBe(false);
  expect(tracks.has('user camera')).toBe(false);
  expect(senders.video.trackId).toBe('environment camera');

  await rig.capture({ microphone: true });
  expect(tracks.has('environment camera')).toBe(false);
  expect(senders.video).toMatchObject({ trackId: null, encoding: { active: false } });
});

test('candidates, the connection and its statistics come back', async () => {
  const { events, connection, peer, heard } = await inCall();
  const found = { candidate: 'candidate:1 typ relay', sdpMid: '0' };
  heard.length = 0;
  events.emit('peerConnectionGotICECandidate', { pcId: 0, sdp: {}, candidate: found });
  events.emit('peerConnectionIceGatheringChanged', {
    pcId: 0,
    sdp: {},
    iceGatheringState: 'complete',
  });
  events.emit('peerConnectionStateChanged', { pcId: 0, connectionState: 'connected' });
  expect(heard).toEqual([
    ['candidate', found],
    ['gathered', undefined],
    ['connection', true],
  ]);

  connection.stats = [
    ['a', { type: 'inbound-rtp', kind: 'audio', totalAudioEnergy: 0.5, totalSamplesDuration: 2 }],
    ['b', { type: 'candidate-pair', availableOutgoingBitrate: 90_000 }],
  ];
  expect(await peer.measure()).toEqual({ loudness: 0.5, uplinkBitsPerSecond: 90_000 });
});

test('hanging up frees the microphone, the camera and every stream, even mid-flip', async () => {
  const { rig, connection, tracks, streams } = await inCall();
  const flipping = rig.capture({ microphone: true, camera: 'back' });
  rig.close();
  await flipping;
  expect(connection.isOpen).toBe(false);
  expect([...tracks.keys()]).toEqual(['their audio']);
  expect(streams.size).toBe(0);
});

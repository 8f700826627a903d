import { delay } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createCallSound } from './call-sound';

function phone({ isIos = false, hasCallKit = false, wearsBluetooth = false }) {
  const told = [];
  const prompts = [];
  const note = (name, ...values) => told.push([name, ...values]);
  const libraries = {
    manager: new Proxy({}, { get: (_, name) => note.bind(null, name) }),
    device: {
      isBluetoothHeadphonesConnected: async () => wearsBluetooth,
      isHeadphonesConnectedSync: () => wearsBluetooth,
    },
    permissions: {
      PERMISSIONS: { ANDROID: {} },
      request: () => new Promise((answer) => prompts.push(answer)),
    },
  };
  const names = () => told.map(([name]) => name);
  return { told, names, prompts, ...createCallSound(libraries, { isIos, hasCallKit }) };
}

test('the screen blanks at the ear only off the speaker, where a headset keeps the sound', async () => {
  const { openSound, told, prompts } = phone({ isIos: true, wearsBluetooth: true });
  const sound = openSound();
  sound.setSpeaker(true);
  sound.setSpeaker(false);
  await expect
    .poll(() => told.slice(2))
    .toEqual([
      ['setForceSpeakerphoneOn', true],
      ['stopProximitySensor'],
      ['setForceSpeakerphoneOn', null],
      ['startProximitySensor'],
    ]);
  expect(prompts).toEqual([]);
});

test('a call that ends while Android asks for Bluetooth leaves no sound open', async () => {
  const { openSound, names, prompts } = phone({ wearsBluetooth: true });
  openSound().close();
  await delay(0);
  expect(names()).toEqual(['stopRingtone']);
  prompts[0]('denied');
  await expect.poll(names).toEqual(['stopRingtone', 'start', 'stop']);
});

test.each([
  [true, '_BUNDLE_'],
  [false, '_DTMF_'],
])('the caller hears a ringing tone, from a file if on iOS (%s)', async (isIos, source) => {
  const { openSound, told } = phone({ isIos });
  openSound().setRingback(true);
  await expect.poll(() => told).toContainEqual(['startRingback', source]);
});

test.each([
  [false, ['startRingtone', 'stopRingtone']],
  [true, []],
])('the app rings by itself unless CallKit does (%s)', (hasCallKit, expected) => {
  const { ring, names } = phone({ isIos: true, hasCallKit });
  ring()();
  expect(names()).toEqual(expected);
});

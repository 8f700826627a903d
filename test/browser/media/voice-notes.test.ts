import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import { button, openChat } from './steps';

const phones = await startPhones();
const [ana, ben] = await Promise.all([
  phones.signUp('Ana'),
  phones.signUp('Ben', { colorScheme: 'dark', viewport: { width: 320, height: 640 } }),
]);
await befriend(ana, ben);
await openChat(ana, ben);

const contentsOn = (phone, { userId }) =>
  phone.run(
    async ({ signedIn }, id) =>
      (await signedIn().messenger.messages.page(id)).map(({ content }) => content),
    userId,
  );

async function recordFor(phone, seconds) {
  await button(phone, 'Record a voice note').click();
  await expect
    .poll(async () => Number((await phone.page.getByRole('timer').textContent()).split(':')[1]))
    .toBeGreaterThanOrEqual(seconds);
}

test('a voice note travels, plays to its end, pauses and seeks', async () => {
  await recordFor(ana, 3);
  await ana.screenshot('voice-recording');
  await button(ana, 'Send voice note').click();

  const slider = ben.page.getByRole('slider', { name: 'Position' });
  const position = async () => Number(await slider.getAttribute('aria-valuenow'));
  await button(ben, 'Play').click();
  await expect.poll(position).toBeGreaterThan(0);
  await button(ben, 'Pause').click();
  const [{ durationMs, waveform }] = await contentsOn(ben, ana);
  expect(durationMs).toBeGreaterThanOrEqual(3000);
  expect(Math.max(...waveform)).toBeGreaterThan(0);

  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 0.6 * width, y: height / 2 } });
  await expect.poll(async () => (await position()) / durationMs).toBeCloseTo(0.6, 1);
  await ben.screenshot('voice-paused');
  await ana.screenshot('voice-sent');

  const soughtTo = await position();
  await button(ben, 'Play').click();
  await expect.poll(position).not.toBe(soughtTo);
  expect((await position()) || durationMs).toBeGreaterThan(durationMs / 2);
  await expect.poll(position).toBe(0);
  await button(ben, 'Play').waitFor();
});

test('a discarded recording is neither sent nor stored', async () => {
  const stored = async () => [
    await contentsOn(ben, ana),
    await ben.run(({ platform }) => platform.files.paths()),
  ];
  const before = await stored();
  await recordFor(ben, 1);
  await ben.screenshot('voice-recording-dark');

  await button(ben, 'Discard recording').click();

  await button(ben, 'Record a voice note').waitFor();
  expect(await stored()).toEqual(before);
});

test('leaving in mid-recording asks first', async () => {
  await recordFor(ben, 0);
  await button(ben, 'Back').click();
  await button(ben, 'Discard').click();

  await expect.poll(() => ben.page.getByText(/^Voice note · 0:\d\d$/).isVisible()).toBe(true);
});

test('during a call, a voice note neither plays nor records', async () => {
  await button(ana, 'Voice call').click();
  await button(ana, 'Minimise call').click();
  const refusal = ana.page.getByText('Voice notes can be played and recorded after the call.');
  for (const control of ['Play', 'Record a voice note']) {
    await button(ana, control).click();
    await refusal.waitFor();
    await refusal.waitFor({ state: 'detached' });
    expect(await button(ana, 'Pause').or(ana.page.getByRole('timer')).count()).toBe(0);
  }
  await button(ben, 'Decline').click();
  await button(ana, 'Voice call').waitFor();
});

test('a denied microphone offers "Open settings", and nothing is recorded', async () => {
  await ana.run(({ platform }) => platform.permissions.denied.setState({ microphone: true }));
  await button(ana, 'Record a voice note').click();
  await button(ana, 'Open settings').waitFor();
  await ana.screenshot('microphone-denied');
  expect(await ana.page.getByRole('timer').count()).toBe(0);

  const settings = ana.page.waitForEvent('dialog').then((dialog) => dialog.accept());
  await button(ana, 'Open settings').click();
  await settings;
  await recordFor(ana, 0);
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import { button, cameraPhoto, choosePhotos, examine, fileShownIn, picturesIn } from './steps';

const phones = await startPhones();

const CHANGE = 'Change profile photo';

test('an avatar chosen in Profile setup reaches a contact stripped and upright, until it is removed', async () => {
  const [phone, ben] = await Promise.all([
    phones.install(),
    phones.signUp('Ben', { colorScheme: 'dark' }),
  ]);
  const address = `${randomUUID()}@example.com`;
  await phone.run(({ client }, to) => client.requestCode(to), address);
  await phone.run(
    ({ client }, [to, code]) => client.verifyCode(to, code),
    [address, phones.server.inbox.codeFor(address)],
  );
  await phone.page.getByRole('textbox', { name: 'Nickname' }).fill('Ana');
  await choosePhotos(phone, CHANGE, await cameraPhoto());
  await fileShownIn(button(phone, CHANGE));
  await phone.screenshot('avatar-setup');
  await button(phone, 'Continue').click();
  await phone.page.getByRole('tab', { name: 'Me' }).click();

  const ana = { ...phone, ...(await phone.account()) };
  await befriend(ana, ben);
  await ben.run(
    ({ signedIn }, id) => signedIn().messenger.messages.sendText({ kind: 'direct', id }, 'Nice'),
    ana.id,
  );
  const row = ben.page.getByRole('button', { name: /Ana/ });
  expect(await examine(await fileShownIn(row))).toEqual({
    width: 320,
    height: 320,
    hasMetadata: false,
    upright: true,
  });
  await ben.screenshot('avatar-chats');

  await ana.page.getByText(`ID ${ana.publicId}`).click();
  await button(ana, CHANGE).click();
  await ana.screenshot('avatar-menu');
  await ana.page.getByText('Remove photo').click();
  await expect.poll(() => picturesIn(row).count()).toBe(0);
});

test('a denied camera offers "Open settings"', async () => {
  const ana = await phones.signUp('Ana');
  await ana.run(({ platform }) => platform.permissions.denied.setState({ camera: true }));
  await ana.page.getByRole('tab', { name: 'Me' }).click();
  await ana.page.getByText(`ID ${ana.publicId}`).click();
  await button(ana, CHANGE).click();
  await ana.page.getByText('Take a photo').click();

  await expect.poll(() => button(ana, 'Open settings').isVisible()).toBe(true);
});

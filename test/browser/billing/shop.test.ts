import { DAY_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import { reviewScreen } from '../access';
import { controlsOf } from '../accounts/controls';
import {
  button,
  chatRow,
  history,
  message,
  openChat,
  sendWithoutScreens,
  words,
} from '../gestures';

const phones = await startPhones();
const [noor, mei] = await Promise.all([
  phones.signUp('Noor'),
  phones.signUp('Mei Featherstonhaugh', {
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  }),
]);
await befriend(noor, mei);

const offer = ({ page }, name) => page.getByRole('radio', { name });

test('acceptance 10: the 12-month plan shows svip for about a year, and expiry removes it', async () => {
  const { openTab, press, sees, review } = controlsOf(noor);
  await sendWithoutScreens(noor, mei, 'Hello');
  await openTab('Me');
  await press(/^Membership/);
  await offer(noor, /Super member.*12 months.*\$27\.99/).click();
  await sees('Renews every 12 months until you cancel.');
  await review('membership');
  await press('Subscribe');
  await sees('Renews on');
  await review('membership-active');

  const { expiresAt } = await noor.run(({ signedIn }) => signedIn().messenger.shop.subscription());
  expect((expiresAt - phones.server.clock()) / DAY_MS).toBeCloseTo(365.5, -0.5);
  await press('Back');
  await sees(new RegExp(`Until .*${new Date(expiresAt).getUTCFullYear()}`));
  await button(noor, /^Noor.*SVIP/).waitFor();
  await review('me-member');
  await chatRow(mei, 'Noor SVIP').waitFor();
  await controlsOf(mei).review('chats-badge');

  await noor.run(({ platform }) => platform.billing.setExpired(true));
  for (const phone of [noor, mei]) await words(phone, 'SVIP').waitFor({ state: 'detached' });
  await press(/^Membership/);
  await sees('Ended on');
  await press('Restore purchases');
  await sees('no running membership');
  await review('membership-expired');
});

test('a failed renewal shows as grace, and an anonymous post wears no badge', async () => {
  const { openTab, press, sees, review } = controlsOf(mei);
  await openTab('Me');
  await press(/^Membership/);
  await offer(mei, /Black-gold/).click();
  await review('membership-small');
  await press('Subscribe');
  await sees('Your badge is on');

  const { plan } = await mei.run(({ platform }) => platform.billing.holdings());
  const now = phones.server.clock();
  await phones.appStore.notify({
    notificationType: 'DID_FAIL_TO_RENEW',
    subtype: 'GRACE_PERIOD',
    sale: { ...plan, expiresDate: now },
    renewal: { autoRenewStatus: 1, gracePeriodExpiresDate: now + 16 * DAY_MS },
  });
  await words(mei, /The renewal failed/).scrollIntoViewIfNeeded();
  await review('membership-grace');
  await press('Back');
  await button(mei, /Membership.*Payment due/).waitFor();
  await review('me-grace');

  const id = await noor.run(async ({ signedIn }, userId) => {
    const { groups } = signedIn().messenger;
    const groupId = await groups.create('Night market');
    await groups.changeSettings(groupId, { anonymousAllowed: true });
    await groups.add(groupId, [userId]);
    return groupId;
  }, mei.userId);
  const seenByMei = () =>
    mei.run(({ signedIn }, groupId) => signedIn().messenger.groups.get(groupId), id);
  await expect.poll(seenByMei).toMatchObject({ state: 'active' });
  await mei.run(
    async ({ signedIn }, chat) => {
      await signedIn().messenger.messages.sendText(chat, 'In my own name');
      await signedIn().messenger.messages.sendText(chat, 'Behind the mask', { anonymous: true });
    },
    { kind: 'group', id },
  );
  await noor.restart();
  await openChat(noor, 'Night market');
  await message(noor, 'Behind the mask').waitFor();
  await history(noor)
    .getByRole('button', { name: /^Mei.*BLACK GOLD/ })
    .waitFor();
  expect(await message(noor, 'BLACK GOLD').count()).toBe(1);
  await controlsOf(noor).review('group-badge');
  await controlsOf(noor).press('Back');
});

test('the Coin shop sells at once, waits for approval, takes a cancel, and closes offline', async () => {
  const { openTab, press, sees, shown, review } = controlsOf(noor);
  const balance = (name) => noor.page.getByRole('img', { name, exact: true }).waitFor();
  await openTab('Me');
  await press('Coin shop');
  await offer(noor, '550 coins, $4.99').click();
  await press(/^Buy 550 coins/);
  await balance('550 coins');
  await review('coin-shop');

  await noor.run(({ platform }) => platform.billing.switches.setState({ cancel: true }));
  await press(/^Buy/);
  await expect.poll(() => button(noor, /^Buy/).isEnabled()).toBe(true);
  await noor.run(({ platform }) =>
    platform.billing.switches.setState({ cancel: false, pending: true }),
  );
  await offer(noor, '100 coins, $0.99').click();
  await press(/^Buy/);
  await sees('Waiting for approval');
  await review('coin-shop-pending');
  await noor.run(({ platform }) => platform.billing.setPending(false));
  await balance('650 coins');
  await shown('Waiting for approval').waitFor({ state: 'detached' });

  await controlsOf(mei).press('Coin shop');
  await mei.goOffline();
  await controlsOf(mei).sees('Purchases need a connection.');
  expect(await button(mei, /^Buy/).isDisabled()).toBe(true);
  await controlsOf(mei).review('coin-shop-offline');
});

test('a store with nothing on sale says so, and can be asked again', async () => {
  const ana = await phones.signUp('Ana');
  const restock = await ana.page.evaluateHandle(() => {
    const { billing } = window.phone.platform;
    const { listProducts } = billing;
    billing.listProducts = () => Promise.resolve([]);
    return () => (billing.listProducts = listProducts);
  });
  await ana.page.getByRole('tab', { name: 'Me' }).click();
  await button(ana, 'Coin shop').click();
  await words(ana, /^The store offers nothing/).waitFor();
  await reviewScreen(ana, 'coin-shop-empty');
  await restock.evaluate((work) => void work());
  await button(ana, 'Try again').click();
  await button(ana, /^Buy 100 coins/).waitFor();
});

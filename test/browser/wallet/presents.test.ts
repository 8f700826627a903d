import { groupChat } from '@waxwing/client/groups/shelves';
import { DAY_MS } from '@waxwing/shared/time';
import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';
import { befriend } from '../../support/browser/people';
import { allSee, joinByLink } from '../../support/groups';
import { giveCoins } from '../../support/wallet';
import { ITEMS, shows } from '../../system/wallet/setup';
import { reviewScreen } from '../access';
import { button, field, history, startChat, tab, words } from '../gestures';
import {
  goToChats,
  goToConversation,
  GROUP,
  NARROW,
  row,
  startCast,
  WIDE_AND_DARK,
} from '../groups/steps';

const { phones, people } = await startCast();
const [ana, ben, cleo, dev] = await Promise.all([
  phones.signUp('Ana', NARROW),
  phones.signUp('Ben', { ...WIDE_AND_DARK, reducedMotion: 'no-preference' }),
  people.signUp('Cleo'),
  people.signUp('Wilhelmina Wainright'),
]);
await befriend(ana, ben);

const gift = ({ page }, name) => page.getByRole('radio', { name: new RegExp(`^${name},`) });
const card = (phone, text) => history(phone).getByRole('button', { name: text });
const effect = (phone) => button(phone, 'Skip the effect');
const balance = ({ page }, coins) =>
  page.getByRole('dialog').getByRole('button', { name: `${coins} coins`, exact: true });

/** Answers with the effect's words and whether anything moved, once it has ended by itself. */
async function watchEffect(phone) {
  const seen = await effect(phone).evaluate(({ parentElement }) => ({
    text: parentElement.innerText,
    moved: parentElement.querySelector('canvas') !== null,
  }));
  await effect(phone).waitFor({ state: 'detached' });
  return seen;
}

// One story: each test goes on from the one before.
let groupId;

test('acceptance 9: with 5 coins, a 10-coin gift leads to the Coin shop and costs nothing', async () => {
  await giveCoins(phones.server, ana, 5);
  await startChat(ana, 'Ben');
  await button(ana, 'Send a gift').click();
  await gift(ana, 'Cake').click();
  await field(ana, 'Note').fill('Happy birthday');
  await reviewScreen(ana, 'picker-direct');
  await button(ana, 'Send Cake · 10 coins').click();
  await words(ana, 'This costs 10 coins, and you have 5.').waitFor();
  await reviewScreen(ana, 'shortfall');

  await button(ana, 'Go to Coin shop').click();
  await ana.page.getByRole('heading', { name: 'Coin shop' }).waitFor();
  await button(ana, 'Back').click();
  await balance(ana, 5).waitFor();
  expect(await field(ana, 'Note').inputValue()).toBe('Happy birthday');
});

test('a gift cannot be sent offline, and online plays its effect for both', async () => {
  await ana.goOffline();
  await words(ana, 'Coins cannot be spent while you are offline.').waitFor();
  expect(await button(ana, 'Send Cake · 10 coins').isDisabled()).toBe(true);
  await giveCoins(phones.server, ana, 105);
  await ana.goOnline();
  await balance(ana, 110).waitFor();

  const [still] = await Promise.all([
    watchEffect(ana),
    button(ana, 'Send Cake · 10 coins').click(),
  ]);
  expect(still, 'with reduced motion').toEqual({
    text: expect.stringContaining('Cake'),
    moved: false,
  });
  await words(ben, 'Sent you a Cake').waitFor();
  const [moving] = await Promise.all([watchEffect(ben), row(ben, 'Ana').click()]);
  expect(moving).toEqual({ text: expect.stringContaining('Cake'), moved: true });
  await card(ben, /Cake.*For you.*Happy birthday/).waitFor();
});

test('acceptance 8: three claims on a bag of 10 sum to 10, and a fourth finds "All claimed"', async () => {
  const link = await ana.run(
    async ({ signedIn }, { name, userId }) => {
      const { groups } = signedIn().messenger;
      const id = await groups.create(name);
      await groups.add(id, [userId]);
      return groups.links.create(id);
    },
    { name: GROUP, userId: ben.userId },
  );
  [groupId] = await Promise.all([joinByLink(cleo, link), joinByLink(dev, link)]);
  await Promise.all([goToConversation(ana), goToConversation(ben)]);
  await button(ana, 'Send a gift').click();
  await tab(ana, 'Lucky bag').click();
  await balance(ana, 100).waitFor();
  await field(ana, 'Total coins').fill('1.5');
  await field(ana, 'Shares').fill('5');
  await button(ana, 'Send lucky bag').click();
  await words(ana, 'Enter a whole number, in digits.').waitFor();
  await words(ana, 'That is more shares than members.').waitFor();
  await reviewScreen(ana, 'bag-form');
  await field(ana, 'Total coins').fill(' １０ ');
  await field(ana, 'Shares').fill('٣');
  await field(ana, 'Note').fill('Happy new year');
  await button(ana, 'Send lucky bag · 10 coins').click();

  await card(ben, /Happy new year.*Tap to claim a share.*3 of 3 left/).waitFor();
  await card(ana, /Tap to claim a share/).click();
  const winnings = [Number(/You won (\d+)/.exec(await card(ana, /You won/).innerText())[1])];
  const [{ id }] = await shows(cleo, groupId, { type: 'luckybag' });
  for (const { messenger } of [cleo, dev])
    winnings.push((await messenger.wallet.claim(groupId, id)).won);
  expect(sum(winnings)).toBe(10);
  expect(Math.min(...winnings)).toBeGreaterThanOrEqual(1);

  await card(ben, /All claimed/).click();
  await words(ben, '3 of 3 claimed · 10 of 10 coins').waitFor();
  await words(ben, 'All claimed').waitFor();
  await words(ben, 'Luckiest').waitFor();
  await reviewScreen(ben, 'claims');
  await button(ben, 'Back').click();
});

test('in a group a gift goes to a chosen member, and a reserved one leads to Membership', async () => {
  await giveCoins(phones.server, ben, 240);
  await button(ben, 'Send a gift').click();
  await gift(ben, 'Koi').click();
  await reviewScreen(ben, 'picker-reserved');
  await button(ben, 'Unlock with membership').click();
  await ben.page.getByRole('heading', { name: 'Membership' }).waitFor();
  await button(ben, 'Back').click();

  await gift(ben, 'Lantern').click();
  await button(ben, 'Choose a member').click();
  await row(ben, 'Wilhelmina').waitFor();
  await row(ben, 'Ana').click();
  await button(ben, 'Send Lantern · 20 coins').hover();
  await reviewScreen(ben, 'picker-group');
  await Promise.all([
    watchEffect(ana),
    watchEffect(ben),
    button(ben, 'Send Lantern · 20 coins').click(),
  ]);
  await card(ana, /Lantern.*For you/).waitFor();
  await reviewScreen(ana, 'cards-narrow');
});

test('a bag expires after a day, and Me tells where every coin went', async () => {
  await giveCoins(phones.server, cleo, 2000);
  const { mySeatId: seatId } = await dev.messenger.groups.get(groupId);
  await allSee([cleo], groupId, { state: 'active' });
  await cleo.messenger.wallet.sendGift(groupChat(groupId), {
    item: ITEMS.crown,
    seatId,
    note: 'For the best dumplings on this side of the river',
  });
  await cleo.messenger.wallet.sendBag(groupId, { totalCoins: 1200, shares: 4 });
  await Promise.all([watchEffect(ana), card(ana, /Tap to claim a share/).click()]);
  await card(ben, /3 of 4 left/).waitFor();
  await reviewScreen(ben, 'cards-wide');
  await phones.server.skip(DAY_MS);
  await card(ben, /Expired/).waitFor();
  await card(ana, /Good luck/).click();
  await words(ana, /went back to the sender/).waitFor();
  await reviewScreen(ana, 'claims-expired');

  await goToChats(ana);
  await tab(ana, 'Me').click();
  await button(ana, 'Gifts received 20 coins').waitFor();
  await reviewScreen(ana, 'me');
  await row(ana, 'Coins').click();
  for (const entry of ['Cake for Ben', 'Lucky bag sent']) await words(ana, entry).waitFor();
  await reviewScreen(ana, 'coin-history');
  await goToChats(ben);
  await tab(ben, 'Me').click();
  await button(ben, 'Gifts received 10 coins').click();
  await words(ben, 'Cake from Ana').waitFor();
  await reviewScreen(ben, 'gifts-received');
});

import { sessions } from '@waxwing/api/db/schema/accounts';
import { changeSuspension } from '@waxwing/api/support/suspension';
import { formatIdLink } from '@waxwing/shared/accounts/id-link';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { openPhone } from '../../support/browser/phone';
import { allAre } from '../../system/calls/setup';
import { longPress } from '../gestures';
import { GROUP, NARROW, startCast, WIDE_AND_DARK } from '../groups/steps';
import { enlargeText } from './layout';
import { GREETING, inviteFrom, QUESTION, setScene, signUpFriends } from './scene';
import { createWalker } from './walker';

const world = await startCast();
const { phones, people } = world;
const { server } = phones;

const LINK_CODE = /^(\w{4}\s){3}\w{4}$/;

const WALKS = [
  { name: 'English, narrow, with large text', locale: 'en-GB', textScale: 1.35, screen: NARROW },
  { name: 'Arabic, wide and dark', locale: 'ar-u-nu-latn', textScale: 1, screen: WIDE_AND_DARK },
];

// One story: each test goes on from the one before.
describe.each(WALKS)('in $name', async ({ locale, textScale, screen }) => {
  const tab = await phones.newTab({ ...screen, locale });
  await enlargeText(tab.page, textScale);
  const [phone, friends] = await Promise.all([
    openPhone(tab, phones.siteUrl),
    signUpFriends(world),
  ]);
  const walker = createWalker(phone, locale);
  const { t, press, type, choose, read, see, visit, back, home } = walker;
  const address = `noor.${locale.toLowerCase()}@example.com`;
  const openLink = (link) => phone.page.goto(`${phones.siteUrl}/phone#${link}`);

  async function askForCode(to) {
    await type(t('onboarding.address'), to);
    await press(t('onboarding.sendCode'));
    await read(t('onboarding.codeTitle'));
  }

  async function enterCode(code) {
    await type(t('onboarding.code'), code);
    await press(t('common.continue'));
  }

  test('a newcomer signs up, and every empty screen says what to do', async () => {
    await see('Welcome');
    await askForCode(address);
    await enterCode('12');
    await phone.page.getByRole('alert').waitFor();
    await see('Code');
    await enterCode(server.inbox.codeFor(address));
    await type(t('me.nickname'), 'Noor');
    await see('ProfileSetup');
    await press(t('common.continue'));
    await see('Chats', t('chats.empty'));
    await press(t('chats.goToContacts'));
    await see('Contacts', t('contacts.emptyTitle'));
    await press(t('tabs.Me'));
    await visit(t('wallet.accounts.coins.name'), 'CoinHistory', t('wallet.accounts.coins.empty'));
  });

  test('chats arrive, and can be read and searched', async () => {
    await setScene(world, phone, friends);
    await home();
    await see('Chats', 'dumpling');
    await press('Tomás');
    await see('Conversation', '0:42');
    await press(t('common.more'));
    await see('Conversation', t('conversation.wipe.direct.label'));
    await choose(t('conversation.wipe.direct.label'));
    await see('Conversation', t('conversation.wipe.direct.message'));
    await choose(t('common.cancel'));
    await press(t('media.record'));
    await see('Conversation', '0:01');
    await press(t('media.discardRecording'));
    await visit(t('media.photo'), 'Photo');
    await home();
    await press(t('conversation.search.all'));
    await phone.page.getByRole('textbox').or(phone.page.getByRole('searchbox')).fill('ferry');
    await see('Search', t('conversation.search.messages'));
    await home();
    await press(t('chats.start'));
    await visit(t('chats.newChat'), 'NewChat', 'Wilhelmina');
    await press(t('chats.start'));
    await visit(t('groups.new'), 'NewGroup', 'Wilhelmina');
  });

  test('a group has its posts, lucky bags and gifts', async () => {
    await home();
    await press(GROUP);
    await longPress(phone.page.getByText(QUESTION).last());
    await see('Conversation', t('conversation.deleteForMe'));
    await choose(t('conversation.reactions.more'));
    await see('Conversation', '😀');
    await choose(t('common.cancel'));
    await press(`${t('conversation.reactions.count', { count: 1 })}:`);
    await see('Conversation', friends.layla.nickname);
    await choose(t('common.cancel'));
    await longPress(phone.page.getByText(QUESTION).last());
    await choose(t('conversation.reply'));
    await press(t('conversation.postAnonymously'));
    await type(t('conversation.message'), 'I will bring the lanterns');
    await see('Conversation');
    await press(t('conversation.postAnonymously'), t('conversation.send'));
    await see('Conversation', t('bags.tapToClaim'));
    await press(GREETING);
    await walker.control(t('gifts.skip')).waitFor();
    await walker.control(t('gifts.skip')).waitFor({ state: 'detached' });
    await visit(GREETING, 'BagClaims');

    await press(t('gifts.open'), t('gifts.items.crown.name'), t('gifts.chooseMember'));
    await see('GiftRecipient', 'Wilhelmina');
    await press('Mei');
    await see('Conversation', t('gifts.items.crown.name'));
    await press(t('bags.title'));
    await type(t('bags.total'), '5000');
    await type(t('bags.shares'), '3');
    await see('Conversation', t('bags.rule.title'));
    await press(t('bags.sendFor', { count: 5000 }));
    await see('Conversation', t('gifts.shortfall.title'));
    await visit(
      t('gifts.shortfall.shop'),
      'CoinShop',
      t('shop.coins.buy', { coins: 6500, price: '$49.99' }),
    );
    await read(t('bags.rule.title'));
  });

  test('its owner runs it', async () => {
    await home();
    await press(GROUP, t('common.more'));
    await choose(t('groups.info'));
    await see('GroupInfo');
    await visit(t('groups.edit.title'), 'EditGroup');
    await visit(t('groups.requests.title'), 'JoinRequests', t('groups.requests.approveAll'));
    await visit(t('groups.link.title'), 'InviteLink', t('groups.link.share'));
    await visit(t('groups.addMembers'), 'AddMembers', t('groups.alreadyIn'));
    await press(t('groups.dissolve'));
    await see('GroupInfo', t('groups.questions.dissolve.message'));
    await choose(t('common.cancel'));
    await press(t('groups.members.title'));
    await see('Members', 'Wilhelmina');
    await press('Tomás');
    await see('Member', t('groups.member.mute'));
    await press(t('groups.member.mute'));
    await see('Member', t('groups.mute.memberHint'));
    await choose(t('common.cancel'));
  });

  test('links lead to another group and to a person', async () => {
    await home();
    await press(t('chats.start'));
    await choose(t('groups.join.withLink'));
    await type(t('groups.link.title'), await inviteFrom(friends.jonas));
    await see('PasteLink');
    await press(t('common.continue'));
    await see('Invitation', t('groups.join.outlooks.approval'));
    await press(t('groups.join.actions.approval'));
    await see('Joining', t('groups.join.withdraw'));
    await openLink(formatIdLink(friends.jonas.publicId));
    await see('IdLink', 'Jonas');
  });

  test('contacts can be found, checked and reported', async () => {
    await home();
    await press(t('tabs.Contacts'));
    await see('Contacts', 'Jonas');
    await press(t('contacts.add'));
    await type(t('me.userId'), friends.wilhelmina.publicId);
    await visit(t('contacts.search'), 'AddContact', 'Wilhelmina');
    await press('Tomás');
    await see('Contact', t('contacts.safetyCode'));
    await visit(t('contacts.safetyCode'), 'SafetyCode', /\d{5}/);
    await visit(t('about.report.action'), 'Report');
  });

  test('calls ring, and say how they ended', async () => {
    const { mei } = friends;
    await home();
    await press('Mei', t('calls.kind.voice'));
    await allAre('incoming', mei);
    await see('Call', t('calls.status.ringing'));
    await press(t('calls.minimise'));
    await see('Conversation', t('calls.return'));
    await press(t('calls.return'));
    await mei.messenger.calls.decline();
    await see('Call', t('calls.reasons.declined'));
    await press(t('calls.close'));
    await mei.messenger.calls.start({ kind: 'direct', id: (await phone.account()).id }, 'video');
    await see('Call', t('calls.decline'));
    await press(t('calls.decline'));
  });

  test('Me leads to the wallet, the shop, Settings and About', async () => {
    await home();
    await press(t('tabs.Me'), t('shop.membership.title'));
    await see('Membership', t('shop.membership.subscribe'));
    await visit(t('shop.membership.subscribe'), 'Membership', t('shop.membership.manage'));
    await see('Me');
    await visit('Noor', 'Profile');
    await visit(t('me.myId.title'), 'MyId');
    await visit(t('wallet.accounts.coins.name'), 'CoinHistory', t('wallet.entries.purchase'));
    await visit(t('wallet.accounts.gifts.name'), 'GiftsReceived', 'Mei');
    await press(t('about.title'));
    await see('About');
    await visit(t('about.feedback.title'), 'Feedback');
    await back();
    await press(t('me.settings'));
    await see('Settings');
    await visit(t('me.whoCanAddMe'), 'WhoCanAddMe');
    await visit(t('contacts.blockList'), 'Blocked', t('contacts.noneBlockedTitle'));
    await visit(t('me.fingerprint'), 'Fingerprint', /\d{5}/);
    await visit(t('notifications.title'), 'Notifications');
    await visit(t('devices.deletion.action'), 'DeleteAccount');
    await press(t('me.language'));
    await see('Settings', 'Español');
  });

  test('without a network, messages wait and the rest says why it cannot', async () => {
    await home();
    await phone.goOffline();
    await press('Wilhelmina');
    await type(t('conversation.message'), 'In the tunnel');
    await visit(t('conversation.send'), 'Conversation', t('common.waitingForConnection'));
    await press('Family', t('common.more'));
    await choose(t('groups.info'));
    await see('GroupInfo', t('groups.controls.member'));
    await visit(t('groups.members.title'), 'Members', t('groups.members.offline'));
    await home();
    await press(t('tabs.Me'));
    await visit(t('wallet.accounts.coins.name'), 'CoinHistory', t('wallet.entries.purchase'));
    await visit(t('shop.coins.title'), 'CoinShop');
    await openLink(formatIdLink(friends.mei.publicId));
    await see('IdLink', t('common.needsConnection'));
    await phone.goOnline();
    await read(t('contacts.message'));
  });

  test('a suspension is explained', async () => {
    const { id: userId } = await phone.account();
    const operator = { email: 'operator@waxwing.test' };
    const suspend = (suspended) =>
      changeSuspension(server.context, operator, { userId, suspended, reason: 'Spam' });
    await home();
    await suspend(true);
    await press(t('about.suspended.title'));
    await see('Suspended');
    await suspend(false);
  });

  test('signed out, the phone comes back by a link from another device', async () => {
    const { id } = await phone.account();
    await server.db.delete(sessions).where(eq(sessions.userId, id));
    await phone.restart();
    await see('Welcome', t('onboarding.signedOut.expired'));
    await askForCode(`other.${address}`);
    await enterCode(server.inbox.codeFor(`other.${address}`));
    await see('OtherAccount');
    await press(t('common.cancel'));

    const tablet = await people.signUp('Noor', { address });
    await askForCode(address);
    await enterCode(server.inbox.codeFor(address));
    await see('OtherDevice');
    await visit(t('onboarding.lost'), 'StartOver');
    await press(t('onboarding.link'));
    await see('LinkCode', LINK_CODE);
    const seen = see('Handover', t('devices.handover.keepOpen'));
    await phone.page.route('**/pieces/*', (route) => seen.then(() => route.continue()));
    await tablet.enterLinkCode(await read(LINK_CODE));
    await seen;

    await press(t('tabs.Me'), t('me.settings'), t('devices.title'));
    await see('Devices', t('devices.others'));
    await visit(t('devices.link.title'), 'LinkDevice');
  });

  test('a phone whose keys are locked says so, and no screen was left out', async () => {
    await phone.page.addInitScript(() => {
      IDBObjectStore.prototype.get = new Proxy(Reflect.get(IDBObjectStore.prototype, 'get'), {
        apply(get, store, names) {
          if (store.transaction.db.name.endsWith('/keys')) throw new Error('Locked');
          return Reflect.apply(get, store, names);
        },
      });
    });
    await phone.restart();
    await see('Launch', t('common.waitingForStorage'));

    const all = await phone.run(({ screens }) => screens.all);
    expect(new Set(walker.walked), 'the screens that were walked').toEqual(new Set(all));
  });
});

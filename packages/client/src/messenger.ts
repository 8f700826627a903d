import { createShop } from './billing/shop';
import { Calls } from './calls/calls';
import { createContacts } from './contacts/contacts';
import { createConversations } from './conversations/conversations';
import { showExpiry } from './conversations/expiry';
import { createMessages } from './conversations/messages';
import { createReceipts } from './conversations/receipts';
import { createTyping } from './conversations/typing';
import { createCore, type Session } from './core';
import { Devices } from './devices/devices';
import { createOwnDevices } from './devices/own-devices';
import { createDirectChannel } from './direct/channel';
import { createGroups } from './groups/groups';
import { createMedia } from './media/media';
import { createNews } from './notifications/news';
import { followCatchingUp } from './push/catching-up';
import { registerForPush } from './push/registration';
import { createSupport } from './support/support';
import { createWallet } from './wallet/wallet';

export type Messenger = Awaited<ReturnType<typeof createMessenger>>;

/** Everything that a signed-in device can do. It works from the store, with or without a network. */
export async function createMessenger(session: Session) {
  const closing = new AbortController();
  const core = await createCore(session, closing.signal);
  const { store, socket, inbox, outbox } = core;

  const contacts = createContacts(core);
  const devices = new Devices(core);
  const receipts = createReceipts(core);
  const messages = createMessages(core, receipts);
  const { groups, channel: groupChannel } = createGroups(core, devices);
  const conversations = createConversations(core, receipts, groups);
  const typing = createTyping(core, devices, receipts);
  const media = createMedia(core, messages);
  const ownDevices = createOwnDevices(core, devices, groups);
  const wallet = createWallet(core);
  const shop = createShop(core);
  const calls = new Calls(core, devices);
  const news = createNews(core);
  const pushReach = registerForPush(core);
  const caughtUp = followCatchingUp(core);
  showExpiry(core);

  const channels = { direct: createDirectChannel(core, devices), group: groupChannel };
  await messages.reopenKept();
  inbox.start(channels);
  await outbox.start(channels);
  core.inBackground(socket.run(closing.signal));

  return {
    contacts,
    devices,
    ownDevices,
    conversations,
    messages,
    media,
    receipts,
    typing,
    groups,
    calls,
    wallet,
    support: createSupport(core),
    shop,
    news,
    pushReach,
    caughtUp,
    connection: socket.connection,
    now: core.now,
    /** Calls back with the names of the shelves that each write changed. */
    watch: store.watch.bind(store),
    async close() {
      closing.abort();
      await store.close();
    },
  };
}

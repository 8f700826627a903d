import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { button, chatRow, field, message, openChat, send, statusMark, tab } from '../gestures';

const phones = await startPhones();

/** The text as it is, in hex, and in base64 at each of the three alignments. */
function spellings(text) {
  const bytes = Buffer.from(text);
  const inBase64 = [0, 1, 2].map((skipped) =>
    bytes.subarray(skipped).toString('base64').slice(0, -4),
  );
  return [text, bytes.toString('hex'), ...inBase64];
}

test('acceptance 2: A adds B by ID, B accepts and receives "hi", and nothing stores the plaintext', async () => {
  const [ana, ben] = await Promise.all([
    phones.signUpThroughScreens('Ana'),
    phones.signUpThroughScreens('Ben'),
  ]);

  await tab(ana, 'Contacts').click();
  await button(ana, 'Add contact').click();
  await field(ana, 'User ID').fill(ben.publicId);
  await button(ana, 'Search').click();
  await button(ana, 'Send request').click();

  await tab(ben, 'Contacts 1 request').click();
  await button(ben, 'Accept').click();
  await tab(ben, 'Chats').click();

  await button(ana, 'Message').click();
  await send(ana, 'hi');
  await chatRow(ben, 'Ana').getByText('hi', { exact: true }).waitFor();
  await openChat(ben, 'Ana');
  await message(ben, 'hi').waitFor();

  // Two letters turn up in any dump by chance, so the search is for a longer text.
  const secret = 'the spare key is under the blue flowerpot';
  async function expectNoPlaintext() {
    const places = {
      database: await phones.server.dump(),
      log: phones.server.log(),
      sender: await ana.dumpStorage(),
      recipient: await ben.dumpStorage(),
    };
    expect(places.database).toContain(ben.publicId);
    expect(places.sender).toContain(ben.userId);
    expect(places.recipient).toContain(ana.userId);
    for (const [place, dump] of Object.entries(places)) {
      expect(
        spellings(secret).filter((spelling) => dump.includes(spelling)),
        place,
      ).toEqual([]);
    }
  }

  await ben.goOffline();
  await send(ana, secret);
  await statusMark(ana, secret, 'Sent').waitFor();
  await expectNoPlaintext();

  await ben.goOnline();
  await message(ben, secret).waitFor();
  await expectNoPlaintext();
});

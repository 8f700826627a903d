import { expect, test } from 'vitest';
import { reviewScreen } from '../access';
import { field, tab, words } from '../gestures';
import { NARROW, startCast } from '../groups/steps';

const { phones, people } = await startCast();

test('a long list of contacts can be narrowed by name, whatever its case or accents', async () => {
  const ana = await phones.signUp('Ana', NARROW);
  for (const name of ['Tomás', 'Tom', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Gus']) {
    await (await people.signUp(name)).messenger.contacts.request(ana.publicId);
  }
  await tab(ana, 'Contacts').click();
  await field(ana, 'Search contacts').waitFor();
  await reviewScreen(ana, 'contacts-long');

  await field(ana, 'Search contacts').fill('TOMA');
  await expect.poll(() => words(ana, /^(Tomás|Tom|Ben)$/).allInnerTexts()).toEqual(['Tomás']);
  await field(ana, 'Search contacts').fill('Zed');
  await words(ana, 'No contact has that name or ID').waitFor();
});

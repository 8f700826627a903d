import { users } from '@waxwing/api/db/schema/accounts';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startPhones } from '../../support/browser';
import { controlsOf } from './controls';

const phones = await startPhones();

async function atMe(options) {
  const person = await phones.signUp('Noor', options);
  const controls = controlsOf(person);
  await controls.openTab('Me');
  return {
    ...person,
    ...controls,
    clipboard: () => person.run(({ platform }) => platform.clipboard.read()),
    onServer: () => phones.server.db.select().from(users).where(eq(users.id, person.userId)),
  };
}

it('edits the profile, asking before it changes the ID or drops typed text', async () => {
  const { field, press, sees, review, clipboard, onServer } = await atMe({
    viewport: { width: 320, height: 568 },
  });
  await review('me-light');
  await press(/^Noor/);
  await field('Nickname').fill('Someone');
  await press('Back');
  await press('Discard');

  await press(/^Noor/);
  await field('Nickname').fill('Noor K');
  await field('User ID').fill('Noor_K27');
  await press('Save');
  await sees('Change your ID to noor_k27?');
  await press('Change ID');
  await sees('Profile saved');
  await review('profile');
  expect(await field('User ID').isEditable()).toBe(false);
  expect(await onServer()).toMatchObject([{ nickname: 'Noor K', publicId: 'noor_k27' }]);

  await press('Back');
  await press('Copy my ID');
  await expect.poll(clipboard).toBe('noor_k27');
});

it('shows the fingerprint, and keeps each setting over a restart', async () => {
  const me = await atMe({ colorScheme: 'dark' });
  const { page, press, review } = me;
  const receipts = page.getByRole('switch', { name: 'Read receipts' });
  await review('me-dark');
  await press('Settings');
  await expect.poll(() => receipts.isChecked()).toBe(true);
  await review('settings');
  await receipts.click();

  await press(/^Who can add me/);
  await page.getByRole('radio', { name: 'Nobody' }).click();
  await expect.poll(me.onServer).toMatchObject([{ whoCanAddMe: 'nobody' }]);
  await review('who-can-add-me');
  await press('Back');

  await press('Key fingerprint');
  await press('Copy');
  await expect.poll(me.clipboard).toMatch(/^\d{5}( \d{5}){5}$/);
  await review('fingerprint');
  await press('Back');

  await press(/^Appearance/);
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('button', { name: 'Appearance Light' }).waitFor();

  await me.restart();
  await me.openTab('Me');
  await press('Settings');
  await me.sees('Nobody');
  await me.sees('Light');
  await expect.poll(() => receipts.isEnabled()).toBe(true);
  expect(await receipts.isChecked()).toBe(false);
  await review('settings-light');
});

import { expect, it } from 'vitest';
import { startAccountTests } from './setup';

const { people } = await startAccountTests();

it('keeps a newcomer at profile setup, unfindable, until they have a nickname', async () => {
  const [ana, ben] = [await people.install('Ana'), await people.signUp('Ben')];
  await ana.enterCode();
  await ana.restart();
  expect(ana.state).toMatchObject({ status: 'settingUp', account: { canChangeId: true } });
  const lookUp = () => ben.messenger.contacts.find(ana.state.account.publicId);
  await expect(lookUp()).rejects.toMatchObject({ code: 'NO_SUCH_USER' });

  await ana.client.updateAccount({ nickname: 'Ana' });
  expect(ana.state.status).toBe('signedIn');
  expect(await lookUp()).toMatchObject({ nickname: 'Ana' });
});

it('changes an ID once, and counts no repeat of the same ID as a change', async () => {
  const ana = await people.signUp('Ana');
  for (const publicId of [ana.publicId.toUpperCase(), ' @Ana_1 ', 'ana_1']) {
    await ana.client.updateAccount({ publicId });
  }
  expect(ana.account).toMatchObject({ publicId: 'ana_1', canChangeId: false });
  await expect(ana.client.updateAccount({ publicId: 'ana_2' })).rejects.toMatchObject({
    code: 'ID_ALREADY_CHANGED',
  });
});

it('gives a wanted ID to one of two, and leaves the other their change', async () => {
  const both = await Promise.all([people.signUp('Ana'), people.signUp('Ben')]);
  const outcomes = await Promise.allSettled(
    both.map(({ client }) => client.updateAccount({ publicId: 'wanted' })),
  );
  const loser = outcomes.findIndex(({ status }) => status === 'rejected');
  expect(outcomes[loser].reason.code).toBe('ID_TAKEN');
  expect(both[1 - loser].publicId).toBe('wanted');
  await both[loser].client.refreshAccount();
  expect(both[loser].account.canChangeId).toBe(true);
});

it('shows a contact a nickname without its direction controls', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  await ana.client.updateAccount({ nickname: '\u202Eנועה\u2066 Noa\n' });
  await expect.poll(ben.messenger.contacts.list).toMatchObject([{ nickname: 'נועה Noa' }]);
});

it.each([
  [{ nickname: '字'.repeat(21), publicId: 'fine_id' }, 'BAD_NICKNAME'],
  [{ nickname: 'Fine', publicId: 'a b' }, 'BAD_ID'],
  [{ nickname: 'Fine', canChangeId: true }, 'BAD_REQUEST'],
])('refuses all of %j with %s', async (changes, code) => {
  const ana = await people.signUp('Ana');
  const before = ana.account;
  await expect(ana.client.updateAccount(changes)).rejects.toMatchObject({ code });
  await ana.client.refreshAccount();
  expect(ana.account).toEqual(before);
});

import { randomUUID } from 'node:crypto';
import { auditTrail, suspensions } from '@waxwing/api/db/schema/support';
import { getAccount, requestCode, verifyCode } from '@waxwing/shared/accounts/endpoints';
import * as office from '@waxwing/shared/support/operator-endpoints';
import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { readBalances, sendGift } from '@waxwing/shared/wallet/endpoints';
import { omit, pull } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { textsIn } from '../../support/groups';
import { giveCoins } from '../../support/wallet';
import { refusal, startOffice } from './setup';

const { server, people, http, codeFrom, newOperator } = await startOffice();

const expectRefusal = (answer, code) => expect(answer).rejects.toMatchObject(refusal(code));

const trailOf = async (operator, { userId }) =>
  (await operator.call(office.listAuditTrail, { userId })).entries.reverse();

describe('signing in', () => {
  test('tells only the holder of an address that it is no operator’s', async () => {
    const entered = await codeFrom(office.requestOperatorCode, 'ana@example.com');
    const code = entered.code === '000000' ? '111111' : '000000';
    await expectRefusal(http.send(office.startOperatorSession, { ...entered, code }), 'WRONG_CODE');
    await expectRefusal(http.send(office.startOperatorSession, entered), 'FORBIDDEN');
  });

  test('takes a code once, and none that was sent for the app', async () => {
    const { email: address } = await newOperator();
    const used = { address, code: server.inbox.codeFor(address) };
    await expectRefusal(http.send(office.startOperatorSession, used), 'CODE_USED');
    const forTheApp = await codeFrom(requestCode, address);
    await expectRefusal(http.send(office.startOperatorSession, forTheApp), 'CODE_EXPIRED');
  });

  test('is needed for every route, and neither side’s token opens the other’s', async () => {
    const operator = await newOperator();
    const sameHuman = await people.signUp('Olu', { address: operator.email });
    const guarded = Object.values(omit(office, ['requestOperatorCode', 'startOperatorSession']));
    expect(guarded).toContain(office.reverseEntry);
    for (const token of [undefined, await sameHuman.api.accessToken()]) {
      for (const endpoint of guarded)
        await expectRefusal(http.send(endpoint, {}, token), 'UNAUTHORIZED');
    }
    await expectRefusal(operator.call(getAccount, {}), 'UNAUTHORIZED');
    expect(await server.dump()).not.toContain(operator.token);
  });

  test('lasts until signing out, being taken off the list, or 12 hours', async () => {
    const [leaver, dismissed, stayer] = await Promise.all([1, 2, 3].map(newOperator));
    const visit = (operator) => operator.call(office.getOpenCounts, {});
    await leaver.call(office.endOperatorSession, {});
    pull(server.context.settings.OPERATOR_EMAILS, [dismissed.email]);
    await expectRefusal(visit(leaver), 'UNAUTHORIZED');
    await expectRefusal(visit(dismissed), 'UNAUTHORIZED');

    await server.skip(11 * HOUR_MS);
    await visit(stayer);
    await server.skip(HOUR_MS);
    await expectRefusal(visit(stayer), 'UNAUTHORIZED');
  });
});

test('an account is found by any spelling of its ID or number, and the look is recorded once', async () => {
  const operator = await newOperator();
  const ana = await people.signUp('Ana', { address: '+447400123456' });
  const find = (name) => operator.call(office.lookUpAccount, { name });

  for (const name of [` @${ana.publicId.toUpperCase()} `, '+44 7400 123456', '00447400123456']) {
    expect(await find(name)).toEqual({ userId: ana.userId });
  }
  await expectRefusal(find(ana.publicId.slice(0, -1)), 'NOT_FOUND');
  await expectRefusal(find('%'), 'BAD_REQUEST');
  expect(await trailOf(operator, ana)).toMatchObject([
    { action: 'account_viewed', operator: operator.email },
  ]);

  await (await people.signUp('Mimic')).client.updateAccount({ publicId: '00447400123456' });
  await expect(find('00447400123456')).rejects.toThrow('both an ID and a phone number');
});

test('a dispute is settled by one reversing entry with a reason', async () => {
  const [ana, ben, cleo] = await people.contacts('Ana', 'Ben', 'Cleo');
  const operator = await newOperator();
  await giveCoins(server, ana, 100);
  await ana.api.call(sendGift, {
    orderId: randomUUID(),
    to: ben.userId,
    giftItemId: 'rocket',
    coins: 88,
  });
  const ledger = async () =>
    (await operator.call(office.listLedger, { userId: ana.userId, account: 'coins' })).entries;
  const reverse = ({ id }, reason, { userId } = ana) =>
    operator.call(office.reverseEntry, { userId, entryId: id, reason });
  const [gift, purchase] = await ledger();

  await expectRefusal(reverse(gift, '  '), 'REASON_NEEDED');
  await expectRefusal(reverse(gift, 'Not hers', cleo), 'NOT_FOUND');
  await expectRefusal(reverse(purchase, 'Already spent'), 'NOT_ENOUGH_COINS');
  await Promise.all([reverse(gift, 'A slip'), reverse(gift, 'A slip')]);

  const after = await ledger();
  expect(after).toMatchObject([
    { kind: 'reversal', coins: 88, reason: 'A slip' },
    { kind: 'gift', coins: -88, reversed: true },
    { kind: 'purchase', coins: 100, reversed: false },
  ]);
  await expectRefusal(reverse(after[0], 'And back'), 'NOT_REVERSIBLE');
  expect(await ana.api.call(readBalances, {})).toEqual({ coins: 100, gifts: 0 });
  expect(await ben.api.call(readBalances, {})).toEqual({ coins: 0, gifts: 0 });
  expect(await trailOf(operator, ana)).toMatchObject([
    { action: 'account_viewed' },
    { action: 'entry_reversed', reference: gift.id, reason: 'A slip' },
  ]);
});

describe('a suspension', () => {
  const connectionOf = (person) => () => person.messenger.connection.getState();
  const say = (from, to, text) =>
    from.messenger.messages.sendText({ kind: 'direct', id: to.userId }, text);

  test('holds at once, and the account comes back whole when it is restored', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const operator = await newOperator();
    const set = (suspended, reason) =>
      operator.call(office.setSuspension, { userId: ben.userId, suspended, reason });

    await expectRefusal(set(true, ''), 'REASON_NEEDED');
    await set(true, 'Spam');
    await set(true, 'A repeat');
    await expectRefusal(ben.api.call(getAccount, {}), 'ACCOUNT_SUSPENDED');
    await expect.poll(connectionOf(ben)).toMatchObject({ status: 'offline', suspended: true });
    const entered = { ...(await codeFrom(requestCode, ben.address)), attemptId: randomUUID() };
    await expectRefusal(http.send(verifyCode, entered), 'ACCOUNT_SUSPENDED');

    await say(ana, ben, 'Are you there?');
    await set(false, 'Appeal upheld');
    await expect.poll(connectionOf(ben)).toMatchObject({ status: 'online', suspended: false });
    await expect.poll(() => textsIn(ben, ana.userId)).toEqual(['Are you there?']);
    expect(await trailOf(operator, ben)).toMatchObject([
      { action: 'account_suspended', reason: 'Spam' },
      { action: 'account_restored', reason: 'Appeal upheld' },
    ]);
  });

  test('also reaches a socket whose process never heard of it', async () => {
    const ben = await people.signUp('Ben');
    await server.db.insert(suspensions).values({ userId: ben.userId, since: server.clock() });
    await server.skip(MINUTE_MS);
    await expect.poll(connectionOf(ben)).toMatchObject({ suspended: true });
  });
});

test('the database refuses to change the audit trail', async () => {
  await newOperator();
  const refused = { cause: { message: 'the audit trail can only be added to' } };
  await expect(server.db.delete(auditTrail)).rejects.toMatchObject(refused);
  await expect(server.db.update(auditTrail).set({ operator: 'x' })).rejects.toMatchObject(refused);
});

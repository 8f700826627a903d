import { randomUUID } from 'node:crypto';
import { feedback, reports } from '@waxwing/api/db/schema/support';
import { toBase64 } from '@waxwing/shared/bytes';
import { sendFeedback, sendReport } from '@waxwing/shared/support/endpoints';
import { MAX_SCREENSHOT_BYTES } from '@waxwing/shared/support/limits';
import * as office from '@waxwing/shared/support/operator-endpoints';
import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { allSee, makeGroup, post, seatOf } from '../../support/groups';
import { refusal, startOffice } from './setup';

const { server, people, newOperator } = await startOffice();

const OPEN = { state: 'open' };
const FAMILY = '👨‍👩‍👧‍👦';

function jpegOf(length) {
  const bytes = new Uint8Array(length).fill(7);
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes;
}

const write = (person, text = 'The stickers are missing', more = {}) =>
  person.messenger.support.sendFeedback({ text, appVersion: '1.2.0', ...more });

const report = (person, target, reason = 'spam', text = '') =>
  person.messenger.support.report({ target, reason, text });

beforeEach(async () => {
  await server.db.delete(feedback);
  await server.db.delete(reports);
});

describe('feedback', () => {
  test('reaches the operator with its author, version and the largest screenshot', async () => {
    const [ana, operator] = await Promise.all([people.signUp('Ana'), newOperator()]);
    const screenshot = jpegOf(MAX_SCREENSHOT_BYTES);
    await write(ana, "  It's <b>slow</b>;\r\n\u0000-- مرحبا ", { screenshot });

    const { entries } = await operator.call(office.listFeedback, OPEN);
    expect(entries).toMatchObject([
      {
        text: "It's <b>slow</b>;\n-- مرحبا",
        author: { publicId: ana.publicId, nickname: 'Ana' },
        appVersion: '1.2.0',
        hasScreenshot: true,
      },
    ]);
    const { jpeg } = await operator.call(office.getScreenshot, { number: entries[0].number });
    expect(jpeg === toBase64(screenshot)).toBe(true);
  });

  test('has 10 to 1,000 characters as a reader counts them, and only a JPEG', async () => {
    const ana = await people.signUp('Ana');
    const force = (text, screenshot) =>
      ana.api.call(sendFeedback, { id: randomUUID(), text, screenshot, appVersion: '1.2.0' });

    for (const [code, text, screenshot] of [
      ['FEEDBACK_TOO_SHORT', '   123456789   '],
      ['FEEDBACK_TOO_SHORT', FAMILY.repeat(9)],
      ['FEEDBACK_TOO_SHORT', '\u200B'.repeat(20)],
      ['WORDS_TOO_LONG', 'x'.repeat(1001)],
      ['NOT_AN_IMAGE', '1234567890', btoa('<svg onload="alert(1)"/>')],
      ['BAD_REQUEST', '1234567890', toBase64(jpegOf(MAX_SCREENSHOT_BYTES + 1))],
    ]) {
      await expect(force(text, screenshot)).rejects.toMatchObject(refusal(code));
    }
    await force('1234567890');
    await force(FAMILY.repeat(1000));
    expect(await server.db.$count(feedback)).toBe(2);
  });

  test('is limited to five in 24 hours, also when sent at once, and a repeat is free', async () => {
    const [ana, ben] = await Promise.all([people.signUp('Ana'), people.signUp('Ben')]);
    const first = { id: randomUUID(), text: 'The first of the day', appVersion: '1.2.0' };
    await ana.api.call(sendFeedback, first);
    const [{ createdAt }] = await server.db.select().from(feedback);
    await server.skip(23 * HOUR_MS);

    const outcomes = await Promise.allSettled(Array.from({ length: 8 }, () => write(ana)));
    const refused = { code: 'FEEDBACK_LIMIT', details: { until: createdAt + DAY_MS } };
    expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject(Array(4).fill(refused));
    await ana.api.call(sendFeedback, first);
    expect(await server.db.$count(feedback)).toBe(5);
    await write(ben);

    await server.skip(HOUR_MS);
    await write(ana);
    await expect(write(ana)).rejects.toMatchObject(refusal('FEEDBACK_LIMIT'));
  });

  test('is listed newest first, a page at a time', async () => {
    const [{ userId }, operator] = await Promise.all([people.signUp('Ana'), newOperator()]);
    const texts = Array.from({ length: 60 }, (_, index) => `Thought ${index}`);
    const rows = texts.map((text) => ({
      id: randomUUID(),
      userId,
      text,
      appVersion: '1',
      createdAt: 1,
    }));
    await server.db.insert(feedback).values(rows);

    const newer = await operator.call(office.listFeedback, OPEN);
    const older = await operator.call(office.listFeedback, { ...OPEN, before: newer.next });
    expect([...newer.entries, ...older.entries].map(({ text }) => text)).toEqual(texts.reverse());
    expect(older.next).toBeUndefined();
  });

  test('is handled and reopened on the record, and deleted 180 days after handling', async () => {
    const [ana, operator] = await Promise.all([people.signUp('Ana'), newOperator()]);
    await write(ana, 'This one stays open');
    await write(ana, 'This one is handled');
    const [{ number }] = (await operator.call(office.listFeedback, OPEN)).entries;
    for (const state of ['handled', 'handled', 'open', 'handled']) {
      await operator.call(office.setTicketState, { queue: 'feedback', number, state });
    }

    expect(await operator.call(office.getOpenCounts, {})).toEqual({ feedback: 1, reports: 0 });
    const handled = await operator.call(office.listFeedback, { state: 'handled' });
    expect(handled.entries).toMatchObject([{ number, handledBy: operator.email }]);
    const { entries } = await operator.call(office.listAuditTrail, {});
    expect(
      entries.filter(({ reference }) => reference === number).map(({ action }) => action),
    ).toEqual(['feedback_handled', 'feedback_reopened', 'feedback_handled']);

    await server.skip(179 * DAY_MS);
    expect(await server.db.$count(feedback)).toBe(2);
    await server.skip(DAY_MS);
    expect(await server.db.select().from(feedback)).toMatchObject([
      { text: 'This one stays open' },
    ]);
  });
});

describe('a report', () => {
  test('names a contact, a member or a group, even after both have left it', async () => {
    const [owner, ana, ben] = await people.contacts('Olu', 'Ana', 'Ben');
    const groupId = await makeGroup(owner, [ana, ben]);
    const seatId = await seatOf(ben, groupId);
    await ben.messenger.groups.leave(groupId);
    await ana.messenger.groups.leave(groupId);

    await report(ana, { kind: 'contact', userId: owner.userId }, 'scam', ' Asked for my code ');
    await report(ana, { kind: 'member', groupId, seatId });
    await report(ana, { kind: 'group', groupId });

    const { entries } = await (await newOperator()).call(office.listReports, OPEN);
    expect(entries).toMatchObject([
      { kind: 'group', groupName: 'Birders', groupOwner: { id: owner.userId }, accused: null },
      {
        kind: 'member',
        groupName: 'Birders',
        accused: { id: ben.userId },
        author: { id: ana.userId },
      },
      { kind: 'contact', reason: 'scam', text: 'Asked for my code', accused: { id: owner.userId } },
    ]);
  });

  test('of an alias leads to neither its author nor the message', async () => {
    const [owner, ana, masked] = await people.contacts('Olu', 'Ana', 'Masked');
    const groupId = await makeGroup(owner, [ana, masked]);
    await owner.messenger.groups.changeSettings(groupId, { anonymousAllowed: true });
    await allSee([masked], groupId, { anonymousAllowed: true });
    const { anonymousAlias: alias } = await post(masked, groupId, 'A rude remark', {
      anonymous: true,
    });
    await report(ana, { kind: 'alias', groupId, alias }, 'harassment');

    const operator = await newOperator();
    const { entries } = await operator.call(office.listReports, OPEN);
    expect(entries).toMatchObject([{ kind: 'alias', alias, accused: null }]);
    const known = JSON.stringify([entries, await server.db.select().from(reports)]);
    for (const secret of [
      masked.userId,
      masked.publicId,
      await seatOf(masked, groupId),
      'rude remark',
    ]) {
      expect(known).not.toContain(secret);
    }
    const account = await operator.call(office.getAccountRecord, { userId: masked.userId });
    expect(account.timesReported).toBe(0);
  });

  test('is refused from outside the group, with a message, without words, or past 20', async () => {
    const [owner, ana] = await people.contacts('Olu', 'Ana');
    const groupId = await makeGroup(owner);
    const target = { kind: 'contact', userId: owner.userId };
    const force = (more) =>
      ana.api.call(sendReport, { id: randomUUID(), target, reason: 'spam', text: '', ...more });

    for (const [code, more] of [
      ['NOT_A_MEMBER', { target: { kind: 'group', groupId } }],
      ['NOT_FOUND', { target: { kind: 'contact', userId: randomUUID() } }],
      ['BAD_REQUEST', { message: 'What they said' }],
      ['REASON_NEEDED', { reason: 'other', text: ' ' }],
    ]) {
      await expect(force(more)).rejects.toMatchObject(refusal(code));
    }
    await Promise.all(Array.from({ length: 20 }, () => report(ana, target)));
    await expect(report(ana, target)).rejects.toMatchObject(refusal('REPORT_LIMIT'));
  });
});

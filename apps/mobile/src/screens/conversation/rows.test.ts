import { expect, test } from 'vitest';
import { toRows } from './rows';

const at = (time, author) => ({
  mine: false,
  sentAt: new Date(`2027-03-${time}`).getTime(),
  ...author,
});
const inReadingOrder = (messages, mark) =>
  toRows(messages.toReversed())
    .map((row) => row[mark])
    .toReversed();

const ana = { senderId: 'ana' };

test('a date line stands above the first message of each day', () => {
  const messages = [at('11T09:00', ana), at('11T23:59', ana), at('12T00:00', ana)];
  expect(inReadingOrder(messages, 'startsDay')).toEqual([true, false, true]);
});

test('a name is repeated after a pause or another author', () => {
  const messages = [
    at('11T09:00', ana),
    at('11T09:01', ana),
    at('11T09:30', ana),
    at('11T09:30', { senderId: 'ben' }),
  ];
  expect(inReadingOrder(messages, 'startsRun')).toEqual([true, false, true, true]);
});

test('two aliases never share a run', () => {
  const messages = [7, 7, 8].map((anonymousAlias) => at('11T09:00', { anonymousAlias }));
  expect(inReadingOrder(messages, 'startsRun')).toEqual([true, false, true]);
});

test('the divider stands above the first unread message that is left', () => {
  const [read, deleted, left, later] = ['00', '01', '02', '03'].map((minute) =>
    at(`11T09:${minute}`, ana),
  );
  const unread = { unread: 2, unreadSince: deleted.sentAt, unreadUntil: left.sentAt };
  expect(toRows([later, left, read], unread).map((row) => row.startsUnread)).toEqual([0, 2, 0]);
});

test('a message that the server has taken never overtakes my next one', () => {
  const messages = [
    at('11T09:00', { id: 'second', status: 'sending' }),
    at('11T09:01', { id: 'first', status: 'sent' }),
  ];
  expect(inReadingOrder(messages, 'message').map(({ id }) => id)).toEqual(['first', 'second']);
});

import type { LedgerLine } from '@waxwing/shared/support/records';
import { capitalize } from 'es-toolkit';

function describe({ kind, coins, giftItemId, nickname }: LedgerLine) {
  switch (kind) {
    case 'purchase':
      return 'Bought coins';
    case 'refund':
      return 'Refunded by the store';
    case 'bag':
      return 'Sent a lucky bag';
    case 'claim':
      return 'Won from a lucky bag';
    case 'bag_refund':
      return 'Unclaimed from a lucky bag';
    case 'reversal':
      return giftItemId ? `${capitalize(giftItemId)} reversed` : 'Reversal';
    case 'gift':
      return (
        <>
          {capitalize(giftItemId ?? 'gift')} {coins < 0 ? 'to' : 'from'}{' '}
          <bdi>{nickname ?? 'a deleted account'}</bdi>
        </>
      );
  }
}

export function LineWords(line: LedgerLine) {
  return (
    <>
      {describe(line)}
      {line.groupName && (
        <span className="quiet">
          {' '}
          in <bdi>{line.groupName}</bdi>
        </span>
      )}
      {line.reason && <p className="caption words">{line.reason}</p>}
    </>
  );
}

export function describeReversal({ kind, coins }: LedgerLine) {
  const amount = Math.abs(coins) === 1 ? '1 coin' : `${Math.abs(coins).toLocaleString()} coins`;
  if (kind === 'gift') {
    return `The giver gets ${amount} back, and the recipient's gifts received fall by as much.`;
  }
  if (kind === 'claim') return `This account gives ${amount} back to whoever sent the lucky bag.`;
  return `This account ${coins < 0 ? 'gets' : 'loses'} ${amount}. No money moves: only the store can do that.`;
}

import { junk, newLeg, type World } from '../world';
import { CONTACTS, members, row, users } from './row';

const IN_CALL = members('ok', 'CALL_OVER');
const call = ({ callId }: World) => ({ callId });

export const callRows = [
  row('call.relay', users('CALL_OVER'), call),
  row('call.join', members('ok'), ({ callId }) => ({ callId, leg: newLeg() })),
  row('call.stay', IN_CALL, call),
  row('call.relay', IN_CALL, call),
  row('call.signal', IN_CALL, ({ callId, legId }) => ({ callId, legId, ciphertext: junk(9) })),
  row('call.decline', users('ok'), call),
  row('call.leave', users('ok'), ({ callId, legId }) => ({ callId, legId })),
  // The owner is still in it, although everyone has tried to hang up for her.
  row('call.peek', members('3', '0'), call, ({ size }: { size: number }) => String(size)),
  row(
    'call.list',
    members('1', '0'),
    () => ({}),
    ({ calls }: { calls: unknown[] }) => String(calls.length),
  ),
  row('call.place', members('ok'), ({ groupId }) => ({
    chat: { kind: 'group', id: groupId },
    kind: 'voice',
    leg: newLeg(),
  })),
  row('call.place', CONTACTS, ({ owner }) => ({
    chat: { kind: 'direct', id: owner.userId },
    kind: 'voice',
    leg: newLeg(),
  })),
];

import * as nodeCrypto from 'node:crypto';
import { fromUtf8, toUtf8 } from '@waxwing/shared/bytes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CryptoError } from '../errors';
import { createNodePrimitives } from '../node-primitives';
import { decodeMessage, encodeMessage } from './message';
import { EMPTY_VAULT, restock } from './prekeys';
import { MAX_CHAIN_LENGTH, MAX_SKIPPED_KEYS, SKIPPED_KEY_TURNS } from './ratchet';
import {
  beginSession,
  canSend,
  MAX_SESSIONS,
  openMessage,
  retireSessions,
  sealMessage,
} from './sessions';

const primitives = createNodePrimitives(nodeCrypto);

/** As the store would give it back, and frozen, so that any change in place throws. */
const saved = (state) => JSON.parse(JSON.stringify(state), (_, value) => Object.freeze(value));

async function install() {
  const signing = await primitives.generateSigningKeys();
  const agreement = await primitives.generateAgreementKeys();
  const stock = { signedId: 0, highestId: 0, oneTimeCount: 0 };
  return {
    own: { signing, agreement },
    public: { signingKey: signing.publicKey, agreementKey: agreement.publicKey },
    ...(await restock(primitives, EMPTY_VAULT, { signingKeys: signing, stock, now: 0 })),
  };
}

const installs = await Promise.all([install(), install(), install()]);

function side(self, other, { oneTimePrekeys = true } = {}) {
  const parties = { own: self.own, peer: other.public };
  const unclaimed = oneTimePrekeys ? [...other.upload.oneTime] : [];
  return {
    state: saved({ sessions: [], vault: self.vault }),
    async begin(bundle = { signed: other.upload.signed, oneTime: unclaimed.shift() }) {
      const sessions = await beginSession(primitives, this.state.sessions, parties, bundle);
      this.state = saved({ ...this.state, sessions });
    },
    async seal(text) {
      if (!canSend(this.state.sessions)) await this.begin();
      const result = await sealMessage(primitives, this.state.sessions, 'route', toUtf8(text));
      this.state = { ...this.state, sessions: saved(result.sessions) };
      return result.sealed;
    },
    async open(sealed, context = 'route') {
      const opening = openMessage(primitives, this.state, parties, context, sealed);
      const { plaintext, ...state } = await opening;
      this.state = saved(state);
      return fromUtf8(plaintext);
    },
  };
}

const pair = (options) => [
  side(installs[0], installs[1], options),
  side(installs[1], installs[0], options),
];

async function converse(ana, ben, rounds = 1) {
  for (let round = 0; round < rounds; round += 1) {
    expect(await ben.open(await ana.seal('ping'))).toBe('ping');
    expect(await ana.open(await ben.seal('pong'))).toBe('pong');
  }
}

const failsWith = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

describe.each([true, false])('starting a session (one-time prekeys: %s)', (oneTimePrekeys) => {
  it('works from whichever message arrives first', async () => {
    const [ana, ben] = pair({ oneTimePrekeys });
    const [first, second] = [await ana.seal('first'), await ana.seal('second')];
    expect([await ben.open(second), await ben.open(first)]).toEqual(['second', 'first']);
  });

  it('from both sides at once ends in one session', async () => {
    const [ana, ben] = pair({ oneTimePrekeys });
    const [fromAna, fromBen] = [await ana.seal('hi Ben'), await ben.seal('hi Ana')];
    expect([await ben.open(fromAna), await ana.open(fromBen)]).toEqual(['hi Ben', 'hi Ana']);
    await converse(ana, ben);
    expect(ana.state.sessions[0].id).toBe(ben.state.sessions[0].id);
  });

  it('cannot be replayed, even once the session is forgotten', async () => {
    const [ana, ben] = pair({ oneTimePrekeys });
    const first = await ana.seal('first');
    await ben.open(first);
    await failsWith(ben.open(first), 'key-spent');
    for (let count = 0; count < MAX_SESSIONS; count += 1) {
      await ana.begin();
      await converse(ana, ben);
    }
    expect(ben.state.sessions).toHaveLength(MAX_SESSIONS);
    await failsWith(ben.open(first), oneTimePrekeys ? 'unknown-prekey' : 'key-spent');
  });
});

describe('a session', () => {
  it('does not begin from prekeys of another device, or of the other kind', async () => {
    const [ana] = pair();
    const [, { upload: bens }, { upload: strangers }] = installs;
    for (const bundle of [
      { signed: strangers.signed },
      { signed: { ...bens.signed, kemKey: strangers.signed.kemKey } },
      { signed: bens.signed, oneTime: strangers.oneTime[0] },
      { signed: bens.oneTime[0] },
    ]) {
      await failsWith(ana.begin(bundle), 'bad-signature');
    }
  });

  it('refuses a first message that another device sealed', async () => {
    const [, ben] = pair();
    const stranger = side(installs[2], installs[1]);
    await failsWith(ben.open(await stranger.seal('It is Ana')), 'bad-ciphertext');
  });

  it('refuses a message under another context', async () => {
    const [ana, ben] = pair();
    await failsWith(ben.open(await ana.seal('hi'), 'another route'), 'bad-ciphertext');
  });

  it('drops the handshake once answered, and hides the length of short texts', async () => {
    const [ana, ben] = pair();
    await converse(ana, ben);
    const [short, long] = [await ana.seal('k'), await ana.seal('o'.repeat(200))];
    expect(short.ciphertext.length).toBe(long.ciphertext.length);
    expect(short.ciphertext.length).toBeLessThan(400);
  });

  it('shuts out a stolen copy of its state, from the past at once and soon from the future', async () => {
    const [ana, ben] = pair();
    const past = await ana.seal('past');
    await ben.open(past);
    const thief = { ...ben };
    await converse(ana, ben);
    await expect(thief.open(past)).rejects.toThrow(CryptoError);
    await expect(thief.open(await ana.seal('future'))).rejects.toThrow(CryptoError);
  });

  it('opens what follows thousands of lost messages, and keeps few of their keys', async () => {
    const [ana, ben] = pair();
    await converse(ana, ben);
    for (let lost = 1; lost < MAX_CHAIN_LENGTH; lost += 1) await ana.seal('lost');
    const [lastOfChain, beyond] = [await ana.seal('last'), await ana.seal('beyond')];

    expect(await ben.open(beyond)).toBe('beyond');
    expect(await ben.open(lastOfChain)).toBe('last');
    expect(ben.state.sessions[0].ratchet.skipped).toHaveLength(MAX_SKIPPED_KEYS);
    await converse(ben, ana);
  });

  it.each(['index', 'previousLength'])('refuses a huge %s without working on it', async (field) => {
    const [ana, ben] = pair();
    await converse(ana, ben);
    const sealed = await ana.seal('hi');
    const [header, body] = decodeMessage(sealed.ciphertext);
    const ciphertext = encodeMessage({ ...header, [field]: 2 ** 40 }, body);
    await failsWith(ben.open({ ...sealed, ciphertext }), 'too-far-ahead');
  });

  it('still opens but never sends again once it is retired', async () => {
    const [ana, ben] = pair();
    await converse(ana, ben);
    ana.state = { ...ana.state, sessions: retireSessions(ana.state.sessions) };
    expect(await ana.open(await ben.seal('on its way'))).toBe('on its way');
    expect(canSend(ana.state.sessions)).toBe(false);
  });

  it('forgets a skipped key as the conversation moves on', async () => {
    const [ana, ben] = pair();
    const [late, tooLate] = [await ana.seal('late'), await ana.seal('too late')];
    await converse(ana, ben, SKIPPED_KEY_TURNS + 1);
    expect(await ben.open(late)).toBe('late');
    await converse(ana, ben);
    await expect(ben.open(tooLate)).rejects.toThrow(CryptoError);
  });
});

describe('over a network that loses, reorders, repeats and alters', () => {
  const step = fc.record({
    action: fc.constantFrom('send', 'send', 'deliver', 'deliver', 'lose', 'repeat', 'alter'),
    from: fc.constantFrom(0, 1),
    pick: fc.nat(),
    bit: fc.nat(),
  });

  function flip(sealed, bit) {
    const field = bit % 10 === 0 ? 'nonce' : 'ciphertext';
    const position = (bit >> 3) % sealed[field].length;
    const flipped = sealed[field][position] ^ (1 << (bit % 8));
    return { ...sealed, [field]: sealed[field].with(position, flipped) };
  }

  async function play(steps) {
    const sides = pair();
    const lanes = sides.map((writer, from) => ({
      writer,
      reader: sides[1 - from],
      waiting: [],
      delivered: [],
    }));
    for (const [number, { action, from, pick, bit }] of steps.entries()) {
      const { writer, reader, waiting, delivered } = lanes[from];
      const pool = action === 'repeat' ? delivered : waiting;
      const chosen = pool[pick % pool.length];
      if (action === 'send' || !chosen) {
        waiting.push({ text: `${number}`, sealed: await writer.seal(`${number}`) });
      } else if (action === 'repeat') {
        await expect(reader.open(chosen.sealed)).rejects.toThrow(CryptoError);
      } else if (action === 'alter') {
        await expect(reader.open(flip(chosen.sealed, bit))).rejects.toThrow(CryptoError);
      } else {
        waiting.splice(waiting.indexOf(chosen), 1);
        if (action === 'lose') continue;
        expect(await reader.open(chosen.sealed)).toBe(chosen.text);
        delivered.push(chosen);
      }
    }
    for (const { reader, waiting } of lanes) {
      for (const { text, sealed } of waiting) expect(await reader.open(sealed)).toBe(text);
    }
  }

  it('each intact message opens once, and a failed open changes nothing', () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), play), {
      seed: 1,
      numRuns: 40,
    }));
});

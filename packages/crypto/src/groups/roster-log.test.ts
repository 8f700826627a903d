import * as nodeCrypto from 'node:crypto';
import { toBase64 } from '@waxwing/shared/bytes';
import { CLAIM_WAIT_MS } from '@waxwing/shared/groups/limits';
import { checkpoint as checkpointSchema } from '@waxwing/shared/groups/roster';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createNodePrimitives } from '../node-primitives';
import { belongsToLineage, openCheckpoint } from './checkpoint';
import { signEntry } from './entry';
import { draftFounding } from './founding';
import { beginLog, extendLog } from './roster-log';
import { checkpointDue, snapshotDigest } from './rules/snapshot';
import { generateSeatKeys, seatIdOf, sponsorSeat } from './seat';
import { SeatMap } from './seat-map';

const primitives = createNodePrimitives(nodeCrypto);
const randomDigest = () => toBase64(primitives.randomBytes(32));
const keyOf = ({ keys }) => toBase64(keys.publicKey);
const trusted = (member) => ({ seatId: member.seatId, signingKey: keyOf(member) });
const newKey = (type, ...people) => ({
  type,
  commitment: randomDigest(),
  newcomers: people.map(({ newcomer }) => newcomer),
});
const codeOf = (attempt) =>
  attempt.then(
    () => 'accepted',
    (error) => error.code ?? Promise.reject(error),
  );

/** A log as a server would keep it. */
class Log {
  seats = new SeatMap();
  entries = [];
  lineage = [];
  now = 1;

  static async found(memberCap = 100) {
    const log = new Log();
    const founding = await draftFounding(primitives, { name: 'Birders', memberCap });
    const logged = { index: 0, at: log.now, entry: founding.submission.entry };
    log.keep(logged, await beginLog(primitives, founding.groupId, logged));
    log.owner = { seatId: logged.entry.author, keys: founding.seatKeys.signing };
    log.link = { keys: await primitives.generateSigningKeys() };
    await log.write(log.owner, { type: 'links', add: keyOf(log.link), revoke: [] });
    return log;
  }

  keep(logged, outcome) {
    this.roster = outcome.roster;
    this.seats.apply(outcome);
    this.entries.push(logged);
    if (belongsToLineage(logged.entry, outcome)) this.lineage.push(logged.entry);
  }

  async append(entry) {
    const logged = { index: this.roster.index + 1, at: ++this.now, entry };
    this.keep(logged, await extendLog(primitives, this, logged));
  }

  sign = (author, change) => signEntry(primitives, this.roster, author, change);
  write = async (author, change) => this.append(await this.sign(author, change));
  seat = async ({ seatId }) => (await this.seats.find([seatId]))[0];

  async applicant(sponsor = this.link) {
    const seatKeys = await generateSeatKeys(primitives);
    const voucher = sponsor.seatId ? { seat: sponsor.seatId } : { link: keyOf(sponsor) };
    const { groupId } = this.roster;
    const { newcomer } = await sponsorSeat(primitives, groupId, { ...sponsor, voucher }, seatKeys);
    const seatId = await seatIdOf(primitives, newcomer.signingKey);
    return { seatId, keys: seatKeys.signing, newcomer };
  }

  async admit(sponsor = this.link) {
    const person = await this.applicant(sponsor);
    await this.write(sponsor.seatId ? sponsor : this.owner, newKey('step', person));
    return person;
  }

  async withNewKey(member, type) {
    const renewed = { ...member, keys: await primitives.generateSigningKeys() };
    await this.write(type === 'startOver' ? renewed : member, { type, signingKey: keyOf(renewed) });
    return renewed;
  }

  async checkpoint(admin) {
    while (!checkpointDue(this.roster)) await this.write(admin, newKey('rekey'));
    const snapshot = { roster: this.roster, seats: await this.seats.all(), lineage: this.lineage };
    await this.write(admin, { type: 'checkpoint', digest: await snapshotDigest(primitives, this) });
    const sent = JSON.stringify({ ...snapshot, signed: this.entries.at(-1) });
    return checkpointSchema.parse(JSON.parse(sent));
  }
}

let log, owner, admin, member, other;

beforeEach(async () => {
  log = await Log.found();
  owner = log.owner;
  [admin, member, other] = [await log.admit(), await log.admit(), await log.admit()];
  await log.write(owner, { type: 'appoint', ...trusted(admin), role: 'admin' });
});

const approveJoins = () => log.write(owner, { type: 'settings', settings: { approveJoins: true } });

describe('rights', () => {
  const ADMIN = ['ADMINS_ONLY', 'accepted'];
  const OWNER = [expect.stringMatching(/_ONLY$/), 'OWNER_ONLY', 'accepted'];

  it.each([
    ['renaming', () => ({ type: 'settings', settings: { name: 'New' } }), ADMIN],
    ['muting', () => ({ type: 'mute', seatId: other.seatId, durationMs: 1 }), ADMIN],
    ['removing', () => ({ type: 'remove', seatIds: [other.seatId] }), ADMIN],
    ['making a link', () => ({ type: 'links', add: randomDigest(), revoke: [] }), ADMIN],
    ['describing', () => ({ type: 'describe', text: '', key: '' }), ADMIN],
    ['deleting a post', () => ({ type: 'deletePost', postId: nodeCrypto.randomUUID() }), ADMIN],
    ['a step for nobody', () => newKey('step'), ADMIN],
    ['protection', () => ({ type: 'settings', settings: { protection: true } }), OWNER],
    ['anonymous chat', () => ({ type: 'settings', settings: { anonymousAllowed: true } }), OWNER],
    ['appointing', () => ({ type: 'appoint', ...trusted(other), role: 'admin' }), OWNER],
    ['demoting', () => ({ type: 'demote', seatId: admin.seatId }), OWNER],
    ['wiping', () => ({ type: 'wipe' }), OWNER],
    ['dissolving', () => ({ type: 'dissolve' }), OWNER],
  ])('takes the right role for %s', async (_, change, verdicts) => {
    const heard = [];
    for (const author of [member, admin, owner].slice(0, verdicts.length)) {
      heard.push(await codeOf(log.write(author, change())));
    }
    expect(heard).toEqual(verdicts);
  });

  it('lets nobody mute or remove an equal or a superior', async () => {
    for (const { seatId } of [admin, owner]) {
      expect(await codeOf(log.write(admin, { type: 'remove', seatIds: [seatId] }))).toBe(
        'OUTRANKED',
      );
      expect(await codeOf(log.write(admin, { type: 'mute', seatId, durationMs: 0 }))).toBe(
        'OUTRANKED',
      );
    }
  });

  it("lets the server pass a deleted owner's place to an admin, and to nobody else", async () => {
    const vacate = ({ seatId: author }, { seatId: heirId }) =>
      codeOf(
        log.append({
          version: 1,
          author,
          previous: log.roster.hash,
          change: { type: 'vacate', heirId },
        }),
      );
    expect(await vacate(owner, member)).toBe('BAD_ENTRY');
    expect(await vacate(member, admin)).toBe('BAD_ENTRY');
    expect(await vacate(owner, admin)).toBe('accepted');
  });

  it("appoints only a seat's present key, which is what a joiner will trust", async () => {
    const change = { type: 'appoint', ...trusted(other), signingKey: keyOf(member), role: 'admin' };
    expect(await codeOf(log.write(owner, change))).toBe('BAD_ENTRY');
  });

  it('makes a rekey due when someone leaves a small group', async () => {
    await log.write(other, { type: 'leave' });
    expect(log.roster.rekeyDue).toBe(true);
  });

  it('lets a provisional seat do nothing with the keys that its maker knows', async () => {
    const invitee = await log.admit(member);
    const appointment = { type: 'appoint', ...trusted(invitee), role: 'admin' };
    expect(await codeOf(log.write(invitee, newKey('rekey')))).toBe('MEMBER_NOT_READY');
    expect(await codeOf(log.write(owner, appointment))).toBe('MEMBER_NOT_READY');

    const settled = await log.withNewKey(invitee, 'accept');
    expect(await codeOf(log.write(invitee, { type: 'leave' }))).toBe('BAD_ENTRY');
    await log.write(owner, { type: 'remove', seatIds: [member.seatId] });
    expect(await log.seat(settled)).toBeDefined();
  });
});

describe('the chain', () => {
  it('refuses an entry that is altered, signed by another seat or meant for another group', async () => {
    const change = { type: 'settings', settings: { name: 'New' } };
    const entry = await log.sign(admin, change);
    const elsewhere = { ...log.roster, groupId: nodeCrypto.randomUUID() };
    for (const forged of [
      { ...entry, change: { ...change, settings: { name: 'Other' } } },
      await log.sign({ seatId: admin.seatId, keys: member.keys }, change),
      await signEntry(primitives, elsewhere, admin, change),
      { ...entry, signature: undefined },
    ]) {
      expect(await codeOf(log.append(forged))).toBe('BAD_ENTRY');
    }
  });

  it('refuses every earlier entry when it is played again', async () => {
    await log.withNewKey(await log.admit(member), 'accept');
    await log.write(other, { type: 'leave' });
    for (const { entry } of [...log.entries]) {
      expect(await codeOf(log.append(entry))).not.toBe('accepted');
    }
  });

  it('refuses an entry that is dated back, as to before a mute or into a claim', async () => {
    log.now = log.roster.at - 1;
    expect(await codeOf(log.write(owner, { type: 'wipe' }))).toBe('BAD_ENTRY');
  });

  it('does not take the founding of one group for that of another', async () => {
    const [founding] = (await Log.found()).entries;
    expect(await codeOf(beginLog(primitives, log.roster.groupId, founding))).toBe('BAD_ENTRY');
  });
});

describe('admission', () => {
  it('refuses a seat for which no open link has signed', async () => {
    const invented = await log.applicant({ keys: await primitives.generateSigningKeys() });
    const borrowed = { newcomer: { ...invented.newcomer, voucher: member.newcomer.voucher } };
    const late = await log.applicant();
    for (const person of [invented, borrowed, member]) {
      expect(await codeOf(log.write(owner, newKey('step', person)))).toBe('BAD_ENTRY');
    }
    await log.write(owner, { type: 'links', revoke: [keyOf(log.link)] });
    expect(await codeOf(log.write(owner, newKey('step', late)))).toBe('BAD_ENTRY');
  });

  it('refuses a seat for which a provisional one has signed', async () => {
    const person = await log.applicant(await log.admit(member));
    expect(await codeOf(log.write(owner, newKey('step', person)))).toBe('BAD_ENTRY');
  });

  it('lets the holder of a link seat themselves by a rekey, but not by a step', async () => {
    const person = await log.applicant();
    expect(await codeOf(log.write(person, newKey('step', person)))).toBe('NOT_A_MEMBER');
    expect(await codeOf(log.write(person, newKey('rekey', person)))).toBe('accepted');
  });

  it('needs an admin for every join once joins are approved', async () => {
    await approveJoins();
    const [byLink, byContact] = [await log.applicant(), await log.applicant(member)];
    expect(await codeOf(log.write(byLink, newKey('rekey', byLink)))).toBe('ADMINS_ONLY');
    expect(await codeOf(log.write(member, newKey('step', byContact)))).toBe('ADMINS_ONLY');
    expect(await codeOf(log.write(admin, newKey('step', byLink, byContact)))).toBe('accepted');
  });

  it('keeps a rekey due through a step', async () => {
    await log.write(admin, { type: 'remove', seatIds: [other.seatId] });
    await log.admit();
    expect(log.roster.rekeyDue).toBe(true);
    await log.write(member, newKey('rekey'));
    expect(log.roster.rekeyDue).toBe(false);
  });
});

describe('starting over', () => {
  const rename = (author) => codeOf(log.write(author, { type: 'settings', settings: {} }));
  const confirm = (by, whom) => codeOf(log.write(by, { type: 'confirm', ...trusted(whom) }));

  it('suspends a role until another admin confirms the key', async () => {
    const returned = await log.withNewKey(owner, 'startOver');
    expect(await rename(returned)).toBe('ADMINS_ONLY');
    expect(await confirm(member, returned)).toBe('ADMINS_ONLY');
    expect(await confirm(admin, returned)).toBe('accepted');
    expect(await rename(returned)).toBe('accepted');
  });

  it('gives the role back after 48 hours, counted from the latest new key', async () => {
    await log.withNewKey(owner, 'startOver');
    log.now += CLAIM_WAIT_MS;
    const returned = await log.withNewKey(owner, 'startOver');
    expect(await confirm(returned, returned)).toBe('ADMINS_ONLY');
    log.now += CLAIM_WAIT_MS;
    expect(await confirm(returned, returned)).toBe('accepted');
  });

  it('lets only an admin veto', async () => {
    await log.withNewKey(owner, 'startOver');
    const veto = { type: 'veto', seatId: owner.seatId };
    expect(await codeOf(log.write(member, veto))).toBe('ADMINS_ONLY');
  });

  it('lets a seat that awaits the key not make one of its own', async () => {
    await approveJoins();
    const keyless = await log.withNewKey(member, 'startOver');
    expect(await codeOf(log.write(keyless, newKey('rekey')))).toBe('MEMBER_NOT_READY');
  });

  it('keeps a veto through waiting and through starting over again', async () => {
    await log.withNewKey(owner, 'startOver');
    await log.write(admin, { type: 'veto', seatId: owner.seatId });
    const usurper = await log.withNewKey(owner, 'startOver');
    log.now += CLAIM_WAIT_MS;
    expect(await confirm(usurper, usurper)).toBe('ADMINS_ONLY');
  });

  it('lets the old key take the seat back', async () => {
    const usurper = await log.withNewKey(await log.withNewKey(owner, 'startOver'), 'startOver');
    expect(await codeOf(log.withNewKey(usurper, 'reclaim'))).toBe('BAD_ENTRY');
    expect(await rename(await log.withNewKey(owner, 'reclaim'))).toBe('accepted');
    expect(await rename(usurper)).toBe('BAD_ENTRY');
  });
});

describe('checkpoints', () => {
  const open = (checkpoint) => openCheckpoint(primitives, log.roster.groupId, checkpoint);

  it('traces the signer to the founder, through transfers and new keys', async () => {
    await log.write(owner, { type: 'appoint', ...trusted(member), role: 'owner' });
    await log.write(owner, { type: 'leave' });
    const checkpoint = await log.checkpoint(await log.withNewKey(member, 'replaceKey'));
    expect(checkpoint.lineage).toHaveLength(4);
    expect(await open(checkpoint)).toEqual({ roster: log.roster, proven: true });
  });

  it('takes none from an ordinary member', async () => {
    expect(await codeOf(log.checkpoint(member))).toBe('ADMINS_ONLY');
  });

  it('refuses a snapshot with a seat added or promoted', async () => {
    const checkpoint = await log.checkpoint(admin);
    const extra = { id: nodeCrypto.randomUUID(), signingKey: randomDigest(), role: 'member' };
    const promoted = checkpoint.seats.map((seat) => ({ ...seat, role: 'admin' }));
    for (const seats of [[...checkpoint.seats, extra], promoted]) {
      expect(await codeOf(open({ ...checkpoint, seats }))).toBe('BAD_ENTRY');
    }
  });

  it('refuses one whose signer is an admin only by its own account', async () => {
    const seat = { ...(await log.seat(member)), role: 'owner' };
    log.seats.apply({ joined: [], changed: [seat], departed: [] });
    expect(await codeOf(open(await log.checkpoint(member)))).toBe('BAD_ENTRY');
  });

  it('says so when only the passing of time vouches for the signer', async () => {
    const returned = await log.withNewKey(owner, 'startOver');
    log.now += CLAIM_WAIT_MS;
    await log.write(returned, { type: 'confirm', ...trusted(returned) });
    expect(await open(await log.checkpoint(returned))).toMatchObject({ proven: false });
  });
});

it('keeps one owner, an exact size and one history, whatever anyone tries', async () => {
  const moves = [
    (_, group) =>
      group
        .applicant()
        .then(async (person) => (await group.write(person, newKey('rekey', person)), person)),
    (actor, group) => group.admit(actor),
    ...['accept', 'replaceKey', 'startOver', 'reclaim'].map(
      (type) => (actor, group) => group.withNewKey(actor, type),
    ),
    ...[
      () => ({ type: 'leave' }),
      ({ seatId }) => ({ type: 'remove', seatIds: [seatId] }),
      ({ seatId }) => ({ type: 'demote', seatId }),
      ({ seatId }) => ({ type: 'veto', seatId }),
      (subject) => ({ type: 'confirm', ...trusted(subject) }),
      (subject) => ({ type: 'appoint', ...trusted(subject), role: 'admin' }),
      (subject) => ({ type: 'appoint', ...trusted(subject), role: 'owner' }),
    ].map((change) => (actor, group, subject) => group.write(actor, change(subject))),
  ];
  const turn = fc.tuple(fc.nat(moves.length - 1), fc.nat(), fc.nat());

  const holds = fc.asyncProperty(fc.array(turn, { minLength: 40 }), async (turns) => {
    const group = await Log.found(5);
    const people = [group.owner];
    for (const [move, actor, subject] of turns) {
      const tried = moves[move](
        people[actor % people.length],
        group,
        people[subject % people.length],
      );
      await codeOf(tried.then((person) => person && people.push(person)));
      const seats = await group.seats.all();
      expect(seats.filter(({ role }) => role === 'owner')).toHaveLength(1);
      expect(seats).toHaveLength(Math.min(group.roster.size, 5));
      const makers = seats.flatMap(({ invitedBy }) => invitedBy ?? []);
      expect(await group.seats.find(makers)).toHaveLength(makers.length);
    }

    const replay = new Log();
    const [founding, ...later] = JSON.parse(JSON.stringify(group.entries));
    replay.keep(founding, await beginLog(primitives, group.roster.groupId, founding));
    for (const logged of later) replay.keep(logged, await extendLog(primitives, replay, logged));
    expect(await snapshotDigest(primitives, replay)).toBe(await snapshotDigest(primitives, group));
  });
  await fc.assert(holds, { seed: 20270108, numRuns: 25 });
});

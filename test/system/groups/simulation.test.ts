import { STEP_INTERVAL_MS } from '@waxwing/shared/groups/limits';
import { DAY_MS } from '@waxwing/shared/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allSee, joinByLink, makeGroup, post, seatOf, textsIn } from '../../support/groups';
import { befriend } from '../../support/people';
import { startGroupTests } from './setup';

const SEEDS = (process.env.GROUP_SEEDS ?? '1,2').split(',').map(Number);
const MOVES = 50;

const { server, cast } = await startGroupTests('Ana', 'Ben', 'Cleo', 'Dev', 'Eve', 'Finn');
const [ana, ben, ...others] = cast;
const admins = [ana, ben];
await Promise.all(others.map((other) => befriend(other, ben)));

/** A real group, beside the plainest possible account of who should have read what. */
class World {
  members = new Set(admins);
  away = new Set();
  banned = new Set();
  read = new Map(cast.map((person) => [person, []]));
  queued = new Map(cast.map((person) => [person, []]));
  posts = 0;

  constructor(groupId, link, seed) {
    Object.assign(this, { groupId, link });
    this.dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: MOVES * 10 });
  }

  pick = (choices) => choices[this.dice.pop() % choices.length];
  inside = (people) => people.filter((person) => this.members.has(person));
  outside = (people) => people.filter((person) => !this.members.has(person));
  online = (people) => people.filter((person) => !this.away.has(person));

  async seatOf({ nickname }) {
    const { members } = await ana.messenger.groups.members.page(this.groupId, { search: nickname });
    return members[0].seatId;
  }

  async post(author = this.pick(this.online(this.inside(cast)))) {
    const text = `post ${++this.posts}`;
    const anonymous = this.pick([true, false, false]);
    for (const reader of this.members) {
      (this.away.has(reader) ? this.queued : this.read).get(reader).push(text);
    }
    expect(await post(author, this.groupId, text, { anonymous })).toMatchObject({ status: 'sent' });
  }

  async add(admin = this.pick(admins), person = this.pick(this.outside(others))) {
    if (!person) return;
    await admin.messenger.groups.add(this.groupId, [person.userId]);
    this.members.add(person);
    this.banned.delete(person);
  }

  async join() {
    const welcome = this.online(this.outside(others)).filter((one) => !this.banned.has(one));
    const person = this.pick(welcome);
    if (!person) return;
    await server.skip(STEP_INTERVAL_MS);
    await joinByLink(person, this.link);
    this.members.add(person);
  }

  async leave() {
    const person = this.pick(this.online(this.inside(others)));
    await person?.messenger.groups.leave(this.groupId);
    this.members.delete(person);
  }

  async remove(admin = this.pick(admins), person = this.pick(this.inside(others)), seatId) {
    if (!person) return;
    await admin.messenger.groups.remove(this.groupId, [seatId ?? (await this.seatOf(person))]);
    this.members.delete(person);
    this.banned.add(person);
  }

  async race() {
    const targets = admins.map(() => this.pick(this.inside(others)));
    const seatIds = await Promise.all(targets.map((target) => target && this.seatOf(target)));
    await Promise.all([
      this.add(),
      ...admins.map((admin, turn) => this.remove(admin, targets[turn] ?? null, seatIds[turn])),
      ben.messenger.groups.changeSettings(this.groupId, { name: `After ${this.posts}` }),
    ]);
  }

  depart() {
    const person = this.pick(others);
    person.goOffline();
    this.away.add(person);
  }

  async comeBack(person = this.pick([...this.away])) {
    if (!this.away.delete(person)) return;
    this.read.get(person).push(...this.queued.get(person).splice(0));
    person.goOnline();
    await person.connected();
  }

  async letAWeekPass() {
    await server.skip(8 * DAY_MS);
    for (const lost of this.queued.values()) lost.length = 0;
  }

  async check() {
    const expected = { state: 'active', memberCount: this.members.size };
    await allSee(this.online(this.inside(cast)), this.groupId, expected);
    for (const person of this.online(cast)) {
      await expect
        .poll(() => textsIn(person, this.groupId), { message: person.nickname })
        .toEqual(this.read.get(person));
    }
  }
}

const CHANGES = ['add', 'join', 'join', 'leave', 'remove', 'race', 'depart', 'comeBack'];

it.each(SEEDS)('ends with everyone having read exactly their share (seed %i)', async (seed) => {
  const { groups } = ana.messenger;
  const groupId = await makeGroup(ana, [ben]);
  await groups.appointAdmin(groupId, await seatOf(ben, groupId));
  await groups.changeSettings(groupId, { anonymousAllowed: true });
  const world = new World(groupId, await groups.links.create(groupId), seed);

  for (let move = 1; move <= MOVES; move++) {
    await world[move % 20 === 0 ? 'letAWeekPass' : world.pick(CHANGES)]();
    await world.post(world.pick(admins));
    await world.check();
    await world.post();
    await world.check();
  }
  for (const person of others) await world.comeBack(person);
  await world.post(ana);
  await world.check();
});

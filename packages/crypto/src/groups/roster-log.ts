import type { Change, ChangeOf, LoggedEntry, RosterEntry } from '@waxwing/shared/groups/entries';
import { getsGroupKey, type Roster, type Seat } from '@waxwing/shared/groups/roster';
import type { Primitives } from '../primitives';
import { chainHash, entryHolds, groupIdOf, isAnchored } from './entry';
import { changeKey, makerOf, seatsFor } from './rules/arrivals';
import { leave, remove, vacate } from './rules/departures';
import * as moderation from './rules/moderation';
import { demand, type Effect, type GroupState, type Scene } from './rules/scene';
import * as seatKeys from './rules/seat-keys';
import { checkpoint } from './rules/snapshot';
import { seatIdOf } from './seat';

// The one set of checks on the log. The server runs it before it stores an entry, and every
// member runs it again. A refused entry throws a Refusal and changes nothing.

/** The roster after an entry, and what the caller must now do to its seats. */
export interface Outcome {
  roster: Roster;
  joined: Seat[];
  changed: Seat[];
  departed: Seat[];
}

type LaterType = Exclude<Change['type'], 'found'>;

const RULES: {
  [Type in LaterType]: (scene: Scene, change: ChangeOf<Type>) => Effect | Promise<Effect>;
} = {
  step: changeKey,
  rekey: changeKey,
  accept: seatKeys.accept,
  replaceKey: seatKeys.replaceKey,
  startOver: seatKeys.startOver,
  reclaim: seatKeys.reclaim,
  confirm: seatKeys.confirm,
  veto: seatKeys.veto,
  appoint: moderation.appoint,
  demote: moderation.demote,
  mute: moderation.mute,
  settings: moderation.changeSettings,
  links: moderation.changeLinks,
  describe: moderation.describe,
  deletePost: moderation.deletePost,
  wipe: moderation.wipe,
  dissolve: moderation.dissolve,
  remove,
  leave,
  vacate,
  checkpoint,
};

const runRule = <Type extends LaterType>(type: Type, scene: Scene, change: ChangeOf<Type>) =>
  RULES[type](scene, change);

const OPEN_TO_ALL: LaterType[] = ['startOver', 'leave', 'vacate'];
const OPEN_TO_PROVISIONAL: LaterType[] = [...OPEN_TO_ALL, 'accept'];
const OPEN_TO_KEYLESS: LaterType[] = [...OPEN_TO_ALL, 'replaceKey', 'reclaim', 'confirm'];

const signaturesIn = ({ change }: RosterEntry): number =>
  1 + ('newcomers' in change ? change.newcomers.length : 0);

export async function beginLog(
  primitives: Primitives,
  groupId: string,
  logged: LoggedEntry,
): Promise<Outcome> {
  const { index, at, entry } = logged;
  const { author, change } = entry;
  demand(index === 0 && change.type === 'found', 'BAD_ENTRY');
  const { name, memberCap, signingKey, commitment } = change;
  demand(groupId === (await groupIdOf(primitives, change)), 'BAD_ENTRY');
  demand(author === (await seatIdOf(primitives, signingKey)), 'BAD_ENTRY');
  demand(await entryHolds(primitives, groupId, signingKey, entry), 'BAD_ENTRY');
  const hash = await chainHash(primitives, null, logged);
  const roster: Roster = {
    groupId,
    index,
    hash,
    at,
    size: 1,
    memberCap,
    settings: {
      name,
      protection: false,
      anonymousAllowed: false,
      approveJoins: false,
      onlyAdminsPost: false,
      slowModeMs: 0,
      lifetimeMs: 0,
    },
    links: [],
    key: { index, id: hash, commitment },
    rekeyDue: false,
    sinceCheckpoint: 1,
    dissolved: false,
  };
  return { roster, joined: [{ id: author, signingKey, role: 'owner' }], changed: [], departed: [] };
}

/** Someone who came by link and found nobody online writes the rekey that seats them. */
async function findAuthor(primitives: Primitives, { seats }: GroupState, entry: RosterEntry) {
  const [seated] = await seats.find([entry.author]);
  if (seated || entry.change.type !== 'rekey') return seated;
  const byLink = entry.change.newcomers.filter((newcomer) => !makerOf(newcomer));
  return (await seatsFor(primitives, byLink)).find(({ id }) => id === entry.author);
}

function signerOf(author: Seat, change: Change): string | undefined {
  if (change.type === 'startOver') return change.signingKey;
  return change.type === 'reclaim' ? author.claim?.oldKey : author.signingKey;
}

async function authenticate(primitives: Primitives, group: GroupState, entry: RosterEntry) {
  const author = await findAuthor(primitives, group, entry);
  demand(author, 'NOT_A_MEMBER');
  if (entry.change.type === 'vacate') return author;
  const signer = signerOf(author, entry.change);
  const signed = signer && (await entryHolds(primitives, group.roster.groupId, signer, entry));
  demand(signed, 'BAD_ENTRY');
  return author;
}

export async function extendLog(
  primitives: Primitives,
  group: GroupState,
  logged: LoggedEntry,
): Promise<Outcome> {
  const { roster, seats } = group;
  const { index, at, entry } = logged;
  const { change } = entry;
  demand(!roster.dissolved, 'DISSOLVED');
  demand(change.type !== 'found' && index === roster.index + 1 && at > roster.at, 'BAD_ENTRY');
  demand(!isAnchored(change) || entry.previous === roster.hash, 'STALE_ROSTER');

  const author = await authenticate(primitives, group, entry);
  demand(!author.invitedBy || OPEN_TO_PROVISIONAL.includes(change.type), 'MEMBER_NOT_READY');
  demand(getsGroupKey(author) || OPEN_TO_KEYLESS.includes(change.type), 'MEMBER_NOT_READY');

  const effect = await runRule(change.type, { primitives, roster, seats, author, at }, change);
  const { joined = [], changed = [], departed = [] } = effect;
  const hash = await chainHash(primitives, roster.hash, logged);
  const next: Roster = {
    ...roster,
    index,
    hash,
    at,
    size: roster.size + joined.length - departed.length,
    key: 'commitment' in change ? { index, id: hash, commitment: change.commitment } : roster.key,
    sinceCheckpoint: roster.sinceCheckpoint + signaturesIn(entry),
    ...effect.roster,
  };
  return { roster: next, joined, changed, departed };
}

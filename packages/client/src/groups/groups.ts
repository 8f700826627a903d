import { draftFounding } from '@waxwing/crypto/groups/founding';
import { drawAlias, foundGroup, muteAlias } from '@waxwing/shared/groups/endpoints';
import { MEMBER_CAP } from '@waxwing/shared/groups/limits';
import { checkGroupName } from '@waxwing/shared/groups/typed';
import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit';
import type { Core } from '../core';
import type { Devices } from '../devices/devices';
import { addContacts } from './adding';
import { enact } from './amend';
import { createChannel } from './channel';
import type { GroupContext } from './context';
import { handOverAll, secureSeats, shareKeys } from './every-group';
import { createJoining } from './joining';
import { keepKeys, receiveKeyLetters } from './key-letters';
import { holdSeatKeys } from './keyring';
import { createLinks } from './links';
import { createMembers } from './members';
import { createModeration } from './moderation';
import { eraseOneUseKeysWithPosts, receiveOneUseKeys } from './one-use-keys';
import { readProfiles } from './profiles';
import { createRequests } from './requests';
import { WarmSeats } from './stored-seats';
import { Upkeep } from './upkeep';
import { readGroup } from './view';
import { Waiting } from './waiting';

export type Groups = ReturnType<typeof createGroups>['groups'];

const lockPerGroup = () => memoize<(groupId: string) => Mutex>(() => new Mutex());

async function found(context: GroupContext, typedName: string, memberCap: number) {
  const terms = { name: checkGroupName(typedName), memberCap };
  const { groupId, seatKeys, submission } = await draftFounding(context.parts.primitives, terms);
  await keepKeys(context, groupId, holdSeatKeys(seatKeys, context.now()));
  await context.api.call(foundGroup, submission);
  await context.waiting.forLog(groupId, 0);
  return groupId;
}

export function createGroups(core: Core, devices: Devices) {
  const context: GroupContext = {
    ...core,
    devices,
    waiting: new Waiting(core),
    warmSeats: new WarmSeats(),
    readingLock: lockPerGroup(),
    choreLock: lockPerGroup(),
    keyLock: lockPerGroup(),
  };
  const upkeep = new Upkeep(context);
  receiveKeyLetters(context, upkeep.soon);
  receiveOneUseKeys(core);
  eraseOneUseKeysWithPosts(core);

  const groups = {
    get: (groupId: string) => readGroup(core, groupId),
    profiles: (groupId: string, seatIds: string[]) => readProfiles(core, groupId, seatIds),

    create: (name: string, memberCap = MEMBER_CAP) => found(context, name, memberCap),
    add: (groupId: string, userIds: string[]) => addContacts(context, groupId, userIds),
    leave: (groupId: string) => enact(context, groupId, { type: 'leave' }),
    ...createModeration(context),

    /** The number that my anonymous posts carry today. */
    myAlias: (groupId: string) => core.api.call(drawAlias, { groupId }),
    muteAlias: (groupId: string, post: { alias: number; sentAt: number }, durationMs: number) =>
      core.api.call(muteAlias, { groupId, ...post, durationMs }),
    unmuteAlias: (groupId: string, post: { alias: number; sentAt: number }) =>
      core.api.call(muteAlias, { groupId, ...post, durationMs: 0 }),

    shareKeys: () => shareKeys(context),
    secureSeats: () => secureSeats(context),
    handOverAll: () => handOverAll(context),

    members: createMembers(core),
    links: createLinks(context),
    joining: createJoining(context),
    requests: createRequests(context),
  };
  return { groups, channel: createChannel(context, upkeep) };
}

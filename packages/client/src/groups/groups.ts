import { draftFounding } from '@waxwing/crypto/groups/founding';
import {
  declineRequests,
  drawAlias,
  foundGroup,
  listRequests,
  muteAlias,
} from '@waxwing/shared/groups/endpoints';
import { requestsChanged } from '@waxwing/shared/groups/events';
import { MEMBER_CAP } from '@waxwing/shared/groups/limits';
import { checkGroupName } from '@waxwing/shared/groups/typed';
import { Mutex } from 'async-mutex';
import { mapValues, memoize } from 'es-toolkit';
import mitt from 'mitt';
import type { Core } from '../core';
import type { Devices } from '../devices/devices';
import { addContacts, approve } from './admitting';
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
import { WarmSeats } from './stored-seats';
import { Upkeep } from './upkeep';
import { readGroups, type Group } from './view';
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

function createRequests(context: GroupContext) {
  const { api, socket } = context;
  const events = mitt<{ changed: string }>();
  socket.onNotice(requestsChanged, ({ groupId }) => events.emit('changed', groupId));
  return {
    list: (groupId: string) => api.call(listRequests, { groupId }),
    approve: (groupId: string, seatIds: string[]) => approve(context, groupId, seatIds),
    approveAll: (groupId: string) => approve(context, groupId),
    decline: (groupId: string, seatIds: string[]) =>
      api.call(declineRequests, { groupId, seatIds }),
    /** Calls back when a group's list has changed on the server. Returns the way to stop. */
    watch(listener: (groupId: string) => void) {
      events.on('changed', listener);
      return () => events.off('changed', listener);
    },
  };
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
    get: async (groupId: string): Promise<Group | undefined> =>
      (await readGroups(core, [groupId]))[0],
    getMany: (groupIds: readonly string[]) => readGroups(core, groupIds),
    profiles: (groupId: string, seatIds: string[]) => readProfiles(core, groupId, seatIds),
    nicknames: async (groupId: string, seatIds: string[]) =>
      mapValues(await readProfiles(core, groupId, seatIds), ({ nickname }) => nickname),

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

import * as api from '@waxwing/shared/groups/endpoints';
import type { Caller, Context } from '../context';
import { drawAlias, muteAlias } from '../groups/aliases';
import { amendRoster } from '../groups/amend';
import { foundGroup } from '../groups/found';
import { previewLink, requestJoin } from '../groups/joining';
import { readCheckpoint, readLog } from '../groups/log-reader';
import { addMemberAsContact, findMembers, listMembers } from '../groups/members';
import { followGroup, listMemberships } from '../groups/own-groups';
import { proposeContacts } from '../groups/proposing';
import { takeRekeyTurn } from '../groups/rekey-schedule';
import { declineRequests, listRequests, listWaiting, withdrawRequest } from '../groups/requests';
import { findSealingKeys, publishSealingKey } from '../groups/sealing-keys';
import { findKeyPath } from '../groups/seals';
import type { SocketRequests } from '../ws/requests';
import type { Router } from './router';

type Rule<Input, Output> = (context: Context, caller: Caller, input: Input) => Output;

export function serveGroups(router: Router, requests: SocketRequests, context: Context) {
  const by =
    <Input, Output>(rule: Rule<Input, Output>) =>
    (input: Input, caller: Caller) =>
      rule(context, caller, input);
  const byGroupId =
    <Output>(rule: Rule<string, Output>) =>
    ({ groupId }: { groupId: string }, caller: Caller) =>
      rule(context, caller, groupId);

  router.device(api.foundGroup, by(foundGroup));
  router.device(api.writeEntry, by(amendRoster));
  router.device(api.readCheckpoint, by(readCheckpoint));
  router.device(api.readLog, by(readLog));
  router.device(api.listMemberships, by(listMemberships));
  router.device(api.followGroup, byGroupId(followGroup));

  router.device(api.findSealingKeys, by(findSealingKeys));
  router.device(api.publishSealingKey, by(publishSealingKey));
  router.device(api.takeRekeyTurn, by(takeRekeyTurn));
  requests.handle(api.findKeyPath, by(findKeyPath));

  router.device(api.previewLink, by(previewLink));
  router.device(api.requestJoin, by(requestJoin));
  router.device(api.withdrawRequest, byGroupId(withdrawRequest));
  router.device(api.proposeContacts, by(proposeContacts));
  router.device(api.listWaiting, byGroupId(listWaiting));
  router.device(api.listRequests, byGroupId(listRequests));
  router.device(api.declineRequests, by(declineRequests));

  router.device(api.listMembers, by(listMembers));
  router.device(api.findMembers, by(findMembers));
  router.device(api.addMemberAsContact, by(addMemberAsContact));
  router.device(api.drawAlias, byGroupId(drawAlias));
  router.device(api.muteAlias, by(muteAlias));
}

import { EditGroupScreen } from './info/EditGroupScreen';
import { GroupInfoScreen } from './info/GroupInfoScreen';
import { InviteLinkScreen } from './inviting/InviteLinkScreen';
import { JoinRequestsScreen } from './inviting/JoinRequestsScreen';
import { InvitationScreen } from './joining/InvitationScreen';
import { JoiningScreen } from './joining/JoiningScreen';
import { PasteLinkScreen } from './joining/PasteLinkScreen';
import { AddMembersScreen } from './members/AddMembersScreen';
import { MemberScreen } from './members/MemberScreen';
import { MembersScreen } from './members/MembersScreen';
import { NewGroupScreen } from './NewGroupScreen';

export const groupRoutes = {
  NewGroup: NewGroupScreen,
  GroupInfo: GroupInfoScreen,
  EditGroup: EditGroupScreen,
  Members: MembersScreen,
  Member: MemberScreen,
  AddMembers: AddMembersScreen,
  InviteLink: InviteLinkScreen,
  JoinRequests: JoinRequestsScreen,
  PasteLink: PasteLinkScreen,
  Invitation: InvitationScreen,
  Joining: JoiningScreen,
};

import { AddMembersScreen } from './AddMembersScreen';
import { GroupInfoScreen } from './GroupInfoScreen';
import { NewGroupScreen } from './NewGroupScreen';

export const groupRoutes = {
  NewGroup: NewGroupScreen,
  GroupInfo: GroupInfoScreen,
  AddMembers: AddMembersScreen,
};

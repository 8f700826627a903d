import { AddContactScreen } from './AddContactScreen';
import { BlockedScreen } from './BlockedScreen';
import { ContactScreen } from './ContactScreen';
import { SafetyCodeScreen } from './SafetyCodeScreen';

export const contactRoutes = {
  AddContact: AddContactScreen,
  Contact: ContactScreen,
  SafetyCode: SafetyCodeScreen,
  Blocked: BlockedScreen,
};

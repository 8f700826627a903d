import { NewChatScreen } from './NewChatScreen';
import { SearchScreen } from './SearchScreen';

export const chatRoutes = { NewChat: NewChatScreen, Search: SearchScreen };

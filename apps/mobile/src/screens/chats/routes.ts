import { NewChatScreen } from './NewChatScreen';

export const chatRoutes = { NewChat: NewChatScreen };

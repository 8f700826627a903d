import { ConversationScreen } from './ConversationScreen';

export const conversationRoutes = { Conversation: ConversationScreen };

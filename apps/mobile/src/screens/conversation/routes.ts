import { ConversationScreen } from './ConversationScreen';

// From iOS 26 a swipe anywhere goes back. Here it starts a reply, so only the edge may.
export const conversationRoutes = {
  Conversation: { screen: ConversationScreen, options: { fullScreenGestureEnabled: false } },
};

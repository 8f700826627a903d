import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { guardScreen } from './guard-screen';
import { TabBar } from './TabBar';

export const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: guardScreen,
  screens: { Chats: ChatsScreen, Contacts: ContactsScreen, Me: MeScreen },
});

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { LaunchScreen } from '../screens/launch/LaunchScreen';

export const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { Launch: LaunchScreen },
});

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Leaves the screen once its job is done. It waits while another screen, such as a call, is on top,
 * and for the render that lifts `useConfirmLeaving`.
 */
export function useLeaveWhen(isDone: boolean) {
  const navigation = useNavigation();
  const isDue = useIsFocused() && isDone;
  useEffect(() => {
    if (isDue) navigation.goBack();
  }, [navigation, isDue]);
}

import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { groupChat } from '@waxwing/client/groups/shelves';
import { useEffect } from 'react';

/** Once it is given a group, leaves this screen for that group's conversation. */
export function useEnterGroup(groupId: string | undefined) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!groupId || !isFocused) return;
    navigation.dispatch(StackActions.popTo('Conversation', groupChat(groupId)));
  }, [navigation, groupId, isFocused]);
}

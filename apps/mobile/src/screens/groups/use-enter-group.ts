import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { groupChat } from '@waxwing/client/groups/shelves';
import { useEffect } from 'react';

/** Once it is given a group, puts that group's conversation in this screen's place. */
export function useEnterGroup(groupId: string | undefined) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!groupId || !isFocused) return;
    navigation.dispatch(StackActions.replace('Conversation', groupChat(groupId)));
  }, [navigation, groupId, isFocused]);
}

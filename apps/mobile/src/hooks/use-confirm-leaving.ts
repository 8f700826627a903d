import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm, type Confirmation } from '../store/prompt';

/** Asks before Back, a swipe or the hardware button throws away unfinished work. */
export function useConfirmLeaving(
  isUnfinished: boolean,
  words: Pick<Confirmation, 'title' | 'message' | 'action'>,
) {
  const navigation = useNavigation();
  usePreventRemove(isUnfinished, ({ data }) =>
    askToConfirm({
      ...words,
      destructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}

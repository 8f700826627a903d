import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Refusal } from '@waxwing/shared/errors';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useConfirmLeaving } from '../../hooks/use-confirm-leaving';
import { showToast } from '../../store/toast';
import { useUntil } from '../groups/use-until';

/** Sends a form to the operator, says thanks and leaves. Until then it guards what was typed. */
export function useSubmission<Input = void>(
  send: (input: Input) => Promise<void>,
  { hasDraft, thanks }: { hasDraft: boolean; thanks: string },
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = usePlatform();
  const wordTime = useUntil();
  const [isSent, setSent] = useState(false);
  const action = useAction(send, {
    inline: true,
    onSuccess() {
      haptics.play('success');
      showToast(thanks);
      setSent(true);
    },
  });

  useConfirmLeaving(hasDraft && !isSent, t('about.discard', { returnObjects: true }));
  // In an effect, because the guard stands until the next render.
  useEffect(() => {
    if (isSent && isFocused) navigation.goBack();
  }, [navigation, isSent, isFocused]);

  const until = action.cause instanceof Refusal ? action.cause.details.until : undefined;
  const error =
    until && action.error
      ? t('about.againAfter', { refusal: action.error, until: wordTime(until) })
      : action.error;
  return { ...action, error };
}

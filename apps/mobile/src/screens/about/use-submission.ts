import { Refusal } from '@waxwing/shared/errors';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useConfirmLeaving } from '../../hooks/use-confirm-leaving';
import { useLeaveWhen } from '../../hooks/use-leave-when';
import { useUntil } from '../../hooks/use-until';
import { showToast } from '../../store/toast';

/** Sends a form to the operator, says thanks and leaves. Until then it guards what was typed. */
export function useSubmission<Input = void>(
  send: (input: Input) => Promise<void>,
  { hasDraft, thanks }: { hasDraft: boolean; thanks: string },
) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const wordTime = useUntil();
  const action = useAction(send, {
    inline: true,
    onSuccess() {
      haptics.play('success');
      showToast(thanks);
    },
  });

  useConfirmLeaving(hasDraft && !action.done, t('about.discard', { returnObjects: true }));
  useLeaveWhen(action.done);

  const until = action.cause instanceof Refusal ? action.cause.details.until : undefined;
  const error =
    until && action.error
      ? t('about.againAfter', { refusal: action.error, until: wordTime(until) })
      : action.error;
  return { ...action, error };
}

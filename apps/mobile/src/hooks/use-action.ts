import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { showToast } from '../store/toast';
import { usePlatform } from './services';

interface ActionOptions<Input, Output> {
  onSuccess?: (output: Output, input: Input) => unknown;
  /** The screen shows `error` beside its cause. Otherwise a failure appears as a toast. */
  inline?: boolean;
}

/** Runs something that a person asked for, and tells them in their language if it fails. */
export function useAction<Input = void, Output = unknown>(
  perform: (input: Input) => Promise<Output>,
  { onSuccess, inline }: ActionOptions<Input, Output> = {},
) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError: (cause) => {
      haptics.play('warning');
      if (!inline) showToast(describeError(t, cause), 'failed');
    },
  });
  return {
    run: mutate,
    busy: isPending,
    done: isSuccess,
    error: error ? describeError(t, error) : undefined,
    cause: error,
    reset,
    /** For when the input changes. Unlike `reset`, it does not lose track of a run under way. */
    clearError: () => {
      if (error) reset();
    },
  };
}

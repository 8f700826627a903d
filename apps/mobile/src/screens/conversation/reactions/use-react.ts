import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { closePrompt } from '../../../store/prompt';
import type { MessageProps } from '../bodies/message-type';

/** Reacts from a sheet, and closes it. Choosing my present reaction takes it back. */
export function useReact({ chat, message: { id, reactions } }: MessageProps) {
  const { messages } = useMessenger();
  const react = useAction((emoji: string | undefined) => messages.react(chat, id, emoji));
  return (emoji: string) => {
    react.run(emoji === reactions?.mine ? undefined : emoji);
    closePrompt();
  };
}

import { useFormats } from '../i18n/formats';
import { useMessenger } from './services';

/** Words the end of a mute or of a wait. Which day is today is for the server's clock to say. */
export function useUntil() {
  const { now } = useMessenger();
  const formats = useFormats();
  return (at: number) => formats.deadline(at, now());
}

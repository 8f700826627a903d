import { useAnnouncement } from '../hooks/use-announcement';
import { Text } from './Text';

/** Why something was refused, placed beside its cause and read aloud when it appears. */
export function ErrorText({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <Text role="alert" variant="caption" tone="danger">
      {children}
    </Text>
  );
}

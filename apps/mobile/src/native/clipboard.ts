import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../platform';

export const clipboard: Clipboard = {
  copy: (text) => SystemClipboard.setString(text),
  read: () => SystemClipboard.getString(),
};

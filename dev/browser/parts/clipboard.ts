import type { Clipboard } from '@waxwing/mobile/platform';

export const clipboard: Clipboard = {
  copy: (text) => void navigator.clipboard.writeText(text),
  read: () => navigator.clipboard.readText(),
};

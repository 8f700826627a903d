import type { BagSize } from '@waxwing/shared/wallet/bag';
import { findGiftItem, type GiftItem } from '@waxwing/shared/wallet/gift-items';
import type { TestLogin } from './cast';

export interface Line {
  speaker: TestLogin;
  text: string;
  /** With either of these, the text is its note. */
  gift?: GiftItem;
  bag?: BagSize;
  /** What a sample person says on reading it. */
  answer?: { by: string; text: string };
}

export const DIRECT_CHAT: Line[] = [
  { speaker: 'Mei', text: 'Did you find the paper for the lanterns?' },
  { speaker: 'Noor', text: 'Twelve sheets, red and gold. The shop by the bridge had them.' },
  { speaker: 'Mei', text: 'You are a marvel', gift: findGiftItem('lantern') },
  { speaker: 'Mei', text: 'Come at five and we can fold them together' },
  { speaker: 'Noor', text: 'Five it is. I will bring tea.' },
];

export const GROUP_NAME = 'Night market';

export const GROUP_CHAT: Line[] = [
  {
    speaker: 'Noor',
    text: 'Who is coming on Saturday?',
    answer: { by: 'jonas', text: 'Me, once it is too dark for birds.' },
  },
  {
    speaker: 'Mei',
    text: 'Me! I will bring the lanterns',
    answer: { by: 'amara', text: 'My flight lands at four. Save me one!' },
  },
  { speaker: 'Mei', text: 'Dumplings are on me', bag: { totalCoins: 88, shares: 4 } },
  {
    speaker: 'Noor',
    text: 'East gate at seven, then',
    answer: { by: 'tomas', text: 'The dumpling stall is back, second row on the left' },
  },
];

export const CROWD = {
  name: 'Winter birdwatch',
  description: 'Sightings from all over town. Say where and when, and never give away a nest.',
  size: 300,
};

/** What the newcomers to a filled group say. Equal numbers are the same speaker. */
export const CROWD_CHAT: { speaker: number; text: string; anonymous?: true }[] = [
  { speaker: 0, text: 'Waxwings! About sixty, in the rowans behind the library' },
  { speaker: 1, text: 'Still there? I can be there in ten minutes' },
  { speaker: 0, text: 'Still here, and eating as if the shop were closing' },
  { speaker: 2, text: 'Two goldcrests by the canal this morning, for anyone who likes them small' },
  {
    speaker: 3,
    text: 'Three years of this, and I cannot tell a rook from a crow',
    anonymous: true,
  },
  { speaker: 4, text: 'Bare grey face and baggy trousers: that is your rook' },
  { speaker: 3, text: 'Baggy trousers. I will never forget it now', anonymous: true },
  { speaker: 5, text: 'The path to the north hide is flooded, so bring boots' },
  { speaker: 1, text: 'Got them! My first ever 🎉' },
  { speaker: 6, text: 'Sunday count starts at eight by the boathouse. Beginners are very welcome' },
];

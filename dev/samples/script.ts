import type { TestLogin } from './cast';

export interface Line {
  speaker: TestLogin;
  text: string;
  /** What a sample person says on reading it. */
  answer?: { by: string; text: string };
}

export const DIRECT_CHAT: Line[] = [
  { speaker: 'Mei', text: 'Did you find the paper for the lanterns?' },
  { speaker: 'Noor', text: 'Twelve sheets, red and gold. The shop by the bridge had them.' },
  { speaker: 'Mei', text: 'You are a marvel' },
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
  {
    speaker: 'Noor',
    text: 'East gate at seven, then',
    answer: { by: 'tomas', text: 'The dumpling stall is back, second row on the left' },
  },
];

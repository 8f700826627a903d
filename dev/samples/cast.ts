/** Signed in on the dev page's two phones. */
export const TEST_LOGINS = ['Noor', 'Mei'] as const;
export type TestLogin = (typeof TEST_LOGINS)[number];

export interface SamplePerson {
  nickname: string;
  publicId: string;
  /** Sent to each new contact. */
  greeting: string;
  /** Answers, taken in turn. */
  smallTalk: string[];
  claimsLuckyBags?: boolean;
}

/** Real clients that run inside `npm run dev`. */
export const SAMPLE_PEOPLE: SamplePerson[] = [
  {
    nickname: 'Tomás',
    publicId: 'tomas',
    greeting: 'There you are! I was about to send a pigeon.',
    smallTalk: [
      'Got it. I am on the tram, more in a minute.',
      'Tell me the rest over dumplings.',
      '¡Perfecto! Hasta el sábado.',
    ],
  },
  {
    nickname: 'Amara',
    publicId: 'amara',
    claimsLuckyBags: true,
    greeting: 'Hello from Lagos! It is 31 degrees here, and I am not sorry.',
    smallTalk: [
      'Loud and clear, 5,000 km away.',
      'I will think it over on my walk.',
      'You always know how to make my day.',
    ],
  },
  {
    nickname: 'Jonas',
    publicId: 'jonas',
    greeting: 'Forty waxwings in the rowan this morning. Not one berry left.',
    smallTalk: [
      'Whispering, because I am in the bird hide.',
      'Noted, in pencil, in the rain.',
      'One moment, something just landed.',
    ],
  },
];

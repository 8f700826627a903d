/** Colours that are the same in every theme. */
export const fills = {
  accent: '#F29A6B',
  accentPressed: '#DE8556',
  ink: '#0A1D1C',
  quietInk: '#47352A',
  pine: '#13302E',
  cream: '#F3ECDF',
  gold: '#E9C15A',
  wax: '#B8322A',
  jade: '#6FB7A6',
  call: '#17804D',
  callPressed: '#12683E',
  endCall: '#C8322B',
  /** For small text on `call`, where cream has too little contrast. */
  white: '#FFFFFF',
} as const;

/** The colours of members' names. */
const tiersOnDark = { vip: fills.jade, svip: fills.accent, blackgold: fills.gold };
const tiersOnLight = { vip: '#1F6B5A', svip: '#A03F14', blackgold: '#7A5A00' };

export interface Theme extends Record<keyof typeof tiersOnDark, string> {
  isDark: boolean;
  canvas: string;
  surface: string;
  /** See-through, so that it works over the canvas and over a surface. */
  pressed: string;
  hairline: string;
  text: string;
  quiet: string;
  accent: string;
  danger: string;
}

export const themes = {
  stage: {
    ...tiersOnDark,
    isDark: true,
    canvas: fills.ink,
    surface: fills.pine,
    pressed: '#F3ECDF14',
    hairline: '#294341',
    text: fills.cream,
    quiet: '#A9B3AB',
    accent: fills.accent,
    danger: '#FF8578',
  },
  dark: {
    ...tiersOnDark,
    isDark: true,
    canvas: '#0E1111',
    surface: '#171B1B',
    pressed: '#F3ECDF14',
    hairline: '#292C2B',
    text: fills.cream,
    quiet: '#A19F97',
    accent: fills.accent,
    danger: '#FF8578',
  },
  light: {
    ...tiersOnLight,
    isDark: false,
    canvas: '#F8F2E6',
    surface: '#EDE5D3',
    pressed: '#0A1D1C10',
    hairline: '#D8D3C5',
    text: fills.ink,
    quiet: '#55605B',
    accent: '#A03F14',
    danger: '#B3261E',
  },
} satisfies Record<string, Theme>;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { s: 2, m: 4 } as const;

export const size = { target: 44, control: 48, row: 56, bar: 60, hairline: 1 } as const;

export const motionMs = { quick: 120, calm: 220 } as const;

/** One family a weight: Android finds a font by its file's name, and ignores `fontWeight`. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subtitle: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  strongCaption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} as const;

/**
 * For the scripts that our typeface lacks. Their letters need taller lines, have no capitals,
 * and in Arabic come apart when they are spaced.
 */
export const systemTypeScale = {
  title: { fontWeight: '600', fontSize: 22, lineHeight: 32 },
  subtitle: { fontWeight: '500', fontSize: 17, lineHeight: 25 },
  body: { fontWeight: '400', fontSize: 15, lineHeight: 22 },
  strong: { fontWeight: '500', fontSize: 15, lineHeight: 22 },
  button: { fontWeight: '600', fontSize: 15, lineHeight: 22 },
  caption: { fontWeight: '400', fontSize: 13, lineHeight: 19 },
  strongCaption: { fontWeight: '500', fontSize: 13, lineHeight: 19 },
  small: { fontWeight: '400', fontSize: 11, lineHeight: 16 },
  label: { fontWeight: '500', fontSize: 12, lineHeight: 17 },
} as const satisfies Record<keyof typeof typeScale, object>;

/** How far text in a bar grows with the phone's setting before it would crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

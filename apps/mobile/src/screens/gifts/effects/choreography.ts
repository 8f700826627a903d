import type { PresentContent } from '@waxwing/client/wallet/content';
import { findGiftItem, type GiftItemId } from '@waxwing/shared/wallet/gift-items';
import { drawingOf, LUCKY_BAG } from '../art/drawings';
import { bead, lozenge, paints, spark, type Facet } from '../art/facets';

const SPECKS = {
  bubble: bead(0, 0, 3),
  coin: lozenge(0, 0, 5, 6),
  petal: 'M0-6l4 4-1 6-5 2-2-7z',
  ribbon: 'M-2-5h4v10h-4z',
  spark: spark(0, 0, 6),
};

export interface Choreography {
  facets: Facet[];
  /** What the drawing does once its facets have come together. */
  gesture: 'sway' | 'beat' | 'soar' | 'shake';
  /** How the specks around it move. They take its colours. */
  drift: 'fall' | 'rise' | 'burst';
  speck: string;
  colors: string[];
}

type Moves = [Choreography['gesture'], Choreography['drift'], keyof typeof SPECKS];

const MOVES: Record<GiftItemId, Moves> = {
  berries: ['sway', 'fall', 'bubble'],
  cake: ['beat', 'fall', 'ribbon'],
  crane: ['soar', 'fall', 'petal'],
  crescent: ['sway', 'rise', 'spark'],
  crown: ['beat', 'burst', 'spark'],
  diamond: ['beat', 'burst', 'spark'],
  diya: ['sway', 'rise', 'spark'],
  fir: ['sway', 'fall', 'spark'],
  firework: ['beat', 'burst', 'ribbon'],
  heart: ['beat', 'rise', 'petal'],
  kite: ['soar', 'rise', 'ribbon'],
  koi: ['sway', 'rise', 'bubble'],
  lantern: ['soar', 'rise', 'spark'],
  ring: ['sway', 'burst', 'spark'],
  rocket: ['soar', 'fall', 'spark'],
  rose: ['sway', 'fall', 'petal'],
  tea: ['sway', 'rise', 'petal'],
  toast: ['shake', 'rise', 'bubble'],
};

const BAG_OPENING: Choreography = {
  facets: LUCKY_BAG,
  gesture: 'shake',
  drift: 'burst',
  speck: SPECKS.coin,
  colors: [paints.gold, paints.goldLight, paints.goldShade],
};

export function choreographyOf(content: PresentContent): Choreography {
  if (content.type === 'luckybag') return BAG_OPENING;
  const [gesture, drift, speck] = MOVES[findGiftItem(content.giftItemId)?.id ?? 'cake'];
  const facets = drawingOf(content.giftItemId);
  return { facets, gesture, drift, speck: SPECKS[speck], colors: facets.map(([fill]) => fill) };
}

import { findGiftItem, type GiftItemId } from '@waxwing/shared/wallet/gift-items';
import { bead, lozenge, paints, spark, type Facet } from './facets';

const { accent, accentShade, cream, creamShade, gold, goldLight, goldShade } = paints;
const { ink, jade, jadeShade, quietInk, wax, waxLight, waxShade } = paints;

const GIFTS: Record<GiftItemId, Facet[]> = {
  rose: [
    [jadeShade, 'M48 56h4v42h-4z'],
    [jade, 'M52 84l9-16 20-4-10 16z'],
    [jadeShade, 'M48 92l-7-13-17-3 8 13z'],
    [waxShade, 'M32 8h36l-4 32H36z'],
    [accent, 'M38 10l12-8 12 8-12 20z'],
    [wax, 'M22 14l34 18-6 28-23-15z'],
    [waxLight, 'M78 14l-5 31-23 15-9-6 5-22z'],
    [jade, 'M34 54l16 4 16-4-16 14z'],
  ],
  tea: [
    [jade, lozenge(36, 23, 6, 11)],
    [jadeShade, lozenge(54, 17, 6, 11)],
    [creamShade, 'M74 46h22v15L70 73l1-7 19-9v-5H74z'],
    [cream, 'M12 40h66l-5 28-13 12H30L17 68z'],
    [creamShade, 'M78 40l-5 28-13 12H46l13-12 4-28z'],
    [wax, lozenge(38, 58, 7, 9)],
    [accent, 'M5 83h80l-10 9H15z'],
  ],
  cake: [
    [gold, 'M50 2l6 11-6 7-6-7z'],
    [jade, 'M47 22h6v17h-6z'],
    [accent, 'M27 40h46v21H27z'],
    [cream, 'M26 38h48v8l-8 6-8-6-8 6-8-6-8 6-8-6z'],
    [wax, 'M15 62h70v27H15z'],
    [cream, 'M14 60h72v9l-9 7-9-7-9 7-9-7-9 7-9-7-9 7-9-7z'],
    [gold, 'M6 88h88l-5 7H11z'],
  ],
  lantern: [
    [goldShade, 'M48 0h4v84l5 16H43l5-16z'],
    [wax, 'M34 18h32l20 16v20L66 70H34L14 54V34z'],
    [waxLight, 'M40 18h20l13 16v20L60 70H40L27 54V34z'],
    [accent, 'M46 18h8l5 16v20l-5 16h-8l-5-16V34z'],
    [gold, 'M34 10h32v8H34z'],
    [gold, 'M34 70h32v8H34z'],
  ],
  rocket: [
    [gold, 'M39 76h22l-11 24z'],
    [waxLight, 'M45 76h10l-5 12z'],
    [waxLight, 'M36 44L17 67v16l22-12z'],
    [wax, 'M64 44l19 23v16L61 71z'],
    [cream, 'M38 18h24l4 10v28l-4 18H38l-4-18V28z'],
    [creamShade, 'M50 18h12l4 10v28l-4 18H50z'],
    [accent, 'M50 0l12.4 19H37.6z'],
    [jadeShade, bead(50, 39, 8)],
  ],
  crown: [
    [gold, 'M6 28l24 20 20-30 20 30 24-20-9 48H15z'],
    [goldShade, 'M50 18l20 30 24-20-9 48H50z'],
    [cream, lozenge(50, 11, 5, 6) + lozenge(5, 22, 4, 5) + lozenge(95, 22, 4, 5)],
    [wax, lozenge(50, 58, 8, 11)],
    [accent, 'M15 80h70v10H15z'],
  ],
  berries: [
    [goldShade, 'M49 14h4v14l19 20-3 3-16-17v30h-4V34L32 51l-3-3 20-20z'],
    [jade, 'M52 22L64 6l26-2-14 18z'],
    [jadeShade, 'M50 24L39 10 18 9l12 15z'],
    [wax, bead(28, 55, 17)],
    [accentShade, bead(73, 55, 17)],
    [waxLight, bead(50, 78, 19)],
    [cream, lozenge(22, 49, 3.5) + lozenge(68, 49, 3.5) + lozenge(43, 72, 4)],
  ],
  kite: [
    [creamShade, 'M42 66l2 2-9 15-17 3-9 12-2-2 9-13 17-3z'],
    [accent, 'M80 2L38 16l28 10z'],
    [cream, 'M80 2l10 42-24-18z'],
    [wax, 'M38 16l28 10-24 44z'],
    [jade, 'M90 44L66 26 42 70z'],
    [gold, 'M24 76l9-5 2 21 9-5z'],
    [waxLight, 'M5 84l6-6 6 19 6-6z'],
  ],
  heart: [
    [wax, 'M50 27L36 12H18L4 28v18l46 46 46-46V28L82 12H64z'],
    [waxLight, 'M50 27L36 12H18L4 28v18l46 46z'],
    [accent, 'M18 12h18L26 40 4 28z'],
    [waxShade, 'M96 28v18L50 92l24-52z'],
    [waxLight, 'M64 12h18l-8 28z'],
    [wax, 'M4 46l22-6 24 52z'],
    [cream, spark(24, 27, 9)],
  ],
  crescent: [
    [gold, 'M56 5L32 8 13 24 5 48l7 25 19 17 25 5 22-9 14-17-20 8-21-3-16-14-4-21 8-20z'],
    [goldShade, 'M5 48l7 25 19 17 25 5 22-9 14-17-19 13-25 3-25-13z'],
    [cream, 'M69 20l5 13 14 1-11 9 4 14-12-8-12 8 4-14-11-9 14-1z'],
    [jade, spark(90, 13, 7)],
  ],
  diya: [
    [gold, 'M52 2l13 30-4 13-11 7-11-7-4-13z'],
    [cream, 'M51 24l6 15-7 9-7-9z'],
    [accent, spark(19, 30, 7) + spark(82, 24, 6)],
    [goldShade, 'M36 86h28l6 9H30z'],
    [waxLight, 'M4 56h92L84 76 66 88H34L16 76z'],
    [wax, 'M50 56h46L84 76 66 88H50z'],
    [accent, 'M2 54h96l-4 7H6z'],
    [gold, lozenge(50, 74, 6, 7) + lozenge(31, 71, 4, 5) + lozenge(69, 71, 4, 5)],
  ],
  fir: [
    [accentShade, 'M44 84h12v14H44z'],
    [jade, 'M50 14l20 26H60l20 23H67l22 24H11l22-24H20l20-23H30z'],
    [jadeShade, 'M50 14l20 26H60l20 23H67l22 24H50z'],
    [wax, bead(42, 54, 4.5) + bead(34, 78, 4.5)],
    [cream, bead(56, 37, 3.5) + bead(61, 73, 4.5)],
    [gold, spark(50, 13, 13)],
  ],
  toast: [
    [cream, 'M24 18l23 6-7 31-10 9-6 23 10 6-1 3-26-7 1-3 12 0 6-23-5-13z'],
    [gold, 'M25.5 33H42l-4.5 20-8.5 7-5-10z'],
    [creamShade, 'M76 18l-23 6 7 31 10 9 6 23-10 6 1 3 26-7-1-3H80l-6-23 5-13z'],
    [goldShade, 'M74.5 33H58l4.5 20 8.5 7 5-10z'],
    [accent, spark(50, 10, 10)],
    [jade, lozenge(32, 8, 3) + lozenge(68, 8, 3)],
  ],
  firework: [
    [gold, 'M50 40l-6-26 6-13 6 13zM50 60l6 26-6 13-6-13z'],
    [gold, 'M40 50l-26 6-13-6 13-6zM60 50l26-6 13 6-13 6z'],
    [waxLight, 'M43 43L24 31l-4-11 11 4zM57 57l19 12 4 11-11-4z'],
    [accent, 'M57 43l12-19 11-4-4 11zM43 57L31 76l-11 4 4-11z'],
    [jade, lozenge(11, 11, 4) + lozenge(89, 11, 4) + lozenge(11, 89, 4) + lozenge(89, 89, 4)],
    [cream, lozenge(50, 50, 6)],
  ],
  ring: [
    [gold, 'M50 34H37L18 53v26l19 19h14V88H41L28 75V57l13-13h10V34z'],
    [goldShade, 'M50 34h13l19 19v26L63 98H50V88h9l13-13V57L59 44h-9z'],
    [jade, 'M38 3h24l10 12-22 21-22-21z'],
    [cream, 'M38 3h24l-4 12-8 21-8-21z'],
    [jadeShade, 'M28 15h14l8 21zM58 15h14L50 36z'],
    [cream, spark(85, 22, 8)],
  ],
  crane: [
    [accentShade, 'M42 64L74 6l-2 62z'],
    [creamShade, 'M58 70l41-30-27 46z'],
    [creamShade, 'M17 26l5-1 20 41-10 20z'],
    [cream, 'M32 86l8-24 16-6 16 30z'],
    [accent, 'M36 8l32 50-16 28-12-24z'],
    [cream, 'M36 8l16 78-12-24z'],
    [waxLight, 'M22 25l-3 10L1 43l16-17z'],
  ],
  koi: [
    [jadeShade, lozenge(90, 52, 4) + lozenge(82, 66, 3) + lozenge(18, 14, 3)],
    [accentShade, 'M54 16L30 10l10 22zM74 40l-2 24-16-18z'],
    [accent, 'M29 70L8 94l22-6 20 10-13-28z'],
    [cream, 'M90 8l-2 18-16 18-22 10-11 10-2 10h-8l-3-20 10-24 20-17 18-6z'],
    [creamShade, 'M90 8l-2 18-16 18-22 10-11 10-2 10h-4l1-15 13-14 24-13z'],
    [waxLight, 'M56 13l10-3 8 14-10 10-16-14z'],
    [wax, 'M34 35l14 4-2 12-19 1z'],
    [ink, bead(80, 17, 2.5)],
  ],
  diamond: [
    [gold, 'M24 16h52l21 24-47 54L3 40z'],
    [goldLight, 'M24 16l8 24H3zM50 16l18 24H32z'],
    [goldShade, 'M76 16l21 24H68z'],
    [quietInk, 'M9 43h21l15 41z'],
    [ink, 'M36 43h28L50 86z'],
    [quietInk, 'M70 43h21L55 84z'],
    [cream, spark(88, 13, 10) + spark(14, 76, 6)],
  ],
};

/** For a gift that only a newer app knows. */
const PARCEL: Facet[] = [
  [jadeShade, 'M16 46h68v46H16z'],
  [jade, 'M10 30h80v18H10z'],
  [gold, 'M44 30h12v62H44z'],
  [goldShade, 'M50 30L34 8 22 22zM50 30L66 8l12 14z'],
];

export const LUCKY_BAG: Facet[] = [
  [gold, 'M28 6l14 5 8-7 8 7 14-5-11 22H39z'],
  [gold, 'M39 32h22l25 26v20L72 96H28L14 78V58z'],
  [goldShade, 'M55 32h6l25 26v20L72 96H58l14-18V58z'],
  [cream, 'M34 26h32v8H34z'],
  [wax, lozenge(46, 66, 11, 14)],
];

export function drawingOf(giftItemId: string) {
  const item = findGiftItem(giftItemId);
  return item ? GIFTS[item.id] : PARCEL;
}

import { clamp } from 'es-toolkit';

/** Fits beside the margins of a phone 320 points wide. */
const LONG_SIDE = 232;

/** Room for an error's words, however narrow the photo is. */
const SHORT_SIDE = 140;

/** A photo's size in a chat, known before it has arrived so that nothing jumps. */
export const frameOf = ({ width, height }: { width: number; height: number }) => ({
  width: Math.round(clamp((LONG_SIDE * width) / height, SHORT_SIDE, LONG_SIDE)),
  height: Math.round(clamp((LONG_SIDE * height) / width, SHORT_SIDE, LONG_SIDE)),
});

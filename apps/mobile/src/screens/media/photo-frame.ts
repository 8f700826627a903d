import { clamp } from 'es-toolkit';

/** Fits beside the margins of a phone 320 points wide. */
const MAX_WIDTH = 232;
const MAX_HEIGHT = 288;

/** Room for an error's words, however narrow the photo is. */
const MIN_SIDE = 140;

/** A photo's size in a chat, known before it has arrived so that nothing jumps. */
export const frameOf = ({ width, height }: { width: number; height: number }) => ({
  width: Math.round(clamp((MAX_HEIGHT * width) / height, MIN_SIDE, MAX_WIDTH)),
  height: Math.round(clamp((MAX_WIDTH * height) / width, MIN_SIDE, MAX_HEIGHT)),
});

export const MAX_TEXT_GRAPHEMES = 10_000;

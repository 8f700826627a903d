export const groupErrors = {
  MUTED: [403, 'You are muted in this group.'],
  FULL: [409, 'Group is full'],
} as const;

export const groupErrors = {
  MUTED: 'You are muted in this group.',
  FULL: 'Group is full',
} as const;

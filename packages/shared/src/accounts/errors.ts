export const accountErrors = {
  NOT_A_CONTACT: [403, 'Only contacts can do this.'],
} as const;

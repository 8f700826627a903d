/** The web pages that the server serves, each at `/<name>`. */
export const PAGES = ['terms', 'privacy', 'delete-account', 'backoffice'] as const;
export type PageName = (typeof PAGES)[number];

import type { ConsoleMessage, Page } from 'playwright-core';

/** Chromium logs every refusal by the API and every lost connection, which the app expects. */
export const isApiTraffic = (message: ConsoleMessage) =>
  message.text().startsWith('WebSocket connection to') ||
  (message.text().startsWith('Failed to load resource') &&
    message.location().url.includes('/api/'));

/** Returns a list that grows by each uncaught exception and console error of the page. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isApiTraffic(message)) errors.push(message.text());
  });
  return errors;
}

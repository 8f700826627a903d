import type { Page } from 'playwright-core';
import { expect } from 'vitest';

/** Finds things as a person would, by their names, on the screen in front. */
export function controlsOf({ page }: { page: Page }) {
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true });
  return {
    shown,
    field: (name: string) => page.getByRole('textbox', { name, exact: true }),
    press: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    sees: (text: string | RegExp) =>
      expect.poll(() => shown(text).count(), { message: String(text) }).toBeGreaterThan(0),
  };
}

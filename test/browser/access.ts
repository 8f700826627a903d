import axe from 'axe-core';
import { expect } from 'vitest';
import type { Tab } from '../support/browser/phone';

/** Fails on any axe finding in what the phone shows now, and takes the screen's picture. */
export async function reviewScreen(
  { page, screenshot }: Pick<Tab, 'page' | 'screenshot'>,
  name: string,
) {
  await screenshot(name);
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

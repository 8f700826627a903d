import type { Page } from 'playwright-core';

/** A browser has no setting for text size, so this enlarges the app's rules as they are added. */
export const enlargeText = (page: Page, scale: number) =>
  page.addInitScript((factor) => {
    const sizes = /(?<=(?:font-size|line-height):)[\d.]+(?=px)/g;
    const enlarge = (rule: string) => rule.replace(sizes, (size) => String(Number(size) * factor));
    const sheets = CSSStyleSheet.prototype;
    sheets.insertRule = new Proxy(Reflect.get(sheets, 'insertRule'), {
      apply: (insert, sheet, [rule, index]: [string, number]) =>
        insert.call(sheet, enlarge(rule), index),
    });
  }, scale);

/** Controls that come before the one above them. A chat's inverted list has a test of its own. */
export const orderFaults = (page: Page) =>
  page.evaluate(() => {
    const stops = [...document.querySelectorAll('button, input, textarea, [role][tabindex="0"]')]
      .filter(
        (stop) => !stop.closest('[role=region]') && getComputedStyle(stop).position !== 'absolute',
      )
      .map((stop) => ({ stop, box: stop.getBoundingClientRect() }))
      .filter(({ stop, box }) =>
        stop.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2)),
      );
    return stops.flatMap(({ stop, box }, index) => {
      const before = stops[index - 1]?.box;
      const isAbove =
        before && box.bottom <= before.top && box.left < before.right && before.left < box.right;
      return isAbove ? `out of order: ${stop.ariaLabel ?? stop.textContent}` : [];
    });
  });

/** What axe does not look for: untranslated words, words off the edge, and small controls. */
export const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const untranslated = /\b[A-Z]{3,}_[A-Z_]+\b|\{\{|\$t\(|^[a-z]+(\.[a-z]\w*)+$|undefined|NaN/;
    const controls = 'button, [role=tab], [role=switch], [role=radio], [role=checkbox]';
    const scrollsSideways = ({ parentElement: parent }: Element): boolean =>
      parent !== null && (getComputedStyle(parent).overflowX === 'auto' || scrollsSideways(parent));
    const faults: string[] = [];
    for (const element of document.querySelectorAll(`[dir=auto], ${controls}`)) {
      if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
      const { left, right, width, height } = element.getBoundingClientRect();
      const words = element.ariaLabel ?? element.textContent;
      if (untranslated.test(words)) faults.push(`not translated: ${words}`);
      const isOutside = left < -1 || right > innerWidth + 1;
      if (isOutside && !scrollsSideways(element)) faults.push(`off the edge: ${words}`);
      // Among messages, a control takes taps from around it too, which no box shows.
      const thumb = element.closest('[role=region]') ? 20 : 44;
      if (element.matches(controls) && Math.round(Math.min(width, height)) < thumb) {
        faults.push(`too small for a thumb: ${words}`);
      }
    }
    return faults;
  });

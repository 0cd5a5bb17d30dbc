import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const RAW_TEXT = {
  'a raw id': /\b[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f-]+/,
  'a code': /(?<![\w@./-])[a-z]{2,}(?:_[a-z0-9]+|[A-Z][a-z]+)+(?![\w@]|\.\w)/,
  'an ISO date': /\b\d{4}-\d{2}-\d{2}(?![\d-])/,
  'a missing value': /\b(?:undefined|null|NaN|Invalid Date)\b|\[object |\{\{/,
};

export async function rawText(page: Page): Promise<string[]> {
  const lines = (await page.locator('body').innerText()).split('\n');
  return Object.entries(RAW_TEXT).flatMap(([kind, pattern]) => {
    const line = lines.find((text) => pattern.test(text));
    return line ? `shows ${kind}: ${line.slice(0, 160)}` : [];
  });
}

/** Text and controls that pass the window's edge, unless they are in something that scrolls sideways. */
export const tooWide = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const cutOff = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea, button')].find((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      if (!width || (left > -1 && right < innerWidth + 1)) return false;
      for (let around = element.parentElement; around; around = around.parentElement)
        if (['auto', 'scroll'].includes(getComputedStyle(around).overflowX)) return false;
      return element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    });
    return cutOff ? [`is wider than ${innerWidth} px: ${(cutOff.ariaLabel ?? cutOff.innerText).slice(0, 80)}`] : [];
  });

/** Text that runs out of its own box, or ends in an ellipsis on its first line. */
export const cutText = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto]:not(input, textarea)')]
      .filter((text) => text.clientWidth && text.scrollWidth > text.clientWidth + 1)
      .map((text) => `cuts text at ${innerWidth} px: ${text.innerText.slice(0, 80)}`),
  );

/** Words and amounts that run over from one line to the next. An e-mail address may, having nowhere else to break. */
export const brokenWords = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const faults = new Set<string>();
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (!text.parentElement?.checkVisibility() || text.parentElement.closest('[aria-hidden=true]')) continue;
      for (const { 0: word, index } of (text.nodeValue ?? '').matchAll(/\S*@\S*|[\p{L}\d₱,.:’]+/gu)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = new Set([...range.getClientRects()].filter(({ width }) => width).map(({ top }) => top));
        if (lines.size > 1 && !word.includes('@')) faults.add(`breaks a word at ${innerWidth} px: ${word}`);
      }
    }
    return [...faults];
  });

export async function accessFaults(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'], preload: false, iframes: false });
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

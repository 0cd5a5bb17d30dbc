import type { Page } from '@playwright/test';

/** Enlarges the text and nothing else, as a browser's text-only zoom does. */
export const enlargeText = (page: Page, scale: number) =>
  page.evaluate((by) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]:not([aria-hidden]), input, textarea')];
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { fontSize: `calc(${fontSize} * ${by})`, lineHeight: `calc(${lineHeight} * ${by})` };
    });
    texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
  }, scale);

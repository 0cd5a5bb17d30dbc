import type { Locator, Page } from '@playwright/test';

/** A language's sentences, by their English. */
type Sentences = Record<string, string>;
type Sought = string | RegExp;

const VALUE = /\{\{(\w+)[^}]*\}\}/;
const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

/** The source of a pattern for a sentence, with `valueAs` giving that of each value. */
const patternOf = (sentence: string, valueAs: (name: string) => string) =>
  sentence
    .split(VALUE)
    .map((part, index) => (index % 2 ? valueAs(part) : escaped(part)))
    .join('');

/** Matches the translation of each sentence in which the English would be found. Names and numbers match as they are. */
function translated(sought: Sought, exact: boolean | undefined, sentences: Sentences) {
  const anchored = (source: string) => (exact ? `^(?:${source})$` : source);
  const english = typeof sought === 'string' ? new RegExp(anchored(escaped(sought))) : sought;
  const text = typeof sought === 'string' ? sought : sought.source;
  const patterns = Object.entries(sentences).flatMap(([key, sentence]) => {
    const whole = new RegExp(`^${patternOf(key, () => '(.+)')}$`).exec(text);
    if (!whole && !english.test(key)) return [];
    const names = key.split(VALUE).filter((_part, index) => index % 2);
    return anchored(patternOf(sentence, (name) => (whole ? escaped(whole[names.indexOf(name) + 1]!) : '.+')));
  });
  return new RegExp([english.source, ...patterns].join('|'));
}

/** Lets a stop that names its buttons and texts in English act on a screen in another language. */
export function findingTranslations<Scope extends Page | Locator>(scope: Scope, sentences: Sentences): Scope {
  const inner = (locator: Locator) => findingTranslations(locator, sentences);
  const finders: Pick<Page, 'getByText' | 'getByLabel' | 'getByRole'> = {
    getByText: (text, options) => inner(scope.getByText(translated(text, options?.exact, sentences))),
    getByLabel: (text, options) => inner(scope.getByLabel(translated(text, options?.exact, sentences))),
    getByRole: (role, { name, exact, ...options } = {}) =>
      inner(scope.getByRole(role, { ...options, name: name && translated(name, exact, sentences) })),
  };
  return new Proxy(scope, {
    get(target, name) {
      const member: unknown = Reflect.get(Object.hasOwn(finders, name) ? finders : target, name);
      return typeof member === 'function' ? member.bind(target) : member;
    },
  });
}

/** Texts and screen readers' labels that have a translation, and are shown without it. */
export async function untranslated(page: Page, sentences: Sentences): Promise<string[]> {
  const shown = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], [aria-label]')]
      .filter((each) => each.checkVisibility())
      .flatMap((each) => [each.textContent, each.ariaLabel]),
  );
  const translations = new Set(Object.values(sentences));
  return [...new Set(shown)]
    .filter((text) => text && Object.hasOwn(sentences, text) && !translations.has(text))
    .map((text) => `is still in English: ${text}`);
}

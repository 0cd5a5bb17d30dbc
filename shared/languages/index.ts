import { codesOf } from '@/shared/collections';

/** What a language's file exports. */
interface Translation {
  /** By their English. */
  sentences: Record<string, string>;
  /** The language's own grammar, which a sentence asks for with `{{value, name}}`. */
  formats?: Record<string, (value: string) => string>;
}

interface Listing {
  /** In the language itself. */
  name: string;
  /** Other codes under which phones report it. */
  aliases?: string[];
  /** English is written in the source, so it has no file. */
  load?: () => Promise<Translation>;
}

const LISTINGS = {
  en: { name: 'English' },
  fil: { name: 'Filipino', aliases: ['tl'], load: () => import('./fil') },
} satisfies Record<string, Listing>;

export type Language = keyof typeof LISTINGS;
export const LANGUAGES: Record<Language, Listing> = LISTINGS;

/** Browsers and phones send `Accept-Language` unasked, and a program that asks for nothing must get English. */
export const LANGUAGE_HEADER = 'Tapat-Language';

/** From a tag such as `fil-PH`. Undefined for a language that Tapat doesn't have. */
export function languageTagged(tag: string | null | undefined): Language | undefined {
  const [code = ''] = tag?.toLowerCase().split(/[-_]/) ?? [];
  return codesOf(LANGUAGES).find((language) => language === code || LANGUAGES[language].aliases?.includes(code));
}

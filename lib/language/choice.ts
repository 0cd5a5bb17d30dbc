import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { storedState } from '@/lib/stored-state';
import { type Language, languageTagged } from '@/shared/languages';
import { inLanguage, type Synchronous } from '@/shared/translate';

interface LanguageChoice {
  /** Of whoever last used this device. */
  own?: Language;
  /** It was chosen here, and the server has yet to hear of it. */
  isUnsent?: boolean;
  /** A crew's choice at a carried kiosk is not its foreman's own. */
  kiosk?: Language;
}

export const useLanguageChoice = storedState<LanguageChoice>('tapat.language', {});

/** Of the worker whom the kiosk has recognised, until they walk off. */
export const useVisitorsLanguage = create<{ language?: Language }>(() => ({}));

const phonesLanguage =
  getLocales()
    .map(({ languageTag }) => languageTagged(languageTag))
    .find(Boolean) ?? 'en';

export const ownLanguage = ({ own } = useLanguageChoice.getState()) => own ?? phonesLanguage;
/** For what outlasts the screen, such as a reminder. A manager may be in the admin area, and the app may be closed. */
export const inOwnLanguage = <Worded>(word: () => Synchronous<Worded>) => inLanguage<Worded>(ownLanguage(), word);

export const kioskLanguage = () =>
  useVisitorsLanguage.getState().language ?? useLanguageChoice.getState().kiosk ?? ownLanguage();

export const chooseOwnLanguage = (own: Language) => useLanguageChoice.setState({ own, isUnsent: true });

export function chooseKioskLanguage(kiosk: Language) {
  useLanguageChoice.setState({ kiosk });
  useVisitorsLanguage.setState({ language: undefined });
}

/** Takes the language that the server has for this person. With none, their phone's becomes that of their mail too. */
export function followStoredLanguage(stored: string | null) {
  if (useLanguageChoice.getState().isUnsent) return;
  if (!stored && phonesLanguage !== 'en') chooseOwnLanguage(phonesLanguage);
  else useLanguageChoice.setState({ own: languageTagged(stored) });
}

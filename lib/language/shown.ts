import { create } from 'zustand';
import { isBrowser } from '@/lib/device/identity';
import { useKiosk } from '@/lib/kiosk/pairing';
import { refreshAll } from '@/lib/query-client';
import { useSession } from '@/lib/session';
import type { Language } from '@/shared/languages';
import { isLoaded, loadLanguage, setReadersLanguage } from '@/shared/translate';
import { kioskLanguage, ownLanguage, useLanguageChoice, useVisitorsLanguage } from './choice';

/** The language on screen. `t` is no hook, so the root of each screen calls this, to be drawn again when it changes. */
export const useShownLanguage = create<Language>(() => 'en');

function languageOfArea(): Language {
  if (useKiosk.getState().showing) return kioskLanguage();
  const { area, sessions } = useSession.getState();
  return area === 'admin' && sessions.admin ? 'en' : ownLanguage();
}

/** If its file can't be fetched, the screen stays as it is. */
export async function showLanguageOfArea() {
  const language = languageOfArea();
  if (!isLoaded(language)) await loadLanguage(language).catch(() => {});
  if (!isLoaded(language) || language !== languageOfArea() || language === useShownLanguage.getState()) return;
  setReadersLanguage(language);
  useShownLanguage.setState(language);
  // A screen reader chooses its voice by this.
  if (isBrowser) document.documentElement.lang = language;
}

for (const store of [useKiosk, useSession, useLanguageChoice, useVisitorsLanguage]) store.subscribe(showLanguageOfArea);

// Some of what is on screen was worded by the server.
useLanguageChoice.subscribe((choice, before) => ownLanguage(choice) !== ownLanguage(before) && refreshAll());

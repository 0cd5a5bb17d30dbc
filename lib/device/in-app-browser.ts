import type { Translatable } from '@/shared/translate';

export const findInAppBrowser = (): { openLabel: Translatable; link: string } | undefined => undefined;

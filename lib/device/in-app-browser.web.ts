import InAppSpy from 'inapp-spy';
import { translatable } from '@/shared/translate';
import { isOnHomeScreen } from './identity';

/** If the page is shown inside another app, such as Messenger: the link that opens it in the phone's own browser. */
export function findInAppBrowser() {
  const { isInApp, ua } = InAppSpy();
  if (!isInApp || isOnHomeScreen()) return undefined;
  const { protocol, host, pathname, search, href } = location;
  return /Android/.test(ua)
    ? {
        openLabel: translatable('Open in my browser'),
        link: `intent://${host}${pathname}${search}#Intent;scheme=${protocol.replace(':', '')};end`,
      }
    : { openLabel: translatable('Open in Safari'), link: `x-safari-${href}` };
}

import InAppSpy from 'inapp-spy';
import { isOnHomeScreen } from './identity';

/** If the page is shown inside another app, such as Messenger: the link that opens it in the phone's own browser. */
export function findInAppBrowser() {
  const { isInApp, ua } = InAppSpy();
  if (!isInApp || isOnHomeScreen()) return undefined;
  const { protocol, host, pathname, search, href } = location;
  return /Android/.test(ua)
    ? {
        browserName: 'my browser',
        link: `intent://${host}${pathname}${search}#Intent;scheme=${protocol.replace(':', '')};end`,
      }
    : { browserName: 'Safari', link: `x-safari-${href}` };
}

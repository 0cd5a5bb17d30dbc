const NAME = 'tapat-device';
const ID_IN_COOKIES = new RegExp(`(?:^|; *)${NAME}=([0-9a-f-]{36})(?:;|$)`);
/** The longest that browsers allow. */
const LIFETIME_SECONDS = 400 * 24 * 3600;

export const deviceIdIn = (cookies = '') => ID_IN_COOKIES.exec(cookies)?.[1];

/** A second copy of a browser's device id, for when its storage is cleared. It signs nobody in. */
export const deviceCookie = (id: string, { secure }: { secure: boolean }) =>
  `${NAME}=${id}; Max-Age=${LIFETIME_SECONDS}; Path=/; SameSite=Lax${secure ? '; Secure' : ''}`;

/** Takes a URL's host name or a socket's address. */
export const isLoopback = (host: string) => /^(localhost|\[?::1\]?|(::ffff:)?127(\.\d{1,3}){3})$/i.test(host);

/** `mysql://user@a:3306,b:3306/tapat` lists the members of a cluster. This gives one URL for each. */
export function memberUrls(databaseUrl: string): string[] {
  const [, start, hosts = '', rest] = /^(mysql:\/\/(?:[^/]*@)?)([^/]+)(\/[^/?].*)$/.exec(databaseUrl) ?? [];
  return hosts.split(',').map((host) => (host ? `${start}${host}${rest}` : ''));
}

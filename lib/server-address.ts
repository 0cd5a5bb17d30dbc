import { z } from 'zod';
import { healthApi } from '@/shared/api/health';
import { invalid } from '@/shared/contract/api-error';
import { requestFor } from '@/shared/contract/client';
import { text } from '@/shared/contract/fields';
import { t, translatable } from '@/shared/translate';
import { http, signOut } from './api';
import { secrets } from './device/secrets';
import { storedState } from './stored-state';

/**
 * The address that was typed on the sign-in screen, in place of the build's own. An iPhone's keychain outlasts a
 * reinstall, so the address is kept there with its token.
 */
export const useChosenServer = storedState<{ url?: string }>('tapat.server', {}, secrets);

useChosenServer.subscribe(({ url }) => {
  if (url) http.defaults.baseURL = url;
});

export const serverUrl = () => http.defaults.baseURL ?? '';

const ENCRYPTED_OR_LOOPBACK = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$)/;

/** Takes a bare host name, or a link to any page of the web app. */
export const serverFields = z.object({
  address: text(200)
    .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url(translatable('Enter an address, such as tapat.company.ph.')))
    .transform((url) => new URL(url).origin)
    .pipe(z.string().regex(ENCRYPTED_OR_LOOPBACK, translatable('The address must start with https://.'))),
});

export async function chooseServer(typed: z.input<typeof serverFields>) {
  const url = serverFields.parse(typed).address;
  const reply = await http.request({ ...requestFor(healthApi.ready, {}), baseURL: url }).catch(() => undefined);
  if (!healthApi.ready.output.safeParse(reply?.data).success)
    throw invalid({ address: t('No Tapat server answers there. Check the address and your connection.') });
  // One server's token must never reach another.
  if (url !== serverUrl()) signOut();
  useChosenServer.setState({ url });
}

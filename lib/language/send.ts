import { call } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { profileApi } from '@/shared/api/profile';
import { ownLanguage, useLanguageChoice } from './choice';

async function send() {
  if (!useLanguageChoice.getState().isUnsent) return;
  const language = ownLanguage();
  await call(profileApi.setLanguage, { language });
  // A profile that was read earlier would bring the old language back.
  const profile = { queryKey: [profileApi.get.path] };
  await queryClient.cancelQueries(profile);
  await queryClient.invalidateQueries(profile);
  if (language === ownLanguage()) useLanguageChoice.setState({ isUnsent: false });
}

let lastSending = Promise.resolve();

/** Tells the server, which words mail by it. Choices go one at a time, so that the last one stands. */
export const sendLanguageChoice = () => (lastSending = lastSending.then(send, send));

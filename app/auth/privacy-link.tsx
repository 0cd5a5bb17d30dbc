import { Linking } from 'react-native';
import { Button } from '@/components/ui/button';
import { useParts } from '@/lib/device/parts';
import { useShownLanguage } from '@/lib/language/shown';
import { showError } from '@/lib/notices';
import { useChosenServer } from '@/lib/server-address';
import { privacyApi } from '@/shared/api/privacy';
import { t } from '@/shared/translate';

export function PrivacyLink() {
  const { serverUrl } = useParts();
  const server = useChosenServer().url ?? serverUrl;
  const language = useShownLanguage();
  if (!server) return null;
  const query = language === 'en' ? '' : `?language=${language}`;
  const open = () => Linking.openURL(server + privacyApi.publicNotice.path + query).catch(showError);
  return <Button kind="quiet" size="small" icon="lock-closed-outline" label={t('Privacy notice')} onPress={open} />;
}

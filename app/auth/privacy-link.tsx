import { Linking } from 'react-native';
import { Button } from '@/components/ui/button';
import { useParts } from '@/lib/device/parts';
import { showError } from '@/lib/notices';
import { useChosenServer } from '@/lib/server-address';
import { privacyApi } from '@/shared/api/privacy';

export function PrivacyLink() {
  const { serverUrl } = useParts();
  const server = useChosenServer().url ?? serverUrl;
  if (!server) return null;
  const open = () => Linking.openURL(server + privacyApi.publicNotice.path).catch(showError);
  return <Button kind="quiet" size="small" icon="lock-closed-outline" label="Privacy notice" onPress={open} />;
}

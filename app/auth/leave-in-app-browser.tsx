import { CopyButton } from '@/components/copy-button';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { t, type Translatable } from '@/shared/translate';
import { StepCard } from './auth-page';

interface Props {
  openLabel: Translatable;
  link: string;
  /** Some phones' own browsers look like those inside apps. */
  onStay: () => void;
}

export function LeaveInAppBrowser({ openLabel, link, onStay }: Props) {
  return (
    <StepCard
      title={t('Open Tapat in your browser')}
      advice={t('This page is inside another app, which may block the camera and forget that you signed in.')}
    >
      <Button icon="open-outline" label={t(openLabel)} onPress={() => window.location.assign(link)} />
      <Text color="muted">
        {t('If nothing opens, choose “Open in browser” in this app’s menu, or copy the link and paste it there.')}
      </Text>
      <CopyButton label={t('Copy the link')} text={window.location.href} />
      <Button kind="quiet" size="small" label={t('This is my browser')} onPress={onStay} />
    </StepCard>
  );
}

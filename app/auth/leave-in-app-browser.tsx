import { CopyButton } from '@/components/copy-button';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { StepCard } from './auth-page';

interface Props {
  browserName: string;
  link: string;
  /** Some phones' own browsers look like those inside apps. */
  onStay: () => void;
}

export function LeaveInAppBrowser({ browserName, link, onStay }: Props) {
  return (
    <StepCard
      title="Open Tapat in your browser"
      advice="This page is inside another app, which may block the camera and forget that you signed in."
    >
      <Button icon="open-outline" label={`Open in ${browserName}`} onPress={() => window.location.assign(link)} />
      <Text color="muted">
        If nothing opens, choose “Open in browser” in this app’s menu, or copy the link and paste it there.
      </Text>
      <CopyButton label="Copy the link" text={window.location.href} />
      <Button kind="quiet" size="small" label="This is my browser" onPress={onStay} />
    </StepCard>
  );
}

import { Button, type ButtonProps } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';

export function DownloadButton({ save, ...button }: Pick<ButtonProps, 'label'> & { save: () => Promise<unknown> }) {
  const { run, busy } = useAction(save);
  return <Button kind="secondary" size="small" icon="download-outline" {...button} busy={busy} onPress={run} />;
}

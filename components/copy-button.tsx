import { setStringAsync } from 'expo-clipboard';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { t } from '@/shared/translate';

export async function copyToClipboard(text: string) {
  if (!(await setStringAsync(text))) throw new Error(t('It couldn’t be copied. Select it and copy it yourself.'));
}

export function CopyButton({ text, ...button }: Pick<ButtonProps, 'label' | 'kind' | 'size'> & { text: string }) {
  const { run } = useAction(() => copyToClipboard(text), { done: t('Copied') });
  return <Button kind="secondary" size="small" icon="copy-outline" {...button} onPress={run} />;
}

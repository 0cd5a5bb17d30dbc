import { CopyButton } from '@/components/copy-button';
import { DownloadButton } from '@/components/download-button';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Grid, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { saveFile } from '@/lib/device/files';

export function RecoveryCodes({ codes, onDone }: { codes: string[]; onDone: () => void }) {
  useUnloadWarning(true);
  const text = `Tapat recovery codes. Each works once.\n\n${codes.join('\n')}\n`;
  const save = () =>
    saveFile({ fileName: 'tapat-recovery-codes.txt', type: 'text/plain', bytes: new TextEncoder().encode(text) });
  return (
    <>
      <Banner
        tone="warning"
        title="Save these recovery codes"
        message="They are shown only now. If you lose your phone, each lets you in once. Keep them away from that phone and from your e-mail."
      />
      <Grid columnWidth={220} gap={8}>
        {codes.map((code) => (
          <Text key={code} selectable figures variant="strong" align="center">
            {code}
          </Text>
        ))}
      </Grid>
      <Row wrap gap={8} justify="center">
        <CopyButton label="Copy" text={text} />
        <DownloadButton label="Download" save={save} />
      </Row>
      <Button label="I have saved them" onPress={onDone} />
    </>
  );
}

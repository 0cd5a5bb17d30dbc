import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { saveDownload } from '@/lib/download';
import { refreshAll } from '@/lib/query-client';
import { reportApi, type ReportChoice } from '@/shared/api/reports';

function Progress({ id }: { id: string }) {
  const { data } = useApi(reportApi.progress, { id }, { refetchInterval: 500 });
  if (!data?.total) return null;
  return (
    <>
      <ProgressBar label="Making the file" {...data} />
      <Text
        variant="caption"
        figures
      >{`${data.done.toLocaleString('en-US')} of ${data.total.toLocaleString('en-US')}`}</Text>
    </>
  );
}

interface Props {
  /** Gives what to download, after any write that the file needs first. */
  prepare: () => Promise<ReportChoice>;
  disabled: boolean;
}

export function DownloadWithProgress({ prepare, disabled }: Props) {
  const [progressId, setProgressId] = useState<string>();
  const download = useAction(
    async (id: string) => {
      const choice = await prepare();
      setProgressId(id);
      return saveDownload(reportApi.download, { ...choice, progressId: id }).finally(() => setProgressId(undefined));
    },
    { onError: refreshAll },
  );
  return (
    <>
      <Button
        icon="download-outline"
        label="Download"
        busy={download.busy}
        disabled={disabled}
        onPress={() => download.run(randomUUID())}
      />
      {progressId && <Progress id={progressId} />}
      {download.error && <Banner tone="danger" message={download.error.message} />}
    </>
  );
}

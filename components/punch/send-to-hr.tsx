import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { findQueued, removeQueued } from '@/lib/punch/outbox';
import { punchReviewApi } from '@/shared/api/punch-review';
import { t } from '@/shared/translate';

export const SentToHr = () => (
  <Banner tone="good" title={t('Sent to HR')} message={t('If HR accepts this punch, it keeps its time.')} />
);

/** Asks HR to accept a punch that the server rejected. If it was queued, Home then stops warning of it. */
export function SendToHr({ punchId, size }: { punchId: string; size?: ButtonProps['size'] }) {
  const appeal = useAction(async () => {
    await call(punchReviewApi.appeal, { id: punchId });
    if (await findQueued(punchId)) await removeQueued(punchId).then(() => showDone(t('Sent to HR')));
    return true;
  });
  if (appeal.result) return <SentToHr />;
  return (
    <Button
      kind="secondary"
      size={size}
      icon="paper-plane-outline"
      label={t('Send to HR')}
      busy={appeal.busy}
      onPress={appeal.run}
    />
  );
}

import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { punchReviewApi } from '@/shared/api/punch-review';

/** Asks HR to accept a punch that the server rejected. */
export function SendToHr({ punchId, size }: { punchId: string; size?: ButtonProps['size'] }) {
  const appeal = useAction(() => call(punchReviewApi.appeal, { id: punchId }));
  if (appeal.result)
    return <Banner tone="good" title="Sent to HR" message="If HR accepts this punch, it keeps its time." />;
  return (
    <Button
      kind="secondary"
      size={size}
      icon="paper-plane-outline"
      label="Send to HR"
      busy={appeal.busy}
      onPress={appeal.run}
    />
  );
}

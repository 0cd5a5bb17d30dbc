import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import type { RequestDetail } from '@/shared/api/requests';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import { t } from '@/shared/translate';

/** The buttons of the colleague who is asked to swap. */
export function SwapAnswer({ request: { id, version, employeeName, can } }: { request: RequestDetail }) {
  const answer = (agrees: boolean) => () => call(scheduleRequestApi.answer, { id, version, agrees });
  const agree = useAction(answer(true), { done: t('You agreed. The swap now waits for approval.') });
  const decline = useAction(answer(false), {
    confirm: {
      title: t('Decline this swap?'),
      message: t('{{employeeName}} is told, and both schedules stay as they are.', { employeeName }),
      action: t('Decline swap'),
      destructive: true,
    },
    done: t('You declined the swap.'),
  });
  return (
    <>
      <Button
        grow
        kind="danger"
        size="small"
        label={can.agree ? t('Decline') : t('Back out of the swap')}
        busy={decline.busy}
        onPress={() => decline.run()}
      />
      {can.agree && (
        <Button grow size="small" label={t('Agree to swap')} busy={agree.busy} onPress={() => agree.run()} />
      )}
    </>
  );
}

import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useApi } from '@/hooks/use-api';
import type { ApiForm } from '@/hooks/use-api-form';
import { useDebounced } from '@/hooks/use-debounced';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { claimQuery } from '@/shared/api/requests';
import type { Sent } from '@/shared/contract/route';
import type { RequestValues } from './form-values';

/** What the request on the form would do, once it says enough. A refusal goes under its field at once. */
export function usePreview({ control, setError, clearErrors }: ApiForm<RequestValues>, forOthers: boolean) {
  const { reason, attachmentUrl, approved, dates, ...values } = useDebounced(useWatch({ control }));
  const route = forOthers ? requestPreviewApi.previewFor : requestPreviewApi.preview;
  const claim = { ...values, dates: dates?.join() } as Sent<typeof route>;
  const complete = claimQuery.safeParse(claim).success && (!forOthers || !!values.employeeId);
  const query = useApi(route, claim, { enabled: complete, keepPrevious: true });
  const preview = complete ? query.data : undefined;

  const refusal = preview?.refusal;
  useEffect(() => {
    if (!refusal) return;
    const fields = Object.keys(refusal) as (keyof RequestValues)[];
    for (const field of fields) setError(field, { message: refusal[field] });
    return () => clearErrors(fields);
  }, [refusal, setError, clearErrors]);
  return { preview, failed: complete && !preview && query.isError, retry: () => query.refetch() };
}

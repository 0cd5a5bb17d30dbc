import { useWatch } from 'react-hook-form';
import { useApi } from '@/hooks/use-api';
import type { ApiForm } from '@/hooks/use-api-form';
import { useDebounced } from '@/hooks/use-debounced';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { claimQuery } from '@/shared/api/requests';
import type { Sent } from '@/shared/contract/route';
import type { RequestValues } from './form-values';
import { useRefusal } from './use-refusal';

/** What the request on the form would do, once it says enough. A refusal goes under its field at once. */
export function usePreview(form: ApiForm<RequestValues>, forOthers: boolean) {
  const { reason, attachmentUrl, approved, dates, ...values } = useDebounced(useWatch({ control: form.control }));
  const route = forOthers ? requestPreviewApi.previewFor : requestPreviewApi.preview;
  const claim = { ...values, dates: dates?.join() } as Sent<typeof route>;
  const complete = claimQuery.safeParse(claim).success && (!forOthers || !!values.employeeId);
  const query = useApi(route, claim, { enabled: complete, keepPrevious: true });
  const preview = complete ? query.data : undefined;
  useRefusal(form, preview?.refusal);
  return { preview, failed: complete && !preview && query.isError, retry: () => query.refetch() };
}

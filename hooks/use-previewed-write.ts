import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { callAs, previewWrite } from '@/lib/api';
import { sessionFor } from '@/lib/session';
import type { Progress } from '@/shared/contract/follow-job';
import type { Route, Sent } from '@/shared/contract/route';

interface Options {
  enabled?: boolean;
  /** What else the effect rests on. It is measured again when this changes. */
  basis?: unknown;
}

/** For a screen that ends in a review, with `WritePreview`. `save` asks again only if the effect is no longer as shown. */
export function usePreviewedWrite<R extends Route>(route: R, input: Sent<R>, { enabled = true, basis }: Options = {}) {
  const [progress, setProgress] = useState<Progress>();
  const query = useQuery({
    queryKey: ['preview', route.method, route.path, input, basis],
    queryFn: ({ signal }) =>
      previewWrite(route, input, (soFar) => {
        if (signal.aborted) throw new Error('The preview is no longer shown.');
        setProgress(soFar);
      }).finally(() => setProgress(undefined)),
    enabled,
    // Figures must not change while they are read, nor be shown again later.
    staleTime: 'static',
    gcTime: 0,
  });
  const save = () => callAs(sessionFor(route), query.data?.token)(route, input);
  return { query, preview: query.data, progress, save };
}

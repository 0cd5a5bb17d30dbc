import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '@/lib/api';
import { confirm, Declined, type Question } from '@/lib/confirm';
import { showDone, showError } from '@/lib/notices';
import { refreshAll, refreshIfBehind } from '@/lib/query-client';
import { hasCode } from '@/shared/contract/api-error';
import { followJob, type Progress } from '@/shared/contract/follow-job';
import type { Page } from '@/shared/contract/records';
import type { Received, Route, Sent } from '@/shared/contract/route';

export type RowOf<R extends Route> = Received<R> extends Page<infer Row> ? Row : never;

interface ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last answer while the one for a new input loads. */
  keepPrevious?: boolean;
  refetchInterval?: number;
  refetchOnMount?: 'always';
}

/** For a screen that people leave open to watch. */
export const LIVE = { refetchInterval: 20_000 };

/** Reads a route. A screen that is covered by another stops reading until it shows again. */
export function useApi<R extends Route>(route: R, input: Sent<R>, { keepPrevious, ...options }: ReadOptions = {}) {
  return useQuery<Received<R>>({
    queryKey: [route.path, input],
    queryFn: () => call(route, input),
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

/** Reads something that can be withdrawn or handed to someone else. Once it is, what was last loaded goes too. */
export function useWithdrawable<R extends Route>(route: R, input: Sent<R>) {
  const { data, error, isFetching, refetch } = useApi(route, input);
  return { data: hasCode(error, 'not_found') ? undefined : data, error, isFetching, refetch };
}

/** Reads a paged route a page at a time, for a list that grows as it scrolls. */
export function useEndlessApi<R extends Route>(
  route: R,
  input: Sent<R> & object,
  options?: Pick<ReadOptions, 'refetchInterval'>,
) {
  return useInfiniteQuery({
    queryKey: [route.path, input, 'endless'],
    queryFn: ({ pageParam }) => call(route, { ...input, offset: pageParam }) as Promise<Page<RowOf<R>>>,
    initialPageParam: 0,
    getNextPageParam: (last, _pages, offset) =>
      last.rows.length && offset + last.rows.length < last.total ? offset + last.rows.length : undefined,
    select: ({ pages }) => pages.flatMap((page) => page.rows),
    subscribed: useIsFocused(),
    ...options,
  });
}

interface ActionOptions<Result> {
  /** Asked first. */
  confirm?: Question;
  /** Shown as a notice on success. */
  done?: string;
  onDone?: (result: Result) => void;
  /** In place of the usual notice. */
  onError?: (error: Error) => void;
}

/** Something that a button does. A failure is shown, and a success refreshes what is on screen. */
export function useAction<Result, Input = void>(
  work: (input: Input) => Promise<Result>,
  options: ActionOptions<Result> = {},
) {
  const mutation = useMutation({
    mutationFn: work,
    onError(error) {
      if (error instanceof Declined) return;
      refreshIfBehind(error);
      return (options.onError ?? showError)(error);
    },
    async onSuccess(result) {
      if (options.done) showDone(options.done);
      options.onDone?.(result);
      // Lets a screen that `onDone` closed unmount first, so that it doesn't ask for what it deleted.
      await new Promise((resume) => setTimeout(resume));
      await refreshAll();
    },
  });
  async function run(input: Input) {
    if (!options.confirm || (await confirm(options.confirm))) mutation.mutate(input);
  }
  const error = mutation.error instanceof Declined ? null : mutation.error;
  return { run, busy: mutation.isPending, error, result: mutation.data, reset: mutation.reset };
}

/** An action that starts a job on the server, and follows it to its end. */
export function useJob<Input = void>(
  start: (input: Input) => Promise<{ jobId: string }>,
  options?: ActionOptions<unknown>,
) {
  const [progress, setProgress] = useState<Progress>();
  const action = useAction(
    async (input: Input) => followJob(call, await start(input), setProgress).finally(() => setProgress(undefined)),
    options,
  );
  return { ...action, progress };
}

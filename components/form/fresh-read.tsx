import type { ReactNode } from 'react';
import { type HeadingProps, Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import type { Received, Route, Sent } from '@/shared/contract/route';

interface Props<R extends Route> {
  route: R;
  input: Sent<R>;
  /** Shown until the answer comes. */
  heading: HeadingProps;
  children: (stored: Received<R>) => ReactNode;
}

/** Opens a form on what is stored now. A cached copy may be behind, and a form takes its values only once. */
export function FreshRead<R extends Route>({ route, input, heading, children }: Props<R>) {
  const query = useApi(route, input, { refetchOnMount: 'always' });
  if (query.isFetchedAfterMount && query.data !== undefined) return children(query.data);
  return (
    <Screen {...heading}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}

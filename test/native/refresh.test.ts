import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queryClient, refreshAll } from '@/lib/query-client';

test('a screen whose first read began before a write ends up showing that write', async () => {
  let stored = 'before';
  let letAnswersThrough;
  const network = new Promise((resolve) => (letAnswersThrough = resolve));
  const read = (answer) => network.then(() => answer);
  const observer = new QueryObserver(queryClient, { queryKey: ['record'], queryFn: () => read(stored) });
  const leaveScreen = observer.subscribe(() => {});

  stored = 'after';
  const refreshing = refreshAll();
  letAnswersThrough();
  await refreshing;

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('after'));
  leaveScreen();
  queryClient.clear();
});

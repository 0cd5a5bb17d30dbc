import { randomUUID } from 'node:crypto';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { stack as adminStack } from '@/app/admin/navigator';
import { stack as employeeStack } from '@/app/employee/navigator';
import { queryClient } from '@/lib/query-client';
import { beginSession } from '@/lib/session';
import { openApp, server } from './phone';

const DAY = '2026-06-01';
const PARAMETERS = { date: DAY, start: DAY, end: DAY, type: 'in', report: 'bpi', hold: 'late' };

function screensOf({ config }) {
  return [config, ...Object.values(config.groups ?? {})]
    .flatMap(({ screens }) => Object.entries(screens))
    .flatMap(([name, entry]) =>
      entry.config ? screensOf(entry) : [{ name, component: entry.screen, path: entry.linking.path ?? entry.linking }],
    );
}

describe.each([
  ['mobile', employeeStack],
  ['admin', adminStack],
])('with a %s session', (scope, stack) => {
  test.each(screensOf(stack))('$name opens from its link, and shows its data', async ({ component, path }) => {
    const complaints = jest.spyOn(console, 'error');
    const link = `tapat://${path.replace(/:(\w+)\??/g, (_, name) => PARAMETERS[name] ?? randomUUID())}`;
    jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
    Object.assign(server.records.ana.profile, { opensAdminArea: true, isApprover: true });
    server.records.announcements.push({});
    for (const list of ['punches', 'requests', 'messages']) server.records.ana[list].push({});
    beginSession(server.records.startSession(server.records.ana, scope));
    openApp();

    const shown = () => within(screen.UNSAFE_getByType(component));
    await waitFor(() => {
      if (complaints.mock.calls.length) return;
      expect(queryClient.isFetching()).toBe(0);
      expect(shown().queryAllByText('Loading…')).toHaveLength(0);
    });
    expect(complaints.mock.calls).toEqual([]);
    expect(shown().getAllByRole('heading').length).toBeGreaterThan(0);
    const failed = queryClient
      .getQueryCache()
      .getAll()
      .filter(({ state }) => state.error);
    expect(failed.map(({ queryKey, state }) => `${queryKey[0]}: ${state.error.message}`)).toEqual([]);
  });
});

import { StandInTerminal } from '@/dev/company/terminal';
import type { Demo } from '@/dev/demo/organisation';
import { pressing, type Stop } from '@/dev/tour/stop';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { terminalApi } from '@/shared/api/terminals';
import { addDays } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';

/** The demo has no terminal, since one that nobody runs would be silent. This one has sent yesterday's taps. */
async function installTerminal({ hr, server, people, today }: Demo) {
  const [installed] = await hr(terminalApi.list, {});
  if (installed) return installed.id;
  const serial = 'CKJ9201760123';
  const [stranger, ...matched] = people.slice(-4);
  const officeId = stranger!.office.id;
  const { id, secretPath } = await hr(terminalApi.approve, { officeId, name: 'Main gate', serial });
  const matches = matched.map((person, index) => ({ terminalNo: String(801 + index), employeeId: person.id }));
  await hr(terminalNumberApi.match, { officeId, matches });

  const terminal = new StandInTerminal({ serial, address: server.url + secretPath, now: server.clock.now });
  await terminal.enrol(804, `${stranger!.firstName} ${stranger!.lastName}`.toUpperCase());
  for (const user of [801, 802, 803, 804])
    for (const time of ['07:52', '17:04']) terminal.record(user, instantAt(addDays(today, -1), time));
  await terminal.start();
  await terminal.poll();
  return id;
}

const terminalPage = async (demo: Demo) => `/hr/terminals/${await installTerminal(demo)}`;

async function heldDay(demo: Demo) {
  const date = addDays(demo.today, -1);
  return `${await terminalPage(demo)}/held/late/${date}/${date}`;
}

export const stops: Stop[] = [
  { name: 'hr-terminals', as: 'hr', path: (demo) => installTerminal(demo).then(() => '/hr/terminals') },
  { name: 'hr-terminal-new', as: 'hr', path: '/hr/terminals', act: pressing('Add a terminal') },
  { name: 'hr-terminal', as: 'hr', path: terminalPage },
  { name: 'hr-terminal-number', as: 'hr', path: terminalPage, act: pressing(/^Number 804/) },
  { name: 'hr-terminal-held-day', as: 'hr', path: heldDay },
];

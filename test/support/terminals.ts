import { StandInTerminal } from '@/dev/company/terminal';
import { terminalApi } from '@/shared/api/terminals';
import { MINUTE_MS } from '@/shared/calendar';
import { manila } from './company';

/** Approves a terminal, and types its address into a stand-in. With `bySerial`, the address has no secret. */
export async function installTerminal(server, { hr, office }, { bySerial = false, serial = 'CKJ001', ...model } = {}) {
  const { id, secretPath } = await hr(terminalApi.approve, { officeId: office.id, name: 'Main gate', serial });
  const address = server.url + (bySerial ? '' : secretPath);
  const terminal = new StandInTerminal({ serial, address, now: () => server.clock.now(), ...model });

  /** Moves the clock on to a time, with the terminal polling through the minutes before it. */
  async function idleUntil(time) {
    for (const minutesBefore of [4, 0]) {
      server.clock.set(+manila(time) - minutesBefore * MINUTE_MS);
      await terminal.poll();
    }
  }

  return Object.assign(terminal, {
    id,
    secretPath,
    idleUntil,
    /** Sent at once, by a terminal that is in touch. */
    async tapAt(time, user, state = undefined) {
      await idleUntil(time);
      terminal.record(user, manila(time), state);
      return terminal.sendTaps();
    },
    page: (caller = hr) => caller(terminalApi.get, { id }),
  });
}

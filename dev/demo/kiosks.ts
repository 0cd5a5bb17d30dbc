import { pairKiosk } from '@/dev/company/kiosks';
import { STRANGER } from '@/dev/portraits/cast';
import { shootPortrait } from '@/dev/portraits/shoot';
import type { Demo } from './organisation';

/** The head office's tablet, at which someone who doesn't work there has tried a number. */
export async function addKiosk({ server, hr, people }: Demo) {
  const kiosk = await pairKiosk(server, hr, people[0]!.office.id, { name: 'Lobby tablet' });
  await kiosk.punch({ employeeNo: '777', selfie: await shootPortrait(STRANGER, 1) });
}

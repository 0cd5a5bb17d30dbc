import type { CalendarDate } from '@/shared/calendar';
import { withCompanyOffset } from '@/shared/company-time';

// What ZKTeco terminals are told, in each of their dialects.

const POLL_SECONDS = 30;
const SENDING = ['ErrorDelay=60', 'TransTimes=00:00;12:00', 'TransInterval=1', 'Realtime=1'];
/** A stamp of 0 would make a terminal send its whole history whenever it starts. */
const NO_STAMP = '9999';

interface Greeted {
  serial: string;
  tapStamp: string | null;
  userStamp: string | null;
}

/** It asks for taps, the log of changes, and users. Fingerprints and photos are not asked for. */
export function attendanceSettings({ serial, tapStamp, userStamp }: Greeted, pushVersion: string) {
  const version = Number.parseFloat(pushVersion) || 0;
  return [
    `GET OPTION FROM: ${serial}`,
    `Stamp=${tapStamp ?? NO_STAMP}`,
    `OpStamp=${userStamp ?? NO_STAMP}`,
    `ATTLOGStamp=${tapStamp ?? NO_STAMP}`,
    `OPERLOGStamp=${userStamp ?? NO_STAMP}`,
    'ATTPHOTOStamp=None',
    `Delay=${POLL_SECONDS}`,
    ...SENDING,
    `TransFlag=${version < 2.2 ? '1100101000' : 'TransData AttLog\tOpLog\tEnrollUser\tChgUser'}`,
    `TimeZone=${version < 3 ? '8' : '08:00'}`,
    'Encrypt=None',
    'ServerVer=2.2.14',
  ];
}

/** A terminal keeps this and its session's id, so both come from its own id. Neither proves anything. */
export const registryCode = (terminalId: string) => `RegistryCode=${terminalId.slice(-10)}`;

export const accessControlSettings = (terminalId: string) => [
  'ServerVersion=3.1.2',
  'ServerName=ADMS',
  'PushProtVer=3.1.2',
  'PushVersion=3.1.2',
  `RequestDelay=${POLL_SECONDS}`,
  ...SENDING,
  'TransTables=User Transaction',
  `SessionID=${terminalId.replaceAll('-', '')}`,
  'TimeoutSec=10',
];

/** Seconds since 2000, as if every month had 31 days. */
function packedTime(isoTime: string) {
  const [year = 0, month = 0, day = 0, hours = 0, minutes = 0, seconds = 0] = isoTime.split(/\D/).map(Number);
  return ((year - 2000) * 372 + (month - 1) * 31 + day - 1) * 86_400 + (hours * 60 + minutes) * 60 + seconds;
}

export const utcTimeAnswer = (now: Date) => `DateTime=${packedTime(now.toISOString())},ServerTZ=+0800`;
export const localTimeAnswer = (now: Date) => `Time=${withCompanyOffset(now).replace(/\.\d+/, '')}`;

/** The ways in which firmwares spell each command, likeliest first. None holds anything that a person typed. */
export function commandSpellings({ start, end }: Record<'start' | 'end', CalendarDate | null>, now: Date) {
  const query = (gap: string) => `QUERY ATTLOG StartTime=${start}${gap}00:00:00\tEndTime=${end}${gap}23:59:59`;
  const history = [`DATA ${query(' ')}`, query(' '), query('T')];
  return {
    history,
    recent_taps: history,
    names: ['DATA QUERY USERINFO'],
    zone: ['SET OPTIONS TimeZone=480'],
    clock: [`SET OPTIONS DateTime=${packedTime(withCompanyOffset(now))}`],
  };
}

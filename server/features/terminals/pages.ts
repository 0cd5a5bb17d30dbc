import type { Terminal } from '@/server/db/schema/terminals';
import {
  accessControlSettings,
  attendanceSettings,
  localTimeAnswer,
  registryCode,
  utcTimeAnswer,
} from '@/server/rules/terminals/answers';
import { readAttendanceLine, readDoorLine, readFirmware } from '@/server/rules/terminals/uploads';
import type { Context } from '@/server/services/context';
import { sendCommands, takeResults } from './commands';
import { changeTerminal } from './contact';
import { receiveTaps } from './receive-taps';
import { receiveUsers } from './users';

interface Sent {
  isUpload: boolean;
  /** Blank where it was left out. */
  parameter: (name: string) => string;
  lines: string[];
}

/** Gives the lines of its answer. */
type Page = (context: Context, terminal: Terminal, sent: Sent) => Promise<string[]> | string[];

const OK = ['OK'];

const greet: Page = async (context, terminal, { parameter }) => {
  if (parameter('type') === 'time') return [localTimeAnswer(context.clock.now())];
  const isAccessControl = parameter('DeviceType') === 'acc';
  await changeTerminal(context, terminal, { isAccessControl });
  if (isAccessControl) return ['registry=ok', registryCode(terminal.id), ...accessControlSettings(terminal.id)];
  return attendanceSettings({ ...terminal, serial: parameter('SN').trim() }, parameter('pushver'));
};

const takeCommandResults: Page = (context, terminal, { lines }) =>
  takeResults(context, terminal.id, lines).then(() => OK);

const takeUpload: Page = async (context, terminal, sent) => {
  const { parameter, lines } = sent;
  const stamp = /^[1-9]\d{0,19}$/.exec(parameter('Stamp') || parameter('OpStamp'))?.[0];
  switch (parameter('table').toUpperCase()) {
    case 'ATTLOG':
      await receiveTaps(context, terminal, { lines, stamp, read: readAttendanceLine });
      return [`OK:${lines.length}`];
    // The layout of `transaction` is not known. Read like this, its taps at worst show as unreadable lines.
    case 'RTLOG':
    case 'TRANSACTION':
      await receiveTaps(context, terminal, { lines, read: readDoorLine });
      return OK;
    case 'OPERLOG':
      await receiveUsers(context, terminal, lines, stamp);
      return [`OK:${lines.length}`];
    case 'USERINFO':
      await receiveUsers(context, terminal, lines, undefined);
      return [`OK:${lines.length}`];
    case '':
      return takeCommandResults(context, terminal, sent);
    // Photos, fingerprints and options. Refusing them would hold up the taps behind them.
    default:
      return OK;
  }
};

const answerPoll: Page = async (context, terminal, { parameter }) => {
  const firmware = readFirmware(parameter('INFO'));
  if (firmware) await changeTerminal(context, terminal, { firmware });
  const commands = await sendCommands(context, terminal.id);
  return commands.length ? commands : OK;
};

/** The pages under `/iclock` in ZKTeco's push protocol, which it also calls ADMS. */
export const PAGES: Record<string, Page> = {
  cdata: (context, terminal, sent) => (sent.isUpload ? takeUpload : greet)(context, terminal, sent),
  getrequest: answerPoll,
  devicecmd: takeCommandResults,
  ping: () => OK,
  rtdata: ({ clock }) => [utcTimeAnswer(clock.now())],
  registry: (_context, { id }) => [registryCode(id)],
  push: (_context, { id }) => accessControlSettings(id),
};

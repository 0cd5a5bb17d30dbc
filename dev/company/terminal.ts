import { batchesOf } from '@/shared/collections';
import { type Instant, withCompanyOffset } from '@/shared/company-time';

interface Model {
  serial: string;
  /** The server's address as it was typed in, with or without the secret. */
  address: string;
  /** The true time. */
  now: () => Date;
  /** Old firmware resumes from the server's stamp, and knows no `DATA QUERY`. `door` is the access-control dialect. */
  firmware?: 'old' | 'new' | 'door';
  /** Some send none. */
  contentType?: string;
  /** Some add `.aspx` to each page. */
  suffix?: string;
  linesPerUpload?: number;
}

interface Tap {
  user: string;
  /** `2026-06-01 07:58:03` */
  time: string;
  state: number;
  isSent: boolean;
}

const GREETINGS = {
  old: 'options=all',
  new: 'options=all&pushver=2.4.1&language=69',
  door: 'options=all&pushver=3.1.2&DeviceType=acc',
};

const stampOf = ({ time }: Tap) => Date.parse(`${time}Z`) / 1000;

/**
 * A stand-in for a ZKTeco terminal, built from its protocol's documents and from reports of real ones. It keeps every
 * tap, sends one again until it is answered with OK, and after that only if it is asked.
 */
export class StandInTerminal {
  readonly log: Tap[] = [];
  readonly users = new Map<string, string>();
  /** The commands that it was given, without their ids. */
  readonly commands: string[] = [];
  clockAheadMs = 0;
  /** Its calls arrive, but no answer comes back. */
  losesAnswers = false;

  constructor(readonly model: Model) {}

  /** Gives the status and text of the answer. `page` is like `cdata?table=ATTLOG`. */
  async call(page: string, body?: string | Buffer) {
    const { address, serial, suffix = '', contentType } = this.model;
    const [name, query] = page.split('?');
    const response = await fetch(`${address}/iclock/${name}${suffix}?SN=${serial}${query ? `&${query}` : ''}`, {
      method: body === undefined ? 'GET' : 'POST',
      // Given text, fetch would add a Content-Type of its own.
      body: body === undefined ? undefined : new Uint8Array(Buffer.from(body)),
      headers: contentType ? { 'Content-Type': contentType } : {},
    });
    return { status: response.status, headers: response.headers, text: await response.text() };
  }

  /** Undefined unless a 200 came back. */
  private async answerTo(page: string, body?: string) {
    const { status, text } = await this.call(page, body);
    return status === 200 && !this.losesAnswers ? text : undefined;
  }

  /** Gives the settings that the server sent. */
  async start() {
    const { firmware = 'new' } = this.model;
    const lines = (await this.answerTo(`cdata?${GREETINGS[firmware]}`))?.split('\n') ?? [];
    const settings: Record<string, string | undefined> = Object.fromEntries(lines.map((line) => line.split('=')));
    for (const tap of lines.length ? this.log : []) {
      if (firmware === 'old') tap.isSent = stampOf(tap) <= Number(settings.Stamp);
      else if (settings.ATTLOGStamp === '0') tap.isSent = false;
    }
    await this.sendTaps();
    return settings;
  }

  /** A tap that is not sent yet, as during an outage. */
  record(user: string | number, at: Instant, state = 255) {
    const time = withCompanyOffset(+new Date(at) + this.clockAheadMs);
    this.log.push({ user: String(user), time: time.slice(0, 19).replace('T', ' '), state, isSent: false });
  }

  /** Gives whether all its taps are now acknowledged. */
  tap(user: string | number, state?: number) {
    this.record(user, this.model.now(), state);
    return this.sendTaps();
  }

  private upload(taps: Tap[]) {
    if (this.model.firmware === 'door') {
      const events = taps.map(
        ({ user, time, state }) => `time=${time}\tpin=${user}\tcardno=7781234\tevent=0\tinoutstatus=${state}`,
      );
      return this.answerTo('cdata?table=rtlog', events.join('\r\n'));
    }
    const lines = taps.map(({ user, time, state }) => `${user}\t${time}\t${state}\t1\t\t0\t0\t\n`);
    return this.answerTo(`cdata?table=ATTLOG&Stamp=${stampOf(taps.at(-1)!)}`, lines.join(''));
  }

  async sendTaps() {
    const unsent = this.log.filter(({ isSent }) => !isSent);
    for (const batch of batchesOf(unsent, this.model.linesPerUpload ?? 200)) {
      if (!(await this.upload(batch))?.startsWith('OK')) return false;
      for (const tap of batch) tap.isSent = true;
    }
    return true;
  }

  /** It sends the user with their password, card and fingerprint, whether it was asked to or not. */
  enrol(user: string | number, name: string) {
    const line = `PIN=${user}\tName=${name}\tPri=0\tPasswd=sesame99\tCard=[7781234]\tGrp=1`;
    this.users.set(String(user), line);
    const finger = `FP PIN=${user}\tFID=6\tSize=20\tValid=1\tTMP=RmluZ2VycHJpbnQ=`;
    return this.answerTo('cdata?table=OPERLOG&OpStamp=812345678', `USER ${line}\n${finger}\n`);
  }

  /** Gives the command's return code. */
  private async obey(command: string) {
    this.commands.push(command);
    if (this.model.firmware === 'old' && command.startsWith('DATA ')) return -1002;
    const [, from, to = ''] = /QUERY ATTLOG StartTime=(.+)\tEndTime=(.+)/.exec(command) ?? [];
    if (from) {
      const asked = this.log.filter(({ time }) => time >= from && time <= to);
      for (const tap of asked) tap.isSent = false;
      await this.sendTaps();
      return asked.length;
    }
    if (command === 'DATA QUERY USERINFO')
      await this.answerTo('cdata?table=USERINFO', [...this.users.values()].join('\n'));
    else if (command.startsWith('SET OPTIONS DateTime=')) this.clockAheadMs = 0;
    else if (!command.startsWith('SET OPTIONS ')) return -1004;
    return 0;
  }

  async poll() {
    const answer = await this.answerTo(`getrequest?INFO=Ver 8.0.4.6,${this.users.size},0,${this.log.length},10.0.0.9`);
    for (const [, id, command] of answer?.matchAll(/^C:(\d+):(.+)$/gm) ?? [])
      await this.answerTo('devicecmd', `ID=${id}&Return=${await this.obey(command!)}&CMD=DATA\n`);
  }
}

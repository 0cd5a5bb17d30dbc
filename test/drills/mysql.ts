import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { createConnection } from 'mysql2/promise';
import { until } from './patience';

export const scratch = mkdtempSync(path.join(tmpdir(), 'tapat-drills-'));
const running = new Set();
process.once('exit', () => {
  for (const child of running) child.kill('SIGKILL');
  rmSync(scratch, { recursive: true, force: true, maxRetries: 5 });
});

const tool = (name) => path.join(process.env.MYSQL_BIN, name);
const runTool = (name, args) => promisify(execFile)(tool(name), ['--no-defaults', ...args]);
const AS_THIS_USER = `--user=${userInfo().username}`;

/** Below the range that outgoing connections take theirs from, so that a port stays free while its owner is down. */
let nextPort = 21_000;
export const freePort = () => getPort({ host: '127.0.0.1', port: getPort.makeRange((nextPort += 10), nextPort + 9) });

/** Only the rights that docs/operations.md gives. */
const SET_UP = `
  create database tapat;
  create user tapat@'127.0.0.1' identified by 'drill';
  grant all on tapat.* to tapat@'127.0.0.1';
  grant select on performance_schema.replication_group_members to tapat@'127.0.0.1'`;

let initialised;
async function emptyDataFolder() {
  const template = path.join(scratch, 'template');
  await (initialised ??= runTool('mysqld', [AS_THIS_USER, '--initialize-insecure', `--datadir=${template}`]));
  const folder = mkdtempSync(path.join(scratch, 'node-'));
  cpSync(template, folder, { recursive: true, filter: (file) => !file.endsWith('auto.cnf') });
  return folder;
}

/** A MySQL server of its own on loopback, with its usual durability. */
async function startMysql(drill, options = []) {
  const [folder, port] = [await emptyDataFolder(), await freePort()];
  const host = `127.0.0.1:${port}`;
  let child, ended;
  const node = {
    host,
    url: `mysql://tapat:drill@${host}/tapat`,
    async query(statements) {
      const connection = await createConnection({ uri: `mysql://root@${host}`, multipleStatements: true });
      return (await connection.query(statements).finally(() => connection.end()))[0];
    },
    client: (name, ...args) => runTool(name, ['--user=root', '--host=127.0.0.1', `--port=${port}`, ...args]),
    async start() {
      const own = [
        `--datadir=${folder}`,
        `--socket=${folder}/socket`,
        `--log-error=${folder}/error.log`,
        `--port=${port}`,
        `--server-id=${port}`,
      ];
      child = spawn(
        tool('mysqld'),
        ['--no-defaults', AS_THIS_USER, '--bind-address=127.0.0.1', '--mysqlx=OFF', ...own, ...options],
        { stdio: 'ignore' },
      );
      running.add(child);
      ended = once(child, 'exit');
      await until(`MySQL answered on ${host}`, () => node.query('select 1').catch(() => false));
    },
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await ended;
    },
  };
  drill.atEnd(() => node.stop());
  await node.start();
  return node;
}

export async function startDatabase(drill) {
  const node = await startMysql(drill);
  await node.query(SET_UP);
  return node;
}

/** Three members of a single-primary replication group. The first is the primary. */
export async function startCluster(drill) {
  const addresses = (await Promise.all([freePort(), freePort(), freePort()])).map((port) => `127.0.0.1:${port}`);
  const shared = [
    '--gtid-mode=ON',
    '--enforce-gtid-consistency=ON',
    '--report-host=127.0.0.1',
    '--plugin-load-add=group_replication.so',
    `--group-replication-group-name=${randomUUID()}`,
    `--group-replication-group-seeds=${addresses}`,
    '--group-replication-ip-allowlist=127.0.0.1',
    '--group-replication-start-on-boot=OFF',
  ];
  const nodes = await Promise.all(
    addresses.map((address) => startMysql(drill, [...shared, `--group-replication-local-address=${address}`])),
  );
  const join = (node) => node.query("start group_replication user='root'");
  const online = (node, count) =>
    until(
      `${count} members were online`,
      async () =>
        (await node.query("select 1 from performance_schema.replication_group_members where member_state = 'ONLINE'"))
          .length === count,
    );

  await nodes[0].query('set global group_replication_bootstrap_group = ON');
  for (const [index, node] of nodes.entries()) {
    await join(node);
    await node.query('set global group_replication_bootstrap_group = OFF');
    await online(node, index + 1);
  }
  await until('the primary took a write', () => nodes[0].query(SET_UP).catch(() => false));
  return {
    nodes,
    url: `mysql://tapat:drill@${nodes.map(({ host }) => host)}/tapat`,
    rejoin: (node) => join(node).then(() => online(node, nodes.length)),
  };
}

import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { WorkBook } from '@e965/xlsx';

const WRITING = `
  const { parentPort, workerData } = require('node:worker_threads');
  parentPort.postMessage(require(workerData.library).write(workerData.book, { type: 'buffer', bookType: 'biff8' }));
`;

/** Excel 97 to 2003's format, the only old one that keeps ñ. Thousands of rows take seconds, so a thread writes it. */
export async function writeXls(book: WorkBook): Promise<Uint8Array> {
  const workerData = { library: require.resolve('@e965/xlsx'), book };
  const [bytes] = await once(new Worker(WRITING, { eval: true, execArgv: [], workerData }), 'message');
  return bytes;
}

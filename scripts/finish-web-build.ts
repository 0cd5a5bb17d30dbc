import { copyFileSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildServiceWorker } from './service-worker';

const [WEB, SOURCE_MAPS] = ['dist/web', 'dist/web-source-maps'];

const exported = (pattern: RegExp) =>
  readdirSync(WEB, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(file))
    .map((file) => path.join(WEB, file));

function setSourceMapsAside() {
  rmSync(SOURCE_MAPS, { recursive: true, force: true });
  mkdirSync(SOURCE_MAPS);
  for (const file of exported(/\.map$/)) renameSync(file, path.join(SOURCE_MAPS, path.basename(file)));
}

async function compress(file: string) {
  const bytes = await readFile(file);
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

async function main() {
  setSourceMapsAside();
  // Expo would link an imported stylesheet from every page, so the office map links this copy itself.
  copyFileSync(require.resolve('leaflet/dist/leaflet.css'), path.join(WEB, 'leaflet.css'));
  await Promise.all([buildServiceWorker(WEB), ...exported(/^(_expo|assets).*\.(js|ttf)$/).map(compress)]);
}

void main();

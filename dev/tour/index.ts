import { execSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadDemoCompany } from '@/dev/demo/load';
import { createScratchDatabase } from '@/dev/server/database';
import { startLocalServer } from '@/dev/server/local-server';
import { saveFiles } from './files';
import { saveScreens } from './screens';

async function main() {
  const {
    values,
    positionals: [folder],
  } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      views: { type: 'string', default: '' },
      'phone-width': { type: 'string', default: '390' },
      'text-scale': { type: 'string', default: '1' },
      'no-build': { type: 'boolean' },
    },
    allowPositionals: true,
  });
  if (!folder)
    throw new Error(
      'Usage: npm run -s tour -- DIR [--only PATTERN] [--views PATTERN] [--phone-width 320] [--text-scale 2] [--no-build]',
    );
  if (!values['no-build']) execSync('npm run -s build:web');

  const database = await createScratchDatabase();
  const server = await startLocalServer(database.url, { webFolder: 'dist/web' });
  try {
    const demo = await loadDemoCompany(server);
    const faults = await saveScreens(demo, path.join(folder, 'screens'), {
      only: new RegExp(values.only),
      views: new RegExp(values.views),
      phoneWidth: Number(values['phone-width']),
      textScale: Number(values['text-scale']),
    });
    if (new RegExp(values.only).test('files')) await saveFiles(demo, path.join(folder, 'files'));
    console.log([...faults, `Saved under ${folder}, with ${faults.length} faults.`].join('\n'));
    if (faults.length) process.exitCode = 1;
  } finally {
    await server.close().then(database.drop);
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});

import { buildSync } from 'esbuild';

buildSync({
  entryPoints: {
    index: 'server/index.ts',
    'create-server': 'server/create-server.ts',
    'face-worker': 'server/services/faces/worker.ts',
    'pay-worker': 'server/features/payroll/worker.ts',
    'reading-process': 'server/services/spreadsheets/reading-process.ts',
  },
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  sourcemap: true,
});

// Lets a worker thread run the matcher from its TypeScript source.
require('tsx/cjs');
module.exports = require('../../server/services/faces/worker.ts').default;

// Lets a worker thread compute payslips from their TypeScript source.
require('tsx/cjs');
module.exports = require('../../server/features/payroll/worker.ts').default;

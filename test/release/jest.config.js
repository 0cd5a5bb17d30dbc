const [phone] = require('../../jest.config').projects;

module.exports = { ...phone, rootDir: '../..', testMatch: ['<rootDir>/test/release/write-queue.ts'] };

// The real worker, which crashes or hangs once when a file tells it to.
const { existsSync, readFileSync, rmSync } = require('node:fs');
const readFace = require('../../dev/server/face-worker.cjs');

const faultFile = process.env.FACE_FAULT_FILE;

module.exports = (task) => {
  if (existsSync(faultFile)) {
    const fault = readFileSync(faultFile, 'utf8');
    rmSync(faultFile);
    if (fault === 'crashes') process.exit(1);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return readFace(task);
};

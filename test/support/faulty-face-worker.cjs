// The real worker, which crashes or hangs once when a file tells it to.
const { existsSync, readFileSync, rmSync } = require('node:fs');
const readFace = require('../../dev/server/face-worker.cjs');

const { FACE_FAULT_FILE } = process.env;

module.exports = (jpeg) => {
  if (existsSync(FACE_FAULT_FILE)) {
    const fault = readFileSync(FACE_FAULT_FILE, 'utf8');
    rmSync(FACE_FAULT_FILE);
    if (fault === 'crashes') process.exit(1);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return readFace(jpeg);
};

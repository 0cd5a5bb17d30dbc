import { databasesStarting, dropDatabase, scratchName } from '@/dev/server/database';

/** Names the databases of a vitest run's workers, and drops them at its end. */
export default function setUpRun(project) {
  const prefix = scratchName();
  project.provide('databasePrefix', prefix);
  return async () => {
    // The rules' tests need no MySQL, and without one there is nothing to drop.
    const names = await databasesStarting(prefix).catch(() => []);
    await Promise.all(names.map(dropDatabase));
  };
}

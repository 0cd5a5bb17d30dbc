/** Where a result departs from a case's `expect`. Only the fields given count, and `exceptions` must hold any listed. */
export function differences(expected, actual, path = '') {
  if (path.endsWith('exceptions') && expected.length)
    return expected.filter((each) => !actual?.includes(each)).map((each) => `${path} lacks ${each}`);
  if (expected === null || typeof expected !== 'object')
    return expected === actual ? [] : [`${path} is ${actual}, not ${expected}`];
  if (Array.isArray(expected) && expected.length !== actual?.length)
    return [`${path} has ${actual?.length} entries, not ${expected.length}`];
  return Object.entries(expected).flatMap(([key, value]) =>
    differences(value, actual?.[key], path ? `${path}.${key}` : key),
  );
}

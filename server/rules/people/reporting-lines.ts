/** Each person's supervisor. */
export type ReportingLines = Map<string, string | null>;

/** Those who report to themselves, directly or through others. */
export function findLoops(lines: ReportingLines): Set<string> {
  const looping = new Set<string>();
  const seen = new Set<string>();
  for (const start of lines.keys()) {
    const path: string[] = [];
    let id: string | null | undefined = start;
    while (id && !seen.has(id)) {
      seen.add(id);
      path.push(id);
      id = lines.get(id);
    }
    if (id && path.includes(id)) for (const member of path.slice(path.indexOf(id))) looping.add(member);
  }
  return looping;
}

export const NOT_OWN_SUPERVISOR = 'Nobody can report to themselves.';

export const describeLoop = (name: string, supervisorName: string) =>
  `${supervisorName} reports to ${name}, directly or through others, so ${name} can’t report to them.`;

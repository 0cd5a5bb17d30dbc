import { call } from '@/lib/api';
import { employeeApi } from '@/shared/api/employees';
import type { SectionGroup } from './sections';

const MOST_OF_A_KIND = 6;

export async function findPeople(search: string) {
  const pages = await Promise.all(
    [false, true].map((archived) => call(employeeApi.list, { search, archived, limit: MOST_OF_A_KIND })),
  );
  return pages
    .flatMap(({ rows }) => rows)
    .slice(0, MOST_OF_A_KIND)
    .map(({ id, name, employeeNo, position, archived }) => ({
      title: name,
      detail: [employeeNo, archived ? 'Deactivated' : position].filter(Boolean).join(' · '),
      icon: 'person-outline' as const,
      color: 'rose' as const,
      destination: { screen: 'Employee', params: { id } },
    }));
}

export function findScreens(groups: SectionGroup[], search: string) {
  const words = search.toLowerCase().split(/\s+/);
  const matches = (text: string) => words.every((word) => ` ${text.toLowerCase()}`.includes(` ${word}`));
  return groups
    .flatMap(({ group, sections }) =>
      sections.flatMap(({ screen, label, icon, color, alsoFoundBy }) => {
        const detail = matches(label) ? group : alsoFoundBy?.find(matches);
        return detail ? { title: label, detail, icon, color, destination: { screen } } : [];
      }),
    )
    .sort((a, b) => Number(matches(b.title)) - Number(matches(a.title)))
    .slice(0, MOST_OF_A_KIND);
}

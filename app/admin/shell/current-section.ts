import type { AdminScreen } from './gates';
import { SECTIONS } from './sections';

type Addresses = Record<string, { linking: string | { path: string } }>;

/** `hr/employees` and `hr/employee/:id` start alike. */
function stemOf(screen: Addresses[string] | undefined) {
  const path = typeof screen?.linking === 'object' ? screen.linking.path : (screen?.linking ?? '');
  return `${path}/`.replaceAll('s/', '/');
}

/** The section of the newest open screen that has one: the screen itself, or the nearest whose address it lies under. */
export function currentSection(openScreens: { name: string }[], addresses: Addresses): AdminScreen | undefined {
  const sections = Object.values(SECTIONS)
    .flat()
    .map((section) => ({ ...section, stem: stemOf(addresses[section.screen]) }))
    .sort((a, b) => b.stem.length - a.stem.length);
  const sectionOf = ({ name }: { name: string }) =>
    sections.find(({ screen, alsoHolds }) => screen === name || alsoHolds?.includes(name)) ??
    sections.find(({ screen, stem }) => screen !== 'AdminHome' && stemOf(addresses[name]).startsWith(stem));
  return openScreens.map(sectionOf).findLast(Boolean)?.screen;
}

import type { Findings } from '@/server/rules/imports/findings';
import type { ImportChoices } from '@/shared/api/imports';
import { keyOfWord } from './headings';
import { askAboutDoor } from './questions';
import type { Tap } from './taps';

interface FileOfTaps {
  name: string;
  taps: Tap[];
  /** Its directions are in a column of keys, which many terminals fill with one value. */
  isKeyed: boolean;
}

/** `entrance.dat` and `Time Out.csv` name a door. `InOutData.csv` names both, and `Time entry` none. */
function doorNamedBy(name: string) {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/time\W*entry/i, '')
    .split(/\P{L}+/u)
    .filter((word) => !/^(.|from|to|start|end)$/i.test(word));
  const doors = new Set(words.flatMap((word) => keyOfWord(word) ?? []));
  return doors.size === 1 ? [...doors][0] : undefined;
}

const hasOneKey = ({ taps }: FileOfTaps) =>
  taps.length > 0 && taps.every(({ pressed }) => pressed === taps[0]!.pressed);

/**
 * Sets the direction of each file whose key never changes. Alone it says nothing. Where one file is of entries and
 * another of exits, by their names or their keys, each tap takes its file's direction, unless HR says otherwise.
 */
export function settleDoors(files: FileOfTaps[], choices: ImportChoices, findings: Findings) {
  const plain = files.filter(hasOneKey);
  const doors = [plain.map(({ name }) => doorNamedBy(name)), plain.map(({ taps }) => taps[0]!.pressed)].find(
    (each) => each.includes('in') && each.includes('out'),
  );
  for (const [index, file] of plain.entries()) {
    const asked = { name: file.name, position: files.indexOf(file) + 1, usual: doors?.[index] ?? ('both' as const) };
    const door = doors || plain.length === 2 ? askAboutDoor(choices, findings, asked) : 'both';
    if (files.length > 1 || (file.isKeyed && file.taps.length > 1))
      for (const tap of file.taps) tap.pressed = door === 'in' || door === 'out' ? door : null;
  }
}

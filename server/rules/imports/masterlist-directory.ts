import { UNUSED } from '@/shared/api/import-mends';
import { codesOf, groupBy } from '@/shared/collections';
import { formatHours } from '@/shared/format';
import { hoursMeant } from '@/shared/written-hours';
import { AS_BLANK } from './asking';
import { squashed } from './cells';
import type { Directory } from './masterlist-cells';
import type { Review } from './sheet-reader';

const DIRECTORY_NOUNS = { officeIds: 'office', shiftId: 'shift', payGroupId: 'pay group' };

const SAYS_NOTHING = /^(office|branch|site|store|city|shift|group|payroll|the|inc|corp)$/;
const wordsOf = (name: string) =>
  name
    .split(/[^\p{L}\d]+/u, 20)
    .map(squashed)
    .filter((word) => word && !SAYS_NOTHING.test(word));

/** `8AM-5PM` and `8:00 am to 5:00 pm` are one shift. */
function gistOf(name: string) {
  const [hours, other] = hoursMeant(name);
  return hours && !other ? `${hours.start}-${hours.end}` : squashed(name);
}

function recordFinder(topic: keyof Directory, directory: Directory, { match }: Review) {
  const open = [...directory[topic].values()].filter(({ archived }) => !archived);
  const byGist = groupBy(open, ({ name }) => gistOf(name));
  const offered = open
    .filter(({ isHidden }) => !isHidden)
    .map((record) => ({ ...record, words: wordsOf(record.name) }));
  const options = offered
    .map(({ id, name, hours }) => ({ value: id, label: hours ? `${name}, ${formatHours(hours)}` : name }))
    .sort((a, b) => a.label.localeCompare(b.label));

  function likeliestFor(written: string) {
    const meant = hoursMeant(written);
    const own = wordsOf(written);
    const isWithin = (some: string[], all: string[]) => some.length > 0 && some.every((word) => all.includes(word));
    const [only, rival] = offered.filter(({ hours, words }) =>
      hours && meant.length
        ? meant.some(({ start, end }) => start === hours.start && end === hours.end)
        : isWithin(own, words) || isWithin(words, own),
    );
    return rival ? undefined : only?.id;
  }

  function idOf(row: number, written: string) {
    const alike = byGist.get(gistOf(written)) ?? [];
    const found = alike.length > 1 ? alike.filter(({ name }) => name === written) : alike;
    if (found.length === 1) return found[0]!.id;
    const noun = DIRECTORY_NOUNS[topic];
    return match({ topic, written, gist: gistOf(written), row }, () => ({
      message: alike.length
        ? `More than one ${noun} is called “${written}”. Say which it is.`
        : `There is no ${noun} called “${written}”. Match it to one, or add it.`,
      options: [...options, AS_BLANK],
      likely: likeliestFor(written),
    }));
  }

  return (row: number, cell: string) => {
    const isKnown = (name: string) => byGist.has(gistOf(name));
    const parts = cell
      .split(cell.includes(';') ? ';' : /[,/]/)
      .map((part) => part.trim())
      .filter(Boolean);
    // “Ayala, Makati” is one place unless its parts are offices.
    const isList = topic === 'officeIds' && !isKnown(cell) && (/[;/]/.test(cell) || parts.every(isKnown));
    const ids = (isList ? parts : [cell]).map((name) => idOf(row, name));
    return ids.includes(undefined) ? undefined : [...new Set(ids as string[])].filter((id) => id !== UNUSED);
  };
}

/** For each field that names another record, the search for those that a cell means. It gives nothing while one waits for HR. */
export const directoryFinders = (directory: Directory, review: Review) =>
  new Map(codesOf(DIRECTORY_NOUNS).map((name) => [name, recordFinder(name, directory, review)]));

import { entriesOf, type TermEntry, termOn } from '@/server/rules/employee-terms';
import { COVERAGE_TERMS, EXEMPTION_GROUNDS, type SuggestedExemption } from '@/shared/api/contributions';
import { addMonths, type CalendarDate, startOfMonth } from '@/shared/calendar';

export const SSS_BEGINS_BY_AGE = 60;
const SSS_ENDS_AT_AGE = 65;
/** Nationality is typed freely, and a dual citizen is a Filipino. */
const FILIPINO = /\b(fil|f[ie]l+ip\w*|ph?il+ip\w*|pin[oa]y|ph|phl|phil)\b/i;

interface Person {
  birthDate: CalendarDate | null;
  nationality: string;
  lacksSssNumber: boolean;
  firstHiredOn: CalendarDate;
  terms: TermEntry[];
}

function* impliedExemptions({
  birthDate,
  nationality,
  lacksSssNumber,
  firstHiredOn,
}: Person): Generator<SuggestedExemption> {
  if (!FILIPINO.test(nationality)) yield { ground: 'foreigner', from: firstHiredOn };
  if (!birthDate) return;
  // The month of the birthday still contributes.
  const afterLastMonth = addMonths(startOfMonth(birthDate), 12 * SSS_ENDS_AT_AGE + 1);
  const hiredTooOld = firstHiredOn >= addMonths(birthDate, 12 * (SSS_BEGINS_BY_AGE + 1));
  if (lacksSssNumber && hiredTooOld && firstHiredOn < afterLastMonth)
    yield { ground: 'hired_after_60', from: firstHiredOn };
  else yield { ground: 'aged_65', from: afterLastMonth };
}

/** What age or nationality implies, and HR has not decided either way. */
export const suggestedExemptions = (person: Person) =>
  [...impliedExemptions(person)].filter(({ ground, from }) => {
    const term = COVERAGE_TERMS[EXEMPTION_GROUNDS[ground].fund];
    const decidedSince = entriesOf(person.terms, term).some((entry) => entry.from >= from);
    return !decidedSince && termOn(person.terms, term, from) !== 'exempt';
  });

import { withoutLeadingZeros } from '@/shared/api/terminal-numbers';
import { groupBy } from '@/shared/collections';
import { numberKey } from './masterlist-rows';

export function indexByNumber<Person extends { employeeNo: string }>(people: Person[]) {
  const exact = new Map(people.map((person) => [numberKey(person.employeeNo), person]));
  const loose = groupBy(people, (person) => withoutLeadingZeros(person.employeeNo));
  const exactly = (employeeNo: string) => exact.get(numberKey(employeeNo));
  return {
    exactly,
    /** Also finds `00123` by the `123` that Excel makes of it, unless that could be two people. */
    find(employeeNo: string) {
      const alike = loose.get(withoutLeadingZeros(employeeNo));
      return exactly(employeeNo) ?? (alike?.length === 1 ? alike[0] : undefined);
    },
  };
}

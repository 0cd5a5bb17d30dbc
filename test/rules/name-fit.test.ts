import { expect, test } from 'vitest';
import { nameFit } from '@/server/rules/people/name-fit';
import { isSamePerson } from '@/server/rules/people/same-person';

/** `first|middle|last|suffix`. */
function named(parts) {
  const [firstName, middleName, lastName, suffix] = parts.split('|');
  return { firstName, middleName, lastName, suffix };
}

test.each([
  ['PENA, MA. LUISA S.', 'María Luisa|Santos|Peña', 'exact'],
  ['Mr. Juan P. de la Cruz Jr.', 'Juan||Dela Cruz|Jr', 'exact'],
  ['DELACRUZ JUAN PEREZ', 'Juan|P.|Dela Cruz', 'exact'],
  ['Sta. Ana, Mary Lou', 'Marylou||Santa Ana', 'exact'],
  ['Luisa Peña', 'María Luisa||Peña', 'short'],
  ['J. Dela Cruz', 'Juan||Dela Cruz', 'short'],
  ['Beth Ramos', 'Elizabeth||Ramos', 'short'],
  ['Danny Lim', 'Danilo||Lim', 'short'],
  ['Pepe Tan', 'Jose||Tan', 'short'],
  ['Santos, Maria L.', 'Maria|Santos|Reyes', 'short'],
  ['Santos-Reyes, Maria', 'Maria|Lopez|Santos', 'close'],
  ['Gonzalez, Jhon', 'John||Gonzales', 'close'],
  ['Anna Vilanueva', 'Ana||Villanueva', 'close'],
  ['Jose Tan Jr.', 'Jose||Tan', 'close'],
  ['Santos', 'Maria||Santos', 'lone'],
  ['Maria Reyes', 'Maria||Santos', 'partly'],
  ['Reyes, Maria S.', 'Maria||Santos', 'partly'],
  ['Maria Santos Cruz', 'Maria|Santos|Reyes', 'partly'],
  ['Mario Santos', 'Maria||Santos', 'partly'],
  ['Juana Cruz', 'Juan||Cruz', 'partly'],
  ['Noel Tan', 'Joel||Tan', 'partly'],
  ['Juan Dela Cruz', 'Juan||Cruz', 'partly'],
  ['Pedro J. Cruz', 'Juan||Cruz', 'partly'],
  ['John Mark Go', 'John Paul||Go', 'partly'],
  ['Jose Tan Jr.', 'Jose||Tan|Sr.', 'partly'],
  ['Diego Santiago', 'Ana||Go', 'none'],
  ['Pedro M. Reyes', 'Maria||Santos', 'none'],
])('%s beside %s: %s', (written, stored, fit) => {
  expect(nameFit(written, named(stored))).toBe(fit);
});

test('one person is told from a twin and a namesake', () => {
  const details = { birthDate: '1990-03-04', tin: '200100001' };
  const isMaria = (name, changes = {}) =>
    isSamePerson({ ...named(name), ...details, ...changes }, { ...named('Maria||Santos'), ...details });
  expect(isMaria('MARIA||SANTOS', { birthDate: null, tin: '200100001000' })).toBe(true);
  expect(isMaria('Maria||Reyes')).toBe(true);
  expect(isMaria('Teresa||Santos', { tin: null })).toBe(false);
  expect(isMaria('Maria||Santos', { birthDate: '1995-01-01', tin: '000000000' })).toBe(false);
});

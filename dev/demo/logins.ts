import { PORTRAITS } from '@/dev/portraits/cast';
import { READY_MADE_ROLES, type ReadyMadeRole } from '@/shared/access';
import { codesOf } from '@/shared/collections';

const NAMES = [
  'Helen Ramos',
  'Marco Villanueva',
  'Ana Dela Cruz',
  'Noel Bautista',
  'Liza Peña',
  'Jomar Aquino',
  'Grace Lim',
  'Rodel Mercado',
  'Corazon Reyes',
  'Paolo Garcia',
  'Bea Tolentino',
  'Ernesto Salazar',
  'Luz Manalo',
  'Danilo Ocampo',
  'Teresa Uy',
  'Jericho Navarro',
  'Maricel Santos',
  'Arnel Domingo',
  'Divina Soriano',
  'Benjie Castillo',
  'Joy Macaraeg',
  'Kevin Pascual',
  'Imelda Tan',
  'Ramon Ibañez',
  'Nenita Flores',
  'Efren Magno',
  'Rhea Valdez',
  'Jun Abad',
  'Celia Go',
  'Oscar Dizon',
  'Amparo Rivera',
  'Gerry Panganiban',
  'Fe Alonzo',
  'Miguel Sison',
  'Perla Javier',
  'Carlo Yap',
  'Tess Galang',
  'Andres Muñoz',
  'Kim Robles',
  'Enzo De Leon',
];

export const DEMO_PEOPLE = NAMES.map((name, index) => {
  const [firstName = '', ...rest] = name.split(' ');
  return {
    employeeNo: String(101 + index).padStart(5, '0'),
    firstName,
    lastName: rest.join(' '),
    email: `${firstName.toLowerCase()}@example.test`,
    portrait: PORTRAITS[index]!,
  };
});

/** The first people above, whom the dev panel offers. */
export const TEST_LOGINS = ['Owner', 'Approver', 'Day worker', 'Night worker'].map((part, index) => ({
  ...DEMO_PEOPLE[index]!,
  part,
}));

/** Who holds each of the other roles, by their place above. */
export const ROLE_HOLDERS: Record<Exclude<ReadyMadeRole, 'owner'>, number> = {
  hr_officer: 20,
  timekeeper: 26,
  branch_manager: 30,
  payroll_officer: 22,
  payroll_approver: 28,
  accountant: 34,
};

export const STAFF_LOGINS = codesOf(ROLE_HOLDERS).map((role) => ({
  ...DEMO_PEOPLE[ROLE_HOLDERS[role]]!,
  part: READY_MADE_ROLES[role].name,
}));

import { PORTRAITS } from '@/dev/portraits/cast';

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
    firstName,
    lastName: rest.join(' '),
    email: `${firstName.toLowerCase()}@example.test`,
    portrait: PORTRAITS[index]!,
  };
});

/** The first people above, whom the dev panel offers. */
export const TEST_LOGINS = ['HR administrator', 'Approver', 'Day worker', 'Night worker'].map((part, index) => ({
  ...DEMO_PEOPLE[index]!,
  part,
}));

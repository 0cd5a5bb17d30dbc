const SURNAMES = [
  'CRUZ',
  'DELA PEÑA',
  'BAUTISTA',
  'OCAMPO',
  'VILLANUEVA',
  'MAGSINO',
  'DE LOS REYES',
  'AQUINO',
  'LIM',
  'SALAZAR',
];
const GIVEN_NAMES = ['PEDRO', 'MA. LUISA', 'JOHN PAUL', 'ANALYN', 'RAMON JR.', 'GRACE'];
const MIDDLE_NAMES = ['SANTOS', 'GARCIA', 'DELA ROSA', 'MENDOZA', 'TORRES', 'FLORES', 'RAMOS'];
const SHIFTS = ['8AM-5PM', '8:00 AM - 5:00 PM', '8AM-5PM', '10PM-6AM'];

const GROUPS = [
  'NO.',
  'EMP. NO.',
  'NAME OF EMPLOYEE',
  'BRANCH',
  'POSITION',
  'STATUS',
  'DATE',
  '',
  'CONTACT NO.',
  'E-MAIL',
];
const HEADER = [
  [...GROUPS, 'SCHED', 'RATE', '', 'ALLOWANCE', '', 'GOVERNMENT NUMBERS', '', '', '', 'IMMEDIATE HEAD', 'REMARKS'],
  [
    ...Array(6).fill(''),
    'HIRED',
    'OF BIRTH',
    '',
    '',
    '',
    'DAILY',
    'MONTHLY',
    'RICE',
    'MEAL',
    'SSS',
    'PHIC',
    'HDMF',
    'TIN',
  ],
];

function personAt(index: number) {
  const serial = String(index + 1).padStart(4, '0');
  const isMonthly = index % 5 === 0;
  const isRecent = index % 9 === 8;
  const unlessRecent = (number: string) => (isRecent ? 'ON PROCESS' : number);
  return {
    serial: String(index + 1),
    employeeNo: index < 58 ? `MF-${serial}` : '',
    name: `${SURNAMES[index % 10]}, ${GIVEN_NAMES[Math.floor(index / 10)]} ${MIDDLE_NAMES[index % 7]}`,
    branch: index < 40 ? 'MAKATI HEAD OFFICE' : 'PARAÑAQUE',
    position: isMonthly ? 'SUPERVISOR' : 'CREW',
    status: isRecent ? (index % 2 ? 'TRAINEE' : 'PROBI') : 'REGULAR',
    hiredOn: `${1 + (index % 12)}/${1 + (index % 28)}/${isRecent ? 2025 : 2019 + (index % 5)}`,
    birthDate: `${12 - (index % 12)}/${28 - (index % 27)}/${1975 + (index % 25)}`,
    phone: index % 4 ? `917555${serial}` : `0917-555-${serial} / 0928-555-${serial}`,
    email: isMonthly ? `mf${serial}@example.test` : 'N/A',
    shift: SHIFTS[index % 4],
    daily: isMonthly ? '958.47' : index % 3 ? '746/day' : '₱746.00',
    monthly: isMonthly ? '25,000' : index % 2 ? '19,458.17' : '-',
    rice: isRecent ? '-' : '1,500',
    meal: isMonthly ? '' : '50/day',
    sss: unlessRecent(`34-555${serial}-1`),
    philhealth: unlessRecent(`12-05555${serial}-2`),
    hdmf: isRecent ? 'to follow' : `1215-5555-${serial}`,
    tin: isRecent ? 'NO TIN YET' : `255-55${serial[0]}-${serial.slice(1)}`,
    head: index ? (index < 40 ? 'CRUZ, PEDRO' : 'SIR RAMON CRUZ') : '',
    remarks: isRecent ? 'for evaluation' : '',
  };
}

/** The only true errors, by the person's place in the list. */
const SLIPS: Record<number, Partial<ReturnType<typeof personAt>>> = {
  6: { sss: '34-555007-1' },
  13: { hiredOn: '2/30/2022' },
  20: { email: 'mf0021@example,test' },
  31: { employeeNo: 'MF-0031' },
  47: { status: 'RESIGNED' },
};

/** Sixty made-up people as HR officers really list them: untidy all over, and wrong in five cells. */
export function untidyMasterlist(): string[][] {
  const people = Array.from(
    { length: 60 },
    (_, index) => Object.values({ ...personAt(index), ...SLIPS[index] }) as string[],
  );
  return [
    ['MAGSINO FOODS, INC.'],
    ['EMPLOYEE MASTERLIST AS OF MAY 31, 2026'],
    [],
    ...HEADER,
    ['HEAD OFFICE'],
    ...people.slice(0, 40),
    [],
    ['COMMISSARY'],
    ...HEADER,
    ...people.slice(40),
    ['', '', 'TOTAL: 60'],
    [],
    ['', 'Prepared by:', '', '', 'Noted by:'],
    [],
    ['', '', 'HELEN B. RAMOS', '', 'MARCO D. VILLANUEVA'],
    ['', '', 'HR Officer', '', 'General Manager'],
  ];
}

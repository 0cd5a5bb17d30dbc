import { sessionOf } from '@/dev/company/actors';
import { mediaApi } from '@/shared/api/media';
import { NUMBERS } from '@/test/support/whole-company';
import { PLANNED_RATE, RATE_AFTER_MOVING } from './planted';
import { amount, digestOfPhoto, digits, words } from './spellings';

/** What each role sees of the people in its reach. `plans` is pay that no run has posted. */
const SEEN_BY = {
  hr_officer: ['names', 'numbers'],
  timekeeper: ['names', 'places'],
  branch_manager: ['names', 'places'],
  payroll_officer: ['names', 'numbers', 'accounts', 'pay', 'plans'],
  payroll_approver: ['names', 'numbers', 'accounts', 'pay', 'plans'],
  accountant: ['names', 'numbers', 'accounts', 'pay'],
};

/** Each viewer's roles, with whom each is held for. */
export const VIEWERS = [
  { hr_officer: 'everyone', payroll_officer: 'Staff' },
  { hr_officer: 'Dispatch', branch_manager: 'Mandaue' },
  { timekeeper: 'Staff', accountant: 'Sister' },
  { branch_manager: 'Makati' },
  { payroll_officer: 'Executives' },
  { payroll_approver: 'Staff' },
].map((held) => ({
  name: Object.entries(held)
    .map(([role, reach]) => `${role} for ${reach}`)
    .join(' and '),
  held: Object.entries(held),
}));

export const maySee = ({ held }, { kind, reaches }) =>
  held.some(([role, reach]) => SEEN_BY[role].includes(kind) && ['everyone', ...reaches].includes(reach));

/** Gives each viewer's address, and their tokens for the admin area and for their phone. */
export async function appointViewers(server, { appoint, office, payGroup }, { executive, branch, sister }) {
  const reaches = {
    everyone: {},
    Makati: { reach: 'offices', within: [office.id] },
    Mandaue: { reach: 'offices', within: [branch.office.id] },
    Dispatch: { reach: 'departments', within: ['Dispatch'] },
    Staff: { reach: 'payGroups', within: [payGroup.id] },
    Executives: { reach: 'payGroups', within: [executive.payGroup.id] },
    Sister: { reach: 'employers', within: [sister.payGroup.employerId] },
  };
  const emails = {};
  const tokens = {};
  for (const { name, held } of VIEWERS) {
    const grants = held.map(([role, reach]) => ({ role, ...reaches[reach] }));
    const { id, email } = await appoint(grants, { lastName: 'Viewer', officeIds: [], payGroupId: null, rate: null });
    emails[name] = email;
    tokens[name] = (await sessionOf(server, id, 'admin')).token;
    tokens[`${name}sPhone`] = (await sessionOf(server, id, 'mobile')).token;
  }
  return { emails, tokens };
}

/** `reaches` are those that the values are in. */
const within = (reaches, whose, byKind) =>
  Object.entries(byKind).flatMap(([kind, values]) => values.map((value) => ({ ...value, kind, whose, reaches })));

const identityOf = ({ id, lastName, employeeNo, sss, tin, philhealth, hdmf }) => ({
  names: [lastName, employeeNo, id].map(words),
  numbers: [sss, tin, philhealth, hdmf].map(digits),
});
const accountOf = ({ person }) => ({ accounts: [digits(person.bankAccount)] });
const postedPayOf = ({ person, payslip, bonus, adjustment }) => ({
  pay: [person.rate, payslip.gross, payslip.net, bonus.amount, adjustment.amount].map(amount),
});
const openItemsOf = ({ loan, plannedBonus }) => ({
  pay: [amount(loan.principal)],
  plans: [amount(plannedBonus.amount)],
});

/** Every value to look for, with its kind and the reaches that it is in. */
export async function telltalesOf({ hr, owner, office, punch, payslip, loan, request, planted }) {
  const { executive, mover, branch, sister } = planted;
  const selfieOf = async ({ selfieUrl }) =>
    words(digestOfPhoto((await hr(mediaApi.read, { id: selfieUrl.split('/').pop() })).bytes));
  const allOf = (reaches, whose, records) =>
    [identityOf(records.person), postedPayOf(records), openItemsOf(records)].flatMap((part) =>
      within(reaches, whose, part),
    );
  // People of a department, a pay group or an employer can work anywhere, so only a reach by offices hides an office.
  const officeOf = ({ name, lng }) =>
    within([name, 'Dispatch', 'Staff', 'Executives', 'Sister'], name, { names: [words(name)], places: [digits(lng)] });
  return [
    ...within(['Makati', 'Staff'], 'the whole company', {
      // Banks' files have no ñ. Cruz 3 and 4 approve for others, and an approver's name is no secret.
      names: ['aranda', String.raw`Cruz (?![34]\b)\d`, owner.id, request.reason].map(words),
      numbers: [NUMBERS.sss, NUMBERS.tin, NUMBERS.philhealth, NUMBERS.hdmf].map(digits),
      accounts: [digits(NUMBERS.bankAccount)],
      pay: [payslip.id, loan.id].map(words),
      places: [await selfieOf(punch)],
    }),
    ...allOf(['Makati', 'Executives'], 'the executive', executive),
    ...within(['Executives'], 'the executive', {
      ...accountOf(executive),
      plans: [amount(PLANNED_RATE)],
      // Nobody else's pay comes near, so this finds any total that has theirs in it.
      pay: [
        {
          value: 'a sum over ₱10 million',
          isNumber: true,
          pattern: /\d\d,\d{3},\d{3}\.|":-?\d{10,11}[,}]|\b[1-9]\d{7,8}\.\d\d?\b/,
        },
      ],
    }),
    ...allOf(['Mandaue', 'Dispatch'], 'the branch', branch),
    ...within(['Mandaue'], 'the branch', { places: [await selfieOf(branch.punch)] }),
    ...within(['Staff'], 'the branch', accountOf(branch)),
    ...allOf(['Sister'], 'the sister', sister),
    ...within(['Sister'], 'the sister', accountOf(sister)),
    ...within(['Makati', 'Executives', 'Staff'], 'the mover', {
      ...identityOf(mover.person),
      ...accountOf(mover),
      pay: openItemsOf(mover).pay,
    }),
    ...within(['Executives'], 'the mover', postedPayOf(mover)),
    ...within(['Staff'], 'the mover', { plans: [...openItemsOf(mover).plans, amount(RATE_AFTER_MOVING)] }),
    ...[office, branch.office, sister.office].flatMap(officeOf),
  ];
}

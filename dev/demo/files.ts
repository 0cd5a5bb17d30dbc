import { deductionApi } from '@/shared/api/deductions';
import { employeeApi } from '@/shared/api/employees';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { addDays } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { pesos } from '@/shared/money';
import type { Demo } from './organisation';

export const MADE_UP_BANKS = {
  bpi: { companyCode: '12345', fundingAccount: '0011223344', branchCode: '001' },
  bdo: { companyCode: 'M7X', fundingAccount: '0055667788' },
  metrobank: { companyCode: '00042', branchCode: '066' },
  security_bank: { fundingAccount: '0000012345678', branchCode: '0514' },
};
const ACCOUNT_LENGTHS = { bdo: 12, metrobank: 10, security_bank: 13, unionbank: 12, other_bank: 11 };

/** Gives every file something to hold: two people at each bank, a Pag-IBIG loan and a leaver. */
export async function prepareForFiles({ hr, people, firstDay }: Demo) {
  await hr(fileSettingsApi.update, {
    banks: MADE_UP_BANKS,
    signatoryName: people[0]!.name,
    signatoryPosition: people[0]!.position,
  });
  const banks = codesOf(ACCOUNT_LENGTHS);
  for (const [index, { id }] of people.slice(-2 * banks.length).entries()) {
    const payMethod = banks[index % banks.length]!;
    await hr(employeeApi.update, {
      ...(await hr(employeeApi.get, { id })),
      payMethod,
      bankAccount: String(481_516_234 + 7919 * index).padStart(ACCOUNT_LENGTHS[payMethod], '0'),
    });
  }
  const { id: employeeId, officeIds, shiftId, payGroupId, restDays, department } = people[4]!;
  await hr(deductionApi.create, {
    employeeId,
    kind: 'pagibig_loan',
    name: 'Pag-IBIG multi-purpose loan',
    principal: pesos(30_000),
    monthlyAmount: pesos(1250),
    startDate: firstDay,
  });
  await hr(employeeApi.create, {
    employeeNo: '00099',
    firstName: 'Carlo',
    middleName: 'Muñoz',
    lastName: 'Evangelista',
    position: 'Finance Manager',
    hiredOn: firstDay,
    separatedOn: addDays(firstDay, 40),
    leavingReason: 'resigned',
    ...{ officeIds, shiftId, payGroupId, restDays, department },
    rateKind: 'monthly',
    rate: pesos(68_000),
    punchExempt: true,
    sss: '3400099001',
    tin: '000099001',
    philhealth: '000000990012',
    hdmf: '100000990012',
  });
}

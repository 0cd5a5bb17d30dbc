import sharp from 'sharp';
import { uploadJpeg } from '@/dev/company/steps';
import { chainSetApi } from '@/shared/api/approval-chains';
import { cashReleaseApi, cashRequestApi, cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { requestApi } from '@/shared/api/requests';
import { addDays } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import type { Sent } from '@/shared/contract/route';
import { type Centavos, formatAmount, pesos } from '@/shared/money';
import type { Demo } from './organisation';

type Person = Demo['people'][number];

function drawReceipt(shop: string, receiptNo: string, amount: Centavos) {
  const lines = [shop, `Official receipt ${receiptNo}`, `Total PHP ${formatAmount(amount)}`, 'Thank you'];
  const printed = lines.map((line, index) => `<text x="300" y="${190 + 80 * index}">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" font-family="monospace" font-size="24" text-anchor="middle">
    <rect width="600" height="600" fill="tan"/><rect x="90" y="50" width="420" height="500" fill="ivory"/>${printed.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** An advance that is being repaid, and some requests that wait for the approver or for payroll. */
export async function addCashRequests({ server, hr, people, today }: Demo) {
  const [, marco, ana, noel, liza, jomar] = people as [Person, Person, Person, Person, Person, Person];
  const now = server.clock.now();
  await hr(cashRequestSettingsApi.update, {
    offersAdvances: true,
    advanceLimit: pesos(5000),
    offersReimbursements: true,
  });
  await hr(chainSetApi.set, { requestTypes: ['cash_advance', 'reimbursement'], tier1Superior: 'supervisor' });

  function file(person: Person, daysAgo: number, fields: Sent<typeof cashRequestApi.file>) {
    server.clock.set(instantAt(addDays(today, -daysAgo), '12:20'));
    return person.call(cashRequestApi.file, fields);
  }
  const approve = ({ id }: { id: string }) => marco.call(requestApi.decide, { id, action: 'approve' });
  async function claim(person: Person, shop: string, receiptNo: string, amount: Centavos, reason: string) {
    const attachmentUrl = await uploadJpeg(person.call, await drawReceipt(shop, receiptNo, amount), 'attachment');
    const spentOn = addDays(today, -3);
    return file(person, 2, { type: 'reimbursement', spentOn, amount, receiptNo, attachmentUrl, reason });
  }

  const { id } = await approve(
    await file(noel, 20, { type: 'cash_advance', amount: pesos(3000), instalments: 4, reason: 'School fees' }),
  );
  await hr(cashReleaseApi.release, { ids: [id], handedOverOn: addDays(today, -20) });
  await approve(await claim(ana, 'Bituin Taxi', '004512', pesos(385), 'Taxi to the Pasig warehouse'));
  await approve(await claim(liza, 'Mabini Office Supplies', '118203', pesos(1240), 'Ledgers and printer ink'));
  await file(jomar, 1, { type: 'cash_advance', amount: pesos(2000), instalments: 2, reason: 'Roof repair' });
  server.clock.set(now);
}

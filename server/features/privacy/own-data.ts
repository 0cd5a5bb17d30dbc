import { and, eq, getTableColumns, isNotNull, lte, ne } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Db } from '@/server/db/connection';
import { devices, signInAssists } from '@/server/db/schema/accounts';
import { announcementReads } from '@/server/db/schema/announcements';
import { cashOfRequest, cashRequests } from '@/server/db/schema/cash-requests';
import { employeeOffices, employeeSchedules } from '@/server/db/schema/employees';
import { facePolicies } from '@/server/db/schema/face-checks';
import { importMatches, terminalNumbers } from '@/server/db/schema/imports';
import { kioskPins, unmatchedKioskPunches } from '@/server/db/schema/kiosks';
import { labourCosts } from '@/server/db/schema/labour-costs';
import { expiredLeave, leaveEntries, leaveTypes } from '@/server/db/schema/leave';
import { checkedAccounts, payChanges } from '@/server/db/schema/maker-checker';
import { media } from '@/server/db/schema/media';
import { messages } from '@/server/db/schema/messages';
import { offices } from '@/server/db/schema/offices';
import { itemEntries, ownAmounts, payItems } from '@/server/db/schema/pay-catalogue';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { adjustments, deductions, earnings, openingBalances } from '@/server/db/schema/pay-items';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { deletionRequests } from '@/server/db/schema/privacy';
import { punches } from '@/server/db/schema/punches';
import { offeredPhotos, recentFaces } from '@/server/db/schema/reference-photos';
import { homeZones, offeredHomes, remoteArrangements } from '@/server/db/schema/remote-work';
import { requests, standIns } from '@/server/db/schema/requests';
import { dayReviews } from '@/server/db/schema/day-reviews';
import { rosterEntries } from '@/server/db/schema/roster';
import { requestedDays } from '@/server/db/schema/schedule-requests';
import { serviceChargeShares } from '@/server/db/schema/service-charges';
import { shifts } from '@/server/db/schema/shifts';
import { salaryCredits } from '@/server/db/schema/sss-benefits';
import { terminalTaps, terminalUsers } from '@/server/db/schema/terminals';
import { timeTotals } from '@/server/db/schema/time-totals';
import { findHistory } from '@/server/features/employees/history';
import { findEmployee } from '@/server/features/employees/lookup';
import { loadRates } from '@/server/features/employees/terms';
import { listReferences } from '@/server/features/enrolment/references';
import { isUserOf } from '@/server/features/terminals/users';
import { asNowRead } from '@/server/features/time-records/directions';
import { presentMessage } from '@/server/features/messages/present';
import { announcedEarnings, announcedOwnAmounts, isAnnouncedDeduction } from '@/server/rules/announced';
import { isSettled } from '@/server/rules/pay/final-pay';
import { type Context, today } from '@/server/services/context';
import { readPhoto } from '@/server/services/media-store';
import type { CalendarDate } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import type { Download } from '@/shared/contract/route';
import { wordLines } from '@/shared/pay-wording/lines';

/** Their rows of these are given whole, so none may hold what HR has yet to announce. */
const OWN_TABLES: Record<string, MySqlTable & { employeeId: MySqlColumn }> = {
  offices: employeeOffices,
  schedules: employeeSchedules,
  roster: rosterEntries,
  reviewedDays: dayReviews,
  timeTotals,
  devices,
  signInAssists,
  offeredPhotos,
  facePolicies,
  remoteArrangements,
  homeZones,
  offeredHomes,
  requests,
  requestedDays,
  standIns,
  leaveEntries,
  expiredLeave,
  openingBalances,
  salaryCredits,
  serviceChargeShares,
  checkedAccounts,
  terminalNumbers,
  importMatches,
  terminalTaps,
  announcementReads,
  deletionRequests,
};

async function postedPayslips(db: Db, employeeId: string) {
  const { start, end, payDate } = payPeriods;
  const { gross, contributions, taxable, tax, deductionsTotal, reimbursed, net } = payslips;
  const posted = await db
    .select({
      start,
      end,
      payDate,
      gross,
      contributions,
      taxable,
      tax,
      deductionsTotal,
      reimbursed,
      net,
      lines: payslipDetails.lines,
    })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(and(eq(payslips.employeeId, employeeId), eq(payPeriods.status, 'posted')))
    .orderBy(payslips.periodEnd);
  return posted.map((payslip) => ({ ...payslip, lines: wordLines(payslip.lines) }));
}

function postedCosts(db: Db, employeeId: string) {
  const { officeId, cost, workedMin, overtimeMin, absenceMin } = labourCosts;
  return db
    .select({ periodEnd: payPeriods.end, officeId, cost, workedMin, overtimeMin, absenceMin })
    .from(payPeriods)
    .innerJoin(labourCosts, and(eq(labourCosts.payPeriodId, payPeriods.id), eq(labourCosts.employeeId, employeeId)))
    .where(eq(payPeriods.status, 'posted'))
    .orderBy(payPeriods.end);
}

/** What HR means to pay on leaving is known from the final payslip. */
async function readHistory(db: Db, employeeId: string) {
  const { employments, terms } = await findHistory(db, employeeId);
  return {
    employments: employments.map((employment) => ({
      ...employment,
      ...(!isSettled(employment) && { leavingPay: null, exGratia: null }),
      position: undefined,
    })),
    terms,
    rates: (await loadRates(db, [employeeId])).get(employeeId) ?? [],
  };
}

async function readPayItems(db: Db, employeeId: string, date: CalendarDate) {
  const allEarnings = await db.select().from(earnings).where(eq(earnings.employeeId, employeeId));
  const allDeductions = await db.select().from(deductions).where(eq(deductions.employeeId, employeeId));
  return {
    earnings: announcedEarnings(allEarnings, date),
    ownAmounts: announcedOwnAmounts(
      await db.select().from(ownAmounts).where(eq(ownAmounts.employeeId, employeeId)),
      date,
    ),
    quantities: await db
      .select()
      .from(itemEntries)
      .where(and(eq(itemEntries.employeeId, employeeId), lte(itemEntries.date, date))),
    deductions: allDeductions.filter((deduction) => isAnnouncedDeduction(deduction, date)),
    adjustments: await db
      .select()
      .from(adjustments)
      .where(and(eq(adjustments.employeeId, employeeId), isNotNull(adjustments.payslipId))),
  };
}

/** Without those that called them to decide a colleague's request. */
const readMessages = (db: Db, employeeId: string) =>
  db
    .select()
    .from(messages)
    .where(and(eq(messages.employeeId, employeeId), ne(messages.kind, 'approval')));

async function readRecords(db: Db, employeeId: string, date: CalendarDate) {
  const records: Record<string, unknown> = {
    format: 1,
    about: 'Amounts are in centavos. A time that ends in Z is in UTC, 8 hours behind Manila.',
    // The version rises with a planned change too.
    employee: { ...(await findEmployee(db, employeeId)), version: undefined },
    ...(await readHistory(db, employeeId)),
    ...(await readPayItems(db, employeeId, date)),
    referencePhotos: await listReferences(db, [employeeId]),
    selfiesUsedForMatching: await db
      .select({ selfieId: recentFaces.selfieId })
      .from(recentFaces)
      .where(eq(recentFaces.employeeId, employeeId)),
    punches: await asNowRead(db, await db.select().from(punches).where(eq(punches.employeeId, employeeId))),
    namesOnTerminals: await db.select().from(terminalUsers).where(isUserOf(db, employeeId)),
    kioskPin: await db.select({ setAt: kioskPins.setAt }).from(kioskPins).where(eq(kioskPins.employeeId, employeeId)),
    kioskPunchesThatMayBeYours: await db
      .select({ type: unmatchedKioskPunches.type, at: unmatchedKioskPunches.at })
      .from(unmatchedKioskPunches)
      .where(eq(unmatchedKioskPunches.employeeId, employeeId)),
    payslips: await postedPayslips(db, employeeId),
    cashRequests: await db
      .select(getTableColumns(cashRequests))
      .from(cashRequests)
      .innerJoin(requests, cashOfRequest)
      .where(eq(requests.employeeId, employeeId)),
    labourCosts: await postedCosts(db, employeeId),
    bankAccountChanges: await db
      .select({ at: payChanges.at, change: payChanges.change })
      .from(payChanges)
      .where(and(eq(payChanges.employeeId, employeeId), eq(payChanges.kind, 'account'))),
    messages: (await readMessages(db, employeeId)).map(presentMessage),
  };
  for (const [name, table] of Object.entries(OWN_TABLES))
    records[name] = await db.select().from(table).where(eq(table.employeeId, employeeId));
  return records;
}

async function readNames(db: Db, isMentioned: (row: { id: string }) => boolean) {
  const named = await Promise.all(
    [offices, shifts, payGroups, payItems, leaveTypes].map((table) =>
      db.select({ id: table.id, name: table.name }).from(table),
    ),
  );
  return Object.fromEntries(
    named
      .flat()
      .filter(isMentioned)
      .map(({ id, name }) => [id, name]),
  );
}

/** Photos are read one at a time, so years of selfies take no more memory than one. */
async function* zipped(db: Db, records: object, photoIds: string[]) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function add(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array) {
    zip.add(entry);
    entry.push(bytes, true);
    return chunks.splice(0);
  }
  yield* add(new ZipDeflate('my-data.json'), Buffer.from(JSON.stringify(records, null, 2)));
  for (const id of photoIds) {
    const photo = await readPhoto(db, id);
    if (photo) yield* add(new ZipPassThrough(`photos/${photo.purpose}/${id}.jpg`), photo.jpeg);
  }
  zip.end();
  yield* chunks;
}

export async function packOwnData(context: Context, employeeId: string): Promise<Download> {
  const { db } = context;
  const records = await readRecords(db, employeeId, today(context));
  const mentioned = new Set(JSON.stringify(records).match(/[\da-f-]{36}/g));
  const isMentioned = ({ id }: { id: string }) => mentioned.has(id);
  // A colleague's photo is the uploader's until it is put to use.
  const photos = await db.select({ id: media.id }).from(media).where(eq(media.ownerId, employeeId));
  return {
    type: 'application/zip',
    fileName: `tapat-my-data-${today(context)}.zip`,
    body: zipped(db, { ...records, namesById: await readNames(db, isMentioned) }, idsOf(photos.filter(isMentioned))),
  };
}

import type { storedTemplateMatches } from '@/server/db/stored/bank-templates';
import type { storedCarry } from '@/server/db/stored/carry';
import type { storedDays } from '@/server/db/stored/days';
import type { ValueOf } from '@/server/db/stored/format';
import type { storedImportCounts, storedRowMends } from '@/server/db/stored/imports';
import type { storedCostPart } from '@/server/db/stored/labour-costs';
import type { storedGroupRates, storedLawTable } from '@/server/db/stored/law';
import type { storedLeaveTerms } from '@/server/db/stored/leave';
import type { storedOpeningBalance } from '@/server/db/stored/opening-balances';
import type { storedPaidSpan } from '@/server/db/stored/paid-spans';
import type { storedCitations, storedCutoffRules } from '@/server/db/stored/pay-groups';
import type { storedPayItemTerms } from '@/server/db/stored/pay-items';
import type { storedLines } from '@/server/db/stored/payslip-lines';
import type {
  storedApprovals,
  storedEmployerShares,
  storedLoanBalances,
  storedPayslipTerms,
  storedTaxItems,
  storedYearToDate,
} from '@/server/db/stored/payslips';
import type { storedProblems } from '@/server/db/stored/problems';
import type { storedReviewMarks } from '@/server/db/stored/punches';
import type { storedRequestDays } from '@/server/db/stored/requests';
import type { storedRestDays, storedShiftTerms } from '@/server/db/stored/schedules';
import type { storedCompanySettings, storedFileSettings } from '@/server/db/stored/settings';
import type { storedFigures } from '@/server/db/stored/time-totals';
import type { PostedRecord } from '@/server/rules/attendance/release-1-postings';
import type { RequestDay, Shift } from '@/server/rules/attendance/types';
import type { CostPart } from '@/server/rules/labour-cost/office-costs';
import type { DatedItemTerms } from '@/server/rules/pay/items/given';
import type { Carry, EmployerShares, PaidSpan, PayslipTerms } from '@/server/rules/pay/types';
import type { DatedTerms } from '@/server/rules/requests/leave-credits';
import type { Company } from '@/shared/api/company';
import type { TemplateMatches } from '@/shared/api/bank-templates';
import type { FileSettings } from '@/shared/api/file-settings';
import type { GroupRates } from '@/shared/api/group-premiums';
import type { RowMend } from '@/shared/api/import-mends';
import type { ImportCounts } from '@/shared/api/imports';
import type { LawTable } from '@/shared/api/law';
import type { OpeningBalance } from '@/shared/api/opening-balances';
import type { Problem } from '@/shared/api/payroll';
import type { Approval, Citations, LoanBalance, PayslipLine, YearToDate } from '@/shared/api/payslips';
import type { ReviewMark } from '@/shared/api/punch-review';
import type { Weekday } from '@/shared/calendar';
import type { CutoffRules } from '@/shared/pay-calendar';
import type { TaxItems } from '@/shared/tax-items';
import type { Figures } from '@/shared/time-figures';

/** Optional fields count too. Otherwise one could be renamed, and read as missing from every stored row. */
type EveryField<Value> = Value extends (infer Item)[]
  ? EveryField<Item>[]
  : Value extends object
    ? { [Field in keyof Value]-?: EveryField<Value[Field]> }
    : Value;

type Stored<Format> = EveryField<ValueOf<Format>>;
type Used<Value> = EveryField<Value>;

/** The two can stand in for each other only if their values have the very same fields and codes. */
type Exactly<Value> = (value: Value) => Value;
declare function stored<Format>(): Exactly<Stored<Format>>;
declare function isUsedAs<Value>(format: Exactly<Used<Value>>): void;

/*
 * Only the compiler reads this file. Stored values go to the rules and the API as they are, with no copying, and each line
 * below fails when one side changes without the other. To mend it, change the latest format in `server/db/stored` if no
 * release has written it, or if you only add a code or an optional field. Otherwise add a format with `followedBy`.
 */

isUsedAs<Approval[]>(stored<typeof storedApprovals>());
isUsedAs<Carry>(stored<typeof storedCarry>());
isUsedAs<Citations>(stored<typeof storedCitations>());
isUsedAs<Company>(stored<typeof storedCompanySettings>());
isUsedAs<CostPart>(stored<typeof storedCostPart>());
isUsedAs<CutoffRules>(stored<typeof storedCutoffRules>());
isUsedAs<DatedItemTerms[]>(stored<typeof storedPayItemTerms>());
isUsedAs<DatedTerms[]>(stored<typeof storedLeaveTerms>());
isUsedAs<PostedRecord[]>(stored<typeof storedDays>());
isUsedAs<EmployerShares>(stored<typeof storedEmployerShares>());
isUsedAs<Figures>(stored<typeof storedFigures>());
isUsedAs<FileSettings>(stored<typeof storedFileSettings>());
isUsedAs<TemplateMatches>(stored<typeof storedTemplateMatches>());
isUsedAs<GroupRates>(stored<typeof storedGroupRates>());
isUsedAs<RowMend[]>(stored<typeof storedRowMends>());
isUsedAs<ImportCounts>(stored<typeof storedImportCounts>());
isUsedAs<Exclude<LawTable, LawTable<'premiums'>> | (LawTable<'premiums'> & { belowLawConfirmed: boolean })>(
  stored<typeof storedLawTable>(),
);
isUsedAs<LoanBalance[]>(stored<typeof storedLoanBalances>());
isUsedAs<OpeningBalance>(stored<typeof storedOpeningBalance>());
isUsedAs<PaidSpan>(stored<typeof storedPaidSpan>());
isUsedAs<PayslipLine[]>(stored<typeof storedLines>());
isUsedAs<PayslipTerms>(stored<typeof storedPayslipTerms>());
isUsedAs<Problem[]>(stored<typeof storedProblems>());
isUsedAs<RequestDay[]>(stored<typeof storedRequestDays>());
isUsedAs<ReviewMark[]>(stored<typeof storedReviewMarks>());
isUsedAs<Shift['terms']>(stored<typeof storedShiftTerms>());
isUsedAs<TaxItems>(stored<typeof storedTaxItems>());
isUsedAs<Weekday[]>(stored<typeof storedRestDays>());
isUsedAs<YearToDate>(stored<typeof storedYearToDate>());

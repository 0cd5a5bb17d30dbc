import { PERMISSIONS, REACH_KINDS } from '@/shared/access';
import { ADJUSTED_PAY } from '@/shared/api/adjustments';
import { CHAIN_SCOPES, SUPERIORS } from '@/shared/api/approval-chains';
import { DUTIES } from '@/shared/api/approvers';
import { COVERAGES, PHILHEALTH_COVERAGES } from '@/shared/api/contributions';
import { DEDUCTION_KINDS, DEDUCTION_STATUSES } from '@/shared/api/deductions';
import { DE_MINIMIS_KINDS, EARNING_KINDS } from '@/shared/api/earnings';
import {
  EMPLOYMENT_STATUSES,
  LEAVING_REASONS,
  PAY_METHODS,
  RATE_KINDS,
  ROLES,
  WEEKDAY_NAMES,
} from '@/shared/api/employees';
import { MINIMUM_WAGE_OVERRULINGS, TERMS } from '@/shared/api/employments';
import { FACE_CHECKS } from '@/shared/api/face-check';
import { CELL_CONTENTS, DATE_STYLES } from '@/shared/api/bank-templates';
import { CSV_CONTENTS } from '@/shared/api/file-settings';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import { IMPORT_KINDS } from '@/shared/api/imports';
import { LAW_KINDS } from '@/shared/api/law';
import { LEAVE_GRANTS, LEAVE_KINDS } from '@/shared/api/leave';
import { DAYS_TO_CONVERT, EXPIRY_DECISIONS } from '@/shared/api/leave-cash';
import { WAGE_REGIONS, WAGE_TIERS } from '@/shared/api/offices';
import { PERIOD_STATUSES } from '@/shared/api/pay-groups';
import { BASES, CONDITIONS, TAX_KINDS } from '@/shared/api/pay-items';
import { RUN_KINDS } from '@/shared/api/payslips';
import { PUNCH_SOURCES, PUNCH_STATUSES, PUNCH_TYPES, REJECT_REASONS } from '@/shared/api/punches';
import { HALVES, REQUEST_STATUSES, REQUEST_TYPES } from '@/shared/api/requests';
import { SHARED_BY, SHARING_STATES } from '@/shared/api/service-charges';
import { TAP_CLOCKS, TAP_HOLDS } from '@/shared/api/terminals';
import { DAY_DECISIONS, EXCEPTIONS } from '@/shared/api/time-records';
import { LEAVING_CAUSES } from '@/shared/leaving-causes';
import { CUTOFF_CHOICES, FREQUENCIES } from '@/shared/pay-calendar';
import { REMOTE_PLACES } from '@/shared/remote-work';
import { SPREADSHEET_FORMATS } from '@/shared/spreadsheet-formats';

type Labels = Record<string, string | { label: string }>;

/** Fields whose own names would not read well. Any other is spelled out from its name. */
export const FIELD_NAMES: Record<string, string> = {
  employeeNo: 'Employee number',
  email: 'E-mail',
  hiredOn: 'Hire date',
  separatedOn: 'Last day',
  isApprover: 'Approves requests',
  supervisorId: 'Reports to',
  payMethod: 'Paid through',
  rateKind: 'Paid by',
  raisePercent: 'Raise in percent',
  sss: 'SSS',
  tin: 'TIN',
  philhealth: 'PhilHealth',
  hdmf: 'Pag-IBIG',
  pagibig: 'Pag-IBIG',
  sssCoverage: TERMS.sssCoverage,
  philhealthCoverage: TERMS.philhealthCoverage,
  pagibigCoverage: TERMS.pagibigCoverage,
  extraSavings: TERMS.extraSavings,
  mp2Savings: TERMS.mp2Savings,
  pagibigBranch: 'Pag-IBIG branch code',
  mp2Account: 'MP2 account',
  prorated: 'Pro rata',
  contributes: 'Counts for SSS and Pag-IBIG',
  inThirteenthMonth: 'Counts for the 13th month',
  withinPayGroupIds: 'Only within pay groups',
  lowestDaily: 'Lowest tier',
  receiptNo: 'Receipt number',
  rdoCode: 'RDO code',
  zipCode: 'ZIP code',
  lat: 'Latitude',
  lng: 'Longitude',
  payDate: 'Payday',
  payLagDays: 'Days until payday',
  otThresholdMin: 'Overtime threshold',
  breakPaid: 'Paid break',
  gapsUnpaid: 'Time clocked out is unpaid',
  restDayWorkNeedsApproval: 'Rest-day work needs an approval',
  suspensionPaidAfterMin: 'Work that earns a suspended day',
  tier1ApproverId: 'Tier 1 approver',
  tier2ApproverId: 'Tier 2 approver',
  standInId: 'Stand-in',
  t1ApproverId: 'Tier 1 approver',
  t2ApproverId: 'Tier 2 approver',
  t1Remark: 'Tier 1 remark',
  t2Remark: 'Tier 2 remark',
};

/** Bookkeeping, and copies of what another field says. */
export const HIDDEN_FIELD =
  /^(id|ids|version|slot|payState|givenTo|paidByGroupIds|earlier|unpaidFrom|wageOrderRaise|changeable|addressedToNames|caughtUpThrough|updatedAt|inForceSince|crossesMidnight|officeNames|payGroupNames|groupName|holidayId|changeable|employe[er]Name|supervisorName|tier\d\w*Name)$/;

/** Fields that hold centavos, themselves or in all their parts. */
export const MONEY_FIELD =
  /^(rate|principal|perPeriod|arrears|arrearsPerPeriod|paid|net|gross|tax|basic|thirteenthMonth|items|month|over|fixed|floor|low|high|lowPay|leavingPay|exGratia|daily)$|(amount|savings|lowestDaily|balance|benefit|credit|creditLimit|advanceLimit|creditStep|ceilings?|exclusion)$/i;

/** Fields that hold codes. Only these are reworded, so that what people typed stays as they typed it. */
export const CODE_FIELDS: Record<string, Labels> = {
  action: {},
  basis: BASES,
  check: FACE_CHECKS,
  conditions: CONDITIONS,
  contributionsOn: CUTOFF_CHOICES,
  converts: DAYS_TO_CONVERT,
  dateStyle: DATE_STYLES,
  decision: { ...DAY_DECISIONS, ...EXPIRY_DECISIONS },
  deMinimis: DE_MINIMIS_KINDS,
  duties: DUTIES,
  earningKind: EARNING_KINDS,
  employmentStatus: EMPLOYMENT_STATUSES,
  exception: EXCEPTIONS,
  format: SPREADSHEET_FORMATS,
  frequency: FREQUENCIES,
  grant: LEAVE_GRANTS,
  half: HALVES,
  hold: TAP_HOLDS,
  holds: { ...CELL_CONTENTS, ...CSV_CONTENTS },
  kind: {
    ...EARNING_KINDS,
    ...DEDUCTION_KINDS,
    ...LAW_KINDS,
    ...RATE_KINDS,
    ...IMPORT_KINDS,
    ...RUN_KINDS,
    ...LEAVE_KINDS,
  },
  leavingCause: LEAVING_CAUSES,
  leavingReason: LEAVING_REASONS,
  minimumWage: MINIMUM_WAGE_OVERRULINGS,
  pagibigCoverage: COVERAGES,
  part: ADJUSTED_PAY,
  payMethod: PAY_METHODS,
  permissions: PERMISSIONS,
  philhealthCoverage: PHILHEALTH_COVERAGES,
  place: REMOTE_PLACES,
  rateKind: RATE_KINDS,
  reach: REACH_KINDS,
  region: WAGE_REGIONS,
  rejectReason: REJECT_REASONS,
  requestType: REQUEST_TYPES,
  requestTypes: REQUEST_TYPES,
  restDays: WEEKDAY_NAMES,
  role: ROLES,
  scope: CHAIN_SCOPES,
  sharedBy: SHARED_BY,
  sharing: SHARING_STATES,
  source: PUNCH_SOURCES,
  sssCoverage: COVERAGES,
  status: { ...DEDUCTION_STATUSES, ...PERIOD_STATUSES, ...PUNCH_STATUSES, ...REQUEST_STATUSES },
  takenOn: CUTOFF_CHOICES,
  taxKind: TAX_KINDS,
  term: TERMS,
  tier1Superior: SUPERIORS,
  tier2Superior: SUPERIORS,
  timeBy: TAP_CLOCKS,
  type: { ...HOLIDAY_TYPES, ...PUNCH_TYPES, ...REQUEST_TYPES },
  wageRegion: WAGE_REGIONS,
  wageTier: WAGE_TIERS,
  weekday: WEEKDAY_NAMES,
  weekdays: WEEKDAY_NAMES,
  weekEndsOn: WEEKDAY_NAMES,
};

import type { CertificateItem } from '@/server/rules/reports/tax-year';
import type { BlankForm, Box } from '@/server/services/pdf/blank-form';

// BIR Form 2316 of September 2021: its words, and the places of its parts and boxes, in points.

/** 8.5 by 13 inches. */
export const LONG_BOND: [number, number] = [612, 936];

const LEFT = 29;
const MIDDLE = 307;
const RIGHT = 583;
const HALF = MIDDLE - LEFT;
const WHOLE = RIGHT - LEFT;
const AMOUNT_WIDTH = 102;
const SHADE = 0.85;
const HEAVY = { weight: 1.5 };

const across = (y: number, height: number): Box => ({ x: LEFT, y, width: WHOLE, height });

function drawBand(form: BlankForm, title: string, y: number, x = LEFT, width = HALF) {
  form.frame({ x, y, width, height: 9 }, { grey: SHADE });
  form.words(title, x + 6, y + 0.8, { size: 7.5, width: width - 12, centred: true });
}

function drawHead(form: BlankForm) {
  form.frame({ x: LEFT, y: 23, width: 33, height: 17 }, { grey: SHADE, weight: 0 });
  form.words('For BIR\nUse Only', LEFT + 2, 24, { size: 7 });
  form.words('BCS/\nItem:', LEFT + 37, 24, { size: 7 });
  const centred = { width: WHOLE, centred: true };
  form.words('*Republic of the Philippines*\n*Department of Finance*\n*Bureau of Internal Revenue*', LEFT, 14, centred);
  form.frame(across(42, 42), HEAVY);
  form.frame({ x: LEFT + 96, y: 42, width: 306, height: 42 }, { weight: 1 });
  form.words('BIR Form No.', LEFT, 44, { size: 7, width: 96, centred: true });
  form.words('*2316*', LEFT, 51, { size: 24, width: 96, centred: true });
  form.words('September 2021 (ENCS)', LEFT, 74, { size: 7, width: 96, centred: true });
  form.words('*Certificate of Compensation*\n*Payment/Tax Withheld*', LEFT, 43, { ...centred, size: 14 });
  form.words('For Compensation Payment With or Without Tax Withheld', LEFT, 75, centred);
  form.words('2316 9/21ENCS', RIGHT - 60, 75);
  form.words('Fill in all applicable spaces. Mark all appropriate boxes with an "X".', LEFT + 2, 85, { size: 7 });

  form.frame({ x: LEFT, y: 93, width: HALF, height: 633 }, { grey: SHADE, ...HEAVY });
  form.frame({ x: MIDDLE, y: 93, width: RIGHT - MIDDLE, height: 633 }, { grey: SHADE, ...HEAVY });
  form.words('*1*   For the Year\n     (YYYY)', LEFT + 4, 94.5);
  form.words('*2*   For the Period\n     From _(MM/DD)_', MIDDLE + 4, 94.5);
  form.words('To _(MM/DD)_', 460, 103);
  return { year: form.comb(119, 95, 71, 4), from: form.comb(381, 95, 71, 4), to: form.comb(506, 95, 71, 4) };
}

/** Three groups of three digits, and the branch code. */
function drawTin(form: BlankForm, item: number, y: number) {
  form.words(`*${item}*  TIN`, LEFT + 3, y + 2);
  const groups = [3, 3, 3, 5].map((places, index) => {
    const x = 80 + index * 50;
    if (index) {
      form.frame({ x: x - 12, y: y + 2, width: 12, height: 15 }, { grey: 0.7 });
      form.words('*-*', x - 12, y + 5, { width: 12, centred: true });
    }
    return form.comb(x, y + 2, places === 3 ? 38 : 71, places);
  });
  form.line(LEFT, y + 19.5, HALF);
  return groups;
}

/** A row of the left side whose box stands under its label. */
function drawRow(form: BlankForm, label: string, y: number, width = 267) {
  form.words(label, LEFT + 3, y + 1);
  form.line(LEFT, y + 26, HALF);
  return form.field(LEFT + 7, y + 9, width);
}

function drawRowWithCode(form: BlankForm, label: string, codeLabel: string, y: number, places = 4) {
  form.words(codeLabel, 251, y + 1);
  return { text: drawRow(form, label, y, 212), code: form.comb(303 - places * 12, y + 9, places * 12, places) };
}

function drawEmployee(form: BlankForm) {
  drawBand(form, '*Part I - Employee Information*', 112);
  const tin = drawTin(form, 3, 121);
  const nameLabel = "*4* Employee's Name _(Last Name, First Name, Middle Name)_";
  const name = drawRowWithCode(form, nameLabel, '*5* RDO Code', 141, 3);
  const address = drawRowWithCode(form, '*6* Registered Address', '*6A* ZIP Code', 167);
  drawRowWithCode(form, '*6B* Local Home Address', '*6C* ZIP Code', 193);
  drawRow(form, '*6D* Foreign Address', 219);
  form.words('*7* Date of Birth _(MM/DD/YYYY)_', LEFT + 3, 246);
  form.words('*8* Contact Number', 158, 246);
  form.frame({ x: LEFT, y: 245, width: 124, height: 26 });
  form.words('*9* Statutory Minimum Wage rate per day', LEFT + 3, 276);
  form.words('*10* Statutory Minimum Wage rate per month', LEFT + 3, 294.5);
  for (const y of [271, 289.5, 308]) form.line(LEFT, y, HALF);
  form.words('*11*', LEFT + 3, 312.5);
  form.words(
    'Minimum Wage Earner (MWE) whose compensation is exempt from\nwithholding tax and not subject to income tax',
    62,
    308.8,
    { size: 7 },
  );
  return {
    tin,
    name,
    address,
    birthDate: form.comb(41, 254, 101, 8),
    phone: form.comb(161, 254, 142, 11),
    dailyWage: form.field(201, 273, AMOUNT_WIDTH),
    monthlyWage: form.field(201, 291, AMOUNT_WIDTH),
    minimumWageEarner: form.field(43, 310, 14, 13),
  };
}

function drawEmployer(form: BlankForm, title: string, item: number, y: number) {
  drawBand(form, title, y);
  return {
    tin: drawTin(form, item, y + 9),
    name: drawRow(form, `*${item + 1}* Employer's Name`, y + 28.5),
    address: drawRowWithCode(form, `*${item + 2}* Registered Address`, `*${item + 2}A* ZIP Code`, y + 54.5),
  };
}

function drawTypeOfEmployer(form: BlankForm) {
  form.words('*15*  Type of Employer', LEFT + 3, 409);
  form.words('Main Employer', 127, 409);
  form.words('Secondary Employer', 210, 409);
  form.field(193, 407, 14, 12.5);
  return form.field(110, 407, 14, 12.5);
}

type AmountRow = [item: CertificateItem, label: string];

const SUMMARY: AmountRow[] = [
  ['19', 'Gross Compensation Income from Present\nEmployer _(Sum of Items 38 and 52)_'],
  ['20', 'Less: Total Non-Taxable/Exempt Compensation\nIncome from Present Employer _(From Item 38)_'],
  ['21', 'Taxable Compensation Income from Present\nEmployer _(Item 19 Less Item 20) (From Item 52)_'],
  ['22', 'Add: Taxable Compensation Income from\nPrevious Employer, if applicable'],
  ['23', 'Gross Taxable Compensation Income\n_(Sum of Items 21 and 22)_'],
  ['24', 'Tax Due'],
  ['25A', 'Amount of Taxes Withheld\n*25A* Present Employer'],
  ['25B', '*25B* Previous Employer, if applicable'],
  ['26', 'Total Amount of Taxes Withheld as adjusted\n_(Sum of Items 25A and 25B)_'],
  ['27', '5% Tax Credit (PERA Act of 2008)'],
  ['28', 'Total Taxes Withheld _(Sum of Items 26 and 27)_'],
];
const EXEMPT: AmountRow[] = [
  ['29', 'Basic Salary (including the exempt P250,000 & below)\nor the Statutory Minimum Wage of the MWE'],
  ['30', 'Holiday Pay (MWE)'],
  ['31', 'Overtime Pay (MWE)'],
  ['32', 'Night Shift Differential (MWE)'],
  ['33', 'Hazard Pay (MWE)'],
  ['34', '13th Month Pay and Other Benefits\n_(maximum of P90,000)_'],
  ['35', 'De Minimis Benefits'],
  ['36', 'SSS, GSIS, PHIC & PAG-IBIG Contributions\nand Union Dues _(Employee share only)_'],
  ['37', 'Salaries and Other Forms of Compensation'],
  ['38', 'Total Non-Taxable/Exempt Compensation\nIncome _(Sum of Items 29 to 37)_'],
];
const REGULAR: AmountRow[] = [
  ['39', 'Basic Salary'],
  ['40', 'Representation'],
  ['41', 'Transportation'],
  ['42', 'Cost of Living Allowance (COLA)'],
  ['43', 'Fixed Housing Allowance'],
];
const SUPPLEMENTARY: AmountRow[] = [
  ['45', 'Commission'],
  ['46', 'Profit Sharing'],
  ['47', "Fees Including Director's Fees"],
  ['48', 'Taxable 13th Month Benefits'],
  ['49', 'Hazard Pay'],
  ['50', 'Overtime Pay'],
];
const TOTAL_TAXABLE: AmountRow = ['52', 'Total Taxable Compensation Income\n_(Sum of Items 39 to 51B)_'];

const ROW_PITCH = 19.4;

/** Parts IV-A and IV-B. */
function drawAmounts(form: BlankForm) {
  const amounts = new Map<CertificateItem, Box>();
  const amountField = (x: number, y: number) => form.field(x + 171, y, AMOUNT_WIDTH);

  function drawRows(rows: AmountRow[], x: number, top: number) {
    for (const [index, [item, label]] of rows.entries()) {
      const y = Math.round(10 * (top + index * ROW_PITCH)) / 10;
      const labelTop = label.includes('\n') ? y - 1 : y + 3.5;
      // An item with a letter has its number in its label.
      if (item !== '25B') form.words(`*${parseInt(item, 10)}*`, x + 3, labelTop);
      form.words(label, x + 15, labelTop, { width: 153 });
      amounts.set(item, amountField(x, y));
    }
  }

  /** Gives the box that says what its first amount is. */
  function drawOthers(item: 44 | 51, y: number) {
    form.words(`*${item}*  Others _(specify)_`, MIDDLE + 3, y);
    form.words(`*${item}A*`, MIDDLE + 12, y + 13.5);
    form.words(`*${item}B*`, MIDDLE + 12, y + 32);
    amounts.set(`${item}A`, amountField(MIDDLE, y + 10));
    amountField(MIDDLE, y + 28.5);
    form.field(MIDDLE + 29, y + 28.5, 134);
    return form.field(MIDDLE + 29, y + 10, 134);
  }

  drawBand(form, '*Part IVA - Summary*', 501.5);
  drawRows(SUMMARY, LEFT, 513.5);
  const title = '*Part IV-B Details of Compensation Income & Tax Withheld from Present Employer*';
  drawBand(form, title, 112, MIDDLE, RIGHT - MIDDLE);
  form.words('*A. NON-TAXABLE/EXEMPT COMPENSATION INCOME*', MIDDLE + 3, 127, { width: 162 });
  form.words('Amount', MIDDLE + 171, 127, { width: AMOUNT_WIDTH, centred: true });
  drawRows(EXEMPT, MIDDLE, 141.5);
  form.words('*B. TAXABLE COMPENSATION INCOME REGULAR*', MIDDLE + 3, 339, { width: 152 });
  drawRows(REGULAR, MIDDLE, 354);
  const otherRegular = drawOthers(44, 449);
  form.words('*SUPPLEMENTARY*', MIDDLE + 15, 495);
  drawRows(SUPPLEMENTARY, MIDDLE, 503);
  const otherSupplementary = drawOthers(51, 619);
  drawRows([TOTAL_TAXABLE], MIDDLE, 667.5);
  return { amounts, otherRegular, otherSupplementary };
}

/** Gives the place of the printed name. */
function drawSignatureLine(form: BlankForm, item: number, caption: string, { x, y, width }: Omit<Box, 'height'>): Box {
  form.words(`*${item}*`, x - 11, y - 8);
  form.line(x, y, width);
  form.words(caption, x, y + 1, { width, centred: true });
  return { x, y: y - 12, width, height: 12 };
}

const EMPLOYERS_SIGNATURE = 'Present Employer/Authorized Agent Signature over Printed Name';
const EMPLOYEES_SIGNATURE = 'Employee Signature over Printed Name';

const DECLARATION = `      I/We declare, under the penalties of perjury that this certificate has been made in good faith, verified by me/us, and to the best of my/our knowledge and belief, is true and correct, pursuant to
the provisions of the National Internal Revenue Code, as amended, and the regulations issued under authority thereof. Further, I/we give my/our consent to the processing of my/our information
as contemplated under the *Data Privacy Act of 2012 (R.A. No. 10173) for legitimate and lawful purposes.`;

function drawDeclaration(form: BlankForm) {
  form.frame(across(726, 23), { grey: SHADE, weight: 1 });
  form.words(DECLARATION, LEFT + 9, 727.5, { size: 6.1, width: WHOLE - 16 });
  form.words('*CONFORME:*', LEFT + 3, 782);
  for (const [label, y] of [
    ['Date Signed', 757],
    ['Date Signed', 787],
    ['Date Issued', 813],
  ] as const) {
    form.words(label, 363, y + 4);
    form.comb(410, y, 101, 8);
  }
  form.words('CTC/Valid ID No.\nof Employee', LEFT + 3, 812);
  form.field(93, 813, 100);
  form.words('Place of\nIssue', 209, 812);
  form.field(240, 813, 102);
  form.words('Amount paid, if CTC', 520, 804, { size: 6.5 });
  form.field(530, 813, 44);
  return {
    employer: drawSignatureLine(form, 53, EMPLOYERS_SIGNATURE, { x: 56, y: 771, width: 235 }),
    employee: drawSignatureLine(form, 54, EMPLOYEES_SIGNATURE, { x: 56, y: 802, width: 235 }),
  };
}

const EMPLOYER_HAS_FILED = `    I declare, under the penalties of perjury that the information herein stated are
reported under BIR Form No. 1604-C which has been filed with the Bureau of
Internal Revenue.`;
const EMPLOYEE_QUALIFIES = `          I declare, under the penalties of perjury that I am qualified under substituted filing of Income Tax Return
(BIR Form No. 1700), since I received purely compensation income from only one employer in the Philippines
for the calendar year; that taxes have been correctly withheld by my employer (tax due equals tax withheld); that
the BIR Form No. 1604-C filed by my employer to the BIR shall constitute as my income tax return; and that BIR
Form No. 2316 shall serve the same purpose as if BIR Form No. 1700 has been filed pursuant to the provisions
of Revenue Regulations (RR) No. 3-2002, as amended.`;

function drawSubstitutedFiling(form: BlankForm) {
  drawBand(form, '*To be accomplished under substituted filing*', 831, LEFT, WHOLE);
  form.frame({ x: LEFT, y: 840, width: HALF, height: 64 }, { weight: 1 });
  form.words(EMPLOYER_HAS_FILED, LEFT + 16, 842, { size: 7, width: 250 });
  form.words(EMPLOYEE_QUALIFIES, MIDDLE + 6, 841.5, { size: 5.8, width: 264 });
  const headOfAccounting = `${EMPLOYERS_SIGNATURE}\n(Head of Accounting/Human Resource or Authorized Representative)`;
  return {
    employer: drawSignatureLine(form, 55, headOfAccounting, { x: 56, y: 884, width: 235 }),
    employee: drawSignatureLine(form, 56, EMPLOYEES_SIGNATURE, { x: 345, y: 894, width: 210 }),
  };
}

/** Draws the blank form, and gives its boxes. BIR's seal and bar code are left out. */
export function drawBlank2316(form: BlankForm) {
  const boxes = {
    ...drawHead(form),
    employee: drawEmployee(form),
    present: drawEmployer(form, '*Part II - Employer Information* _(Present)_', 12, 325),
    mainEmployer: drawTypeOfEmployer(form),
    previous: drawEmployer(form, '*Part III - Employer Information* _(Previous)_', 16, 421),
    ...drawAmounts(form),
    signers: drawDeclaration(form),
    substitutedSigners: drawSubstitutedFiling(form),
    stamp: { x: 432, y: 48, width: 150, height: 24 },
    /** In the margin, for what the form has no box for. */
    notes: across(913, 12),
  };
  form.frame(across(42, 862), HEAVY);
  form.words('*NOTE: The BIR Data Privacy is in the BIR website (www.bir.gov.ph)', LEFT + 3, 905.5, { size: 7 });
  return boxes;
}
export type Boxes2316 = ReturnType<typeof drawBlank2316>;

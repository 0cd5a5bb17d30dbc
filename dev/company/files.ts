import { seededRandom } from '@/dev/random';
import { importApi, importCounts, type ImportKind } from '@/shared/api/imports';
import { type DateRange, datesIn, weekdayOf } from '@/shared/calendar';
import { instantAt, withCompanyOffset } from '@/shared/company-time';
import type { Call } from '@/shared/contract/client';
import { followJob } from '@/shared/contract/follow-job';
import type { Sent } from '@/shared/contract/route';

const SURNAMES = ['DELA CRUZ', 'PEÑA', 'SANTOS', 'REYES', 'BAUTISTA', 'OCAMPO', 'VILLANUEVA', 'MAGSINO', 'TAN'];
const GIVEN_NAMES = ['JUAN', 'MARIA LUISA', 'JOSE', 'ANA', 'RAMON', 'LIZA', 'PAOLO', 'GRACE', 'NOEL', 'BEA'];

/** A masterlist as an HR officer keeps it. Person n has biometric ID n, and earns ₱800 a day. */
export function sampleMasterlist(size: number): string[][] {
  const people = Array.from({ length: size }, (_, index) => {
    const serial = String(index + 1).padStart(5, '0');
    return [
      `N-${serial}`,
      `${SURNAMES[index % SURNAMES.length]}, ${GIVEN_NAMES[index % GIVEN_NAMES.length]} P.`,
      `n${serial}@example.test`,
      `${1 + (index % 12)}/${13 + (index % 15)}/2021`,
      index % 3 ? 'Production' : 'Warehouse',
      '₱800.00',
      `03-40${serial}-1`,
      `1205000${serial}`,
      `1210-000${serial}`,
      `2001${serial}`,
      String(index + 1),
      index % 2 ? 'F' : 'M',
    ];
  });
  return [
    ['EMPLOYEE MASTERLIST'],
    [],
    [
      'Emp. No.',
      'Name',
      'Email Address',
      'Date Hired',
      'Dept.',
      'Daily Rate',
      'SSS #',
      'PhilHealth No.',
      'HDMF',
      'TIN',
      'Biometric ID',
      'Sex',
    ],
    ...people,
    ['TOTAL', String(size)],
  ];
}

/** A terminal whose state never changes, for an 08:00–17:00 shift with Sundays off. Some people tap twice. */
export function sampleTerminalLog(numbers: number[], range: DateRange, seed = 1): string[] {
  const { between, chance } = seededRandom(seed);
  const line = (number: number, at: number) =>
    `${String(number).padStart(9)}\t${withCompanyOffset(at).slice(0, 19).replace('T', ' ')}\t1\t0\t1\t0`;
  return datesIn(range)
    .filter((date) => weekdayOf(date) !== 'sun')
    .flatMap((date) =>
      ['07:35', '17:00'].flatMap((earliest) =>
        numbers.flatMap((number) => {
          const at = +instantAt(date, earliest) + between(0, 1200) * 1000;
          return chance(0.05) ? [line(number, at), line(number, at + 20_000)] : line(number, at);
        }),
      ),
    );
}

export const uploadFile = async (hr: Call, kind: ImportKind, contents: string | Uint8Array, fileName = 'file.csv') =>
  (await hr(importApi.upload, { kind, fileName }, new Blob([new Uint8Array(Buffer.from(contents))]))).id;

/** Uploads and saves a file, and gives its counts by label. */
export async function importFile(
  hr: Call,
  kind: ImportKind,
  contents: string | Uint8Array,
  choices: Sent<typeof importApi.save>['choices'] = {},
) {
  const job = await hr(importApi.save, { id: await uploadFile(hr, kind, contents), choices });
  return Object.fromEntries(importCounts.parse(await followJob(hr, job)).map(({ label, count }) => [label, count]));
}

import { desc, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { companySettings, employers, FIRST_EMPLOYER_ID } from '@/server/db/schema/company';
import { type Company, companyFields } from '@/shared/api/company';
import type { Employer } from '@/shared/api/employers';
import { invalid } from '@/shared/contract/api-error';
import { firstEmployerId, loadEmployers } from './employers';

/** The first employer's details, with the settings that hold for the whole install. */
export async function readCompany(db: Db): Promise<Company> {
  const [latest] = await db
    .select()
    .from(companySettings)
    .where(eq(companySettings.employerId, FIRST_EMPLOYER_ID))
    .orderBy(desc(companySettings.version))
    .limit(1);
  return companyFields.parse(latest?.settings ?? {});
}

type Identity = Pick<Employer, 'name' | 'tin'>;

/** A head office's TIN is written with a branch code of zeros, or with none. */
const taxpayerOf = (tin: string) => `${tin.slice(0, 9)}-${Number(tin.slice(9))}`;

function refuseLookalike({ name, tin }: Identity, others: Employer[]) {
  if (!name && others.length) throw invalid({ name: 'With sister companies, each needs its name.' });
  for (const other of others) {
    if (other.name?.toLowerCase() === name?.toLowerCase()) throw invalid({ name: 'Another employer has this name.' });
    if (tin && other.tin && taxpayerOf(tin) === taxpayerOf(other.tin))
      throw invalid({ tin: `This is the TIN of ${other.name}, and each employer files under its own.` });
  }
}

export async function storeSettings(db: Db, employerId: string, settings: Identity & Pick<Company, 'version'>) {
  // Saves take turns on this one row, so that two can't take the same name.
  await db
    .select()
    .from(employers)
    .where(eq(employers.id, await firstEmployerId(db)))
    .for('update');
  const others = (await loadEmployers(db)).filter(({ id }) => id !== employerId);
  refuseLookalike(settings, others);
  await db.insert(companySettings).values({ employerId, version: settings.version, settings });
}

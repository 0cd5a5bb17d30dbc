import { desc } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { companySettings } from '@/server/db/schema/company';
import { type Company, companyFields } from '@/shared/api/company';

export async function readCompany(db: Db): Promise<Company> {
  const [latest] = await db.select().from(companySettings).orderBy(desc(companySettings.version)).limit(1);
  return companyFields.parse(latest?.settings ?? {});
}

import { inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { invalid } from '@/shared/contract/api-error';

export async function refuseUnknownOffices(db: Db, officeIds: string[]) {
  if ((await db.$count(offices, inArray(offices.id, officeIds))) < new Set(officeIds).size)
    throw invalid({ officeIds: NO_LONGER_EXISTS });
}

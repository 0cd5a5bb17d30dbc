import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { requests, type StoredRequest } from '@/server/db/schema/requests';
import { notFound } from '@/shared/contract/api-error';

export async function findRequest(db: Db, id: string): Promise<StoredRequest> {
  const [request] = await db.select().from(requests).where(eq(requests.id, id));
  if (!request) throw notFound('request');
  return request;
}

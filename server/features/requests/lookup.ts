import { and, eq, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { requests, type StoredRequest } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { ApiError } from '@/shared/contract/api-error';

export const requestNotFound = () =>
  new ApiError(404, 'not_found', 'This request was not found. HR may have reassigned it to someone else.');

export async function findRequest(db: Db, id: string): Promise<StoredRequest> {
  const [request] = await db.select().from(requests).where(eq(requests.id, id));
  if (!request) throw requestNotFound();
  return request;
}

/** Changes to one person's requests take turns, and each sees the last one's result. */
export async function lockRequest(db: Db, id: string) {
  const employee = await findEmployee(db, (await findRequest(db, id)).employeeId, { lock: true });
  return { employee, request: await findRequest(db, id) };
}

export const approvesAttachment = async (db: Db, approverId: string, mediaId: string) =>
  (await db.$count(
    requests,
    and(
      eq(requests.attachmentId, mediaId),
      or(eq(requests.t1ApproverId, approverId), eq(requests.t2ApproverId, approverId)),
    ),
  )) > 0;

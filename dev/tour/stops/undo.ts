import type { Demo } from '@/dev/demo/organisation';
import type { Stop } from '@/dev/tour/stop';
import { auditApi } from '@/shared/api/audit';

const undoOfRotation = async ({ hr }: Demo) =>
  `/hr/audit-log/undo/${(await hr(auditApi.list, { search: 'rotation' })).rows[0]?.undoId}`;

export const stops: Stop[] = [{ name: 'hr-undo', as: 'hr', path: undoOfRotation }];

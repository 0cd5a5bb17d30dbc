import { type StoredPunch, wasSentToHr } from '@/server/db/schema/punches';

export function withAppeal(punch: StoredPunch): StoredPunch & { appeal: 'waiting' | 'declined' | null } {
  if (punch.status !== 'rejected' || !wasSentToHr(punch)) return { ...punch, appeal: null };
  return { ...punch, appeal: punch.inReview ? 'waiting' : 'declined' };
}

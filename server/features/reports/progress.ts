import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { downloadProgress } from '@/server/db/schema/reports';

const SAVE_EVERY_MS = 300;

/** Passes items through, and keeps count of them for whoever asks about the download. */
export const progressCounter = (db: Db, id: string | undefined) =>
  async function* <Item>(items: Iterable<Item> | AsyncIterable<Item>, total: number): AsyncGenerator<Item> {
    if (!id) return yield* items;
    let [done, savedAt] = [0, performance.now()];
    try {
      for await (const item of items) {
        yield item;
        done++;
        if (performance.now() - savedAt < SAVE_EVERY_MS) continue;
        await db.insert(downloadProgress).values({ id, done, total }).onDuplicateKeyUpdate({ set: { done } });
        savedAt = performance.now();
      }
    } finally {
      await db.delete(downloadProgress).where(eq(downloadProgress.id, id));
    }
  };
export type WithProgress = ReturnType<typeof progressCounter>;

export async function readProgress(db: Db, id: string) {
  const [progress] = await db.select().from(downloadProgress).where(eq(downloadProgress.id, id));
  return progress ?? { done: 0, total: 0 };
}

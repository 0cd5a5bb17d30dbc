import { eq } from 'drizzle-orm';
import { NIL, v5 } from 'uuid';
import { downloadProgress } from '@/server/db/schema/reports';
import type { Context } from '@/server/services/context';

const SAVE_EVERY_MS = 300;

/** The caller makes a download's id up, so it is stored in a form that nobody else can ask for. */
const storedIdOf = ({ caller }: Context, progressId: string) => v5(`${caller.id} ${progressId}`, NIL);

/** Passes items through, and keeps count of them for whoever asks about the download. */
export const progressCounter = (context: Context, progressId: string | undefined) =>
  async function* <Item>(items: Iterable<Item> | AsyncIterable<Item>, total: number): AsyncGenerator<Item> {
    if (!progressId) return yield* items;
    const { db } = context;
    const id = storedIdOf(context, progressId);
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

export async function readProgress(context: Context, progressId: string) {
  const id = storedIdOf(context, progressId);
  const [progress] = await context.db.select().from(downloadProgress).where(eq(downloadProgress.id, id));
  return progress ?? { done: 0, total: 0 };
}

import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { actingAs } from '@/dev/company/actors';
import { honestSubmission, uploadJpeg } from '@/dev/company/steps';
import { media } from '@/server/db/schema/media';
import { readPhoto } from '@/server/services/media-store';
import { punchApi } from '@/shared/api/punches';
import { MAKATI } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { openCompany } from './company';
import { scratch, startDatabase } from './mysql';
import { assertNothingLost, startPunching } from './punch-stream';
import { startSite } from './site';

/** As docs/operations.md gives them. */
const DUMP_OPTIONS = [
  '--single-transaction',
  '--hex-blob',
  '--no-tablespaces',
  '--set-gtid-purged=OFF',
  '--default-character-set=utf8mb4',
];

/** A dump taken during punches and payrolls is restored into an empty MySQL server. */
export async function restore(drill) {
  const [original, empty] = await Promise.all([startDatabase(drill), startDatabase(drill)]);
  const site = await startSite(drill, original.url);
  const company = await openCompany(site);
  const stream = startPunching(drill, company.phones);
  await Promise.all([company.runWeek(0), stream.more(40)]);

  const file = path.join(scratch, 'tapat.sql');
  const beforeDump = [...stream.acknowledged];
  await company.steps.importing(1);
  await company.steps.computing(1);
  await Promise.all([
    original.client('mysqldump', ...DUMP_OPTIONS, `--result-file=${file}`, 'tapat'),
    company.steps.posting(1).then(() => company.runWeek(2)),
  ]);
  await stream.stop();

  await empty.client('mysql', `--execute=source ${file}`, 'tapat');
  const restored = await startSite(drill, empty.url);
  await assert.rejects(restored.startServer({ DATA_KEY: '00'.repeat(32) }), /DATA_KEY is not the key/);
  const photos = await restored.context.db.select().from(media);
  for (const { id, jpeg } of photos) assert.ok(jpeg.equals((await readPhoto(site.context.db, id)).jpeg));
  drill.note(
    `A dump of ${(statSync(file).size / 1e6).toFixed(1)} MB gave back ${photos.length} photos byte for byte, and only to its own key.`,
  );
  drill.note(await assertNothingLost(restored, beforeDump));

  const phone = actingAs(restored, company.phones[0].id);
  const punch = honestSubmission(MAKATI, new Date(), await uploadJpeg(phone, await faces.own.selfie(), 'selfie'));
  assert.equal((await phone(punchApi.submit, punch)).status, 'accepted');
}

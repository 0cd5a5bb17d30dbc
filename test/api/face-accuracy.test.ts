import { readdirSync } from 'node:fs';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { faceScore } from '@/server/rules/punches/face-score';
import { PASSING_FACE_SCORE } from '@/shared/face-scores';
import { startFaceMatcher } from '@/server/services/faces/matcher';
import { FACE_PHOTOS, facePhoto } from '@/test/support/faces';

const matcher = startFaceMatcher(path.resolve('dev/server/face-worker.cjs'), { warm: false });
afterAll(() => matcher.close());

const read = async (name) => matcher.read(await facePhoto(name));

describe.skipIf(!FACE_PHOTOS)('the matcher on real photos (skipped without FACE_PHOTOS)', () => {
  test('at most 0.1% of impostors pass and 1% of honest selfies fail', { timeout: 300_000 }, async () => {
    const people = await Promise.all(
      readdirSync(path.join(FACE_PHOTOS, 'people')).map((id) =>
        Promise.all([read(`people/${id}/reference.jpg`), read(`people/${id}/selfie.jpg`)]),
      ),
    );
    const pairs = people.flatMap(([reference], one) =>
      people.map(([, selfie], other) => ({
        honest: one === other,
        passes: faceScore(reference.embedding, selfie.embedding) >= PASSING_FACE_SCORE,
      })),
    );
    expect(
      pairs.filter(({ honest, passes }) => !honest && passes).length / (pairs.length - people.length),
    ).toBeLessThanOrEqual(0.001);
    expect(pairs.filter(({ honest, passes }) => honest && !passes).length / people.length).toBeLessThanOrEqual(0.01);
  });

  test.each([
    ['no-face', 'no_face'],
    ['two-faces', 'multiple_faces'],
    ['background-face', null],
    ['rotated', null],
  ])('%s gives the problem %s', async (name, problem) => {
    expect((await read(`odd/${name}.jpg`)).problem).toBe(problem);
  });
});

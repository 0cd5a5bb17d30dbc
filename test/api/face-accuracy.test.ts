import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { measureFaces } from '@/bench/faces';
import { referenceFlawOf } from '@/server/rules/punches/photo-quality';
import { startFaceMatcher } from '@/server/services/faces/matcher';
import { PASSING_LIVENESS } from '@/shared/face-scores';
import { FACE_PHOTOS, facePhoto } from '@/test/support/faces';

const matcher = startFaceMatcher(path.resolve('dev/server/face-worker.cjs'), { warm: false });
afterAll(() => matcher.close());

const read = async (name) => matcher.read(await facePhoto(`${name}.jpg`));

describe.skipIf(!FACE_PHOTOS)('the matcher on real photos (skipped without FACE_PHOTOS)', () => {
  test('at most 0.1% of impostors pass, and 1% of honest photos fail', { timeout: 300_000 }, async () => {
    const seen = [];
    const recording = { read: async (jpeg) => seen[seen.push(await matcher.read(jpeg)) - 1] };
    const { falseAccept, falseReject } = await measureFaces(recording, FACE_PHOTOS);
    expect(falseAccept).toBeLessThanOrEqual(0.001);
    expect(falseReject).toBeLessThanOrEqual(0.01);
    expect(seen.filter(({ liveness }) => liveness < PASSING_LIVENESS).length / seen.length).toBeLessThanOrEqual(0.01);
    expect(seen.map(referenceFlawOf).filter(Boolean)).toEqual([]);
  });

  test.each([
    ['no-face', 'no_face'],
    ['two-faces', 'multiple_faces'],
    ['background-face', null],
    ['rotated', null],
  ])('%s gives the problem %s', async (name, problem) => {
    expect((await read(`odd/${name}`)).problem).toBe(problem);
  });

  test.each([
    ['live/live', true],
    ['presented/print', false],
    ['presented/screen', false],
  ])('%s passes liveness: %s', async (name, passes) => {
    expect((await read(name)).liveness >= PASSING_LIVENESS).toBe(passes);
  });

  test('a three-quarter view is no reference photo', async () => {
    expect(referenceFlawOf(await read('people/006/left'))).toBe('turned_away');
  });
});

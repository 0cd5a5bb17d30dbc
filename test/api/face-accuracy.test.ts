import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { measureFaces } from '@/bench/faces';
import { templateOf } from '@/server/rules/punches/face-template';
import { referenceFlawOf } from '@/server/rules/punches/photo-quality';
import { recognise } from '@/server/rules/punches/recognise';
import { startFaceMatcher } from '@/server/services/faces/matcher';
import { PASSING_LIVENESS } from '@/shared/face-scores';
import { FACE_PHOTOS, facePhoto, faces, retouch, rotated } from '@/test/support/faces';

const matcher = startFaceMatcher(path.resolve('dev/server/face-worker.cjs'), { warm: false });
afterAll(() => matcher.close());

const read = async (name) => matcher.read(await facePhoto(`${name}.jpg`));

test('the benchmark uses every reference photo, whatever its name and size, and counts the whole verdict', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'tapat-faces-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const photos = {
    'Ana Cruz/reference-1.jpg': faces.nobody.selfie(),
    'Ana Cruz/Reference (2).JPG': retouch(faces.own.reference(), (image) => image.resize(1500)),
    'Ana Cruz/selfie_a.jpeg': faces.own.selfie(),
    'Ana Cruz/selfie_copy.jpg': faces.own.reference(),
    'Ana Cruz/notes.txt': 'Not a photo',
    'visitor/selfie.jpg': faces.stranger.selfie(),
  };
  for (const [name, photo] of Object.entries(photos)) {
    await mkdir(path.join(folder, 'people', path.dirname(name)), { recursive: true });
    await writeFile(path.join(folder, 'people', name), await photo);
  }
  expect(await measureFaces(matcher, folder)).toMatchObject({
    falseAccept: 0,
    impostorPairs: 1,
    falseReject: 0,
    honestRefused: 0.5,
    refusedFor: { reused_selfie: 1 },
    enrolmentWouldRefuse: { no_face: 1 },
  });
});

describe.skipIf(!FACE_PHOTOS)('the matcher on real photos (skipped without FACE_PHOTOS)', () => {
  test('at most 0.1% of impostors pass, and 1% of honest photos fail', async () => {
    const { falseAccept, honestRefused, enrolmentWouldRefuse } = await measureFaces(matcher, FACE_PHOTOS);
    expect(falseAccept).toBeLessThanOrEqual(0.001);
    expect(honestRefused).toBeLessThanOrEqual(0.01);
    expect(enrolmentWouldRefuse).toEqual({});
  });

  test('30 people who lean are each recognised, and 15 strangers are not', async () => {
    const people = (await readdir(path.join(FACE_PHOTOS, 'people'))).sort().slice(0, 45);
    const templates = new Map();
    for (const id of people.slice(0, 30)) {
      const photos = [];
      for (const view of ['reference', 'left', 'right']) photos.push((await read(`people/${id}/${view}`)).embedding);
      templates.set(id, templateOf(photos));
    }
    for (const id of people) {
      const { embedding } = await matcher.read(await rotated(facePhoto(`people/${id}/selfie.jpg`), 30));
      expect(recognise(embedding, templates)).toBe(templates.has(id) ? id : undefined);
    }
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

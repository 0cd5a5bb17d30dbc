import { describe, expect, test } from 'vitest';
import { scoreAgainst, templateOf } from '@/server/rules/punches/face-template';
import { referenceFlawOf } from '@/server/rules/punches/photo-quality';
import { recognise } from '@/server/rules/punches/recognise';
import { judgeSelfie } from '@/server/rules/punches/selfie';

/** A unit vector with the given cosine to `ANA`. What is left of it lies along an axis of its own. */
function alike(cosine, axis) {
  const embedding = new Float32Array(8);
  embedding[0] = cosine;
  embedding[axis] += Math.sqrt(1 - cosine ** 2);
  return embedding;
}
const ANA = alike(1, 1);

const faceWith = (fields = {}) => ({
  problem: null,
  embedding: alike(0.8, 1),
  liveness: 1,
  hash: '0'.repeat(64),
  light: 230,
  faceLight: 200,
  sharpness: 1,
  cheekContrast: 0.04,
  eyeDistancePx: 70,
  noseOffset: 0,
  yawDeg: 0,
  ...fields,
});
const turned = (liveness) => ({ side: 'left', reading: faceWith({ liveness, noseOffset: 0.4, yawDeg: 35 }) });
const judge = (fields, evidence = {}) =>
  judgeSelfie(faceWith(fields), { template: templateOf([ANA]), knownHashes: [], attended: true, ...evidence });
const passes = (template, embedding) => scoreAgainst(template, embedding) >= 0.6;

describe('a template', () => {
  test('asks a cosine of 0.53 of one photo, and 0.56 of three that are as alike as photos from different days', () => {
    expect(templateOf([ANA]).passingCosine).toBeCloseTo(0.53, 2);
    expect(templateOf([1, 2, 3].map((axis) => alike(Math.sqrt(0.7), axis))).passingCosine).toBeCloseTo(0.56, 2);
  });

  test('of three photos passes a selfie that each alone would refuse', () => {
    const photos = [1, 2, 3].map((axis) => alike(0.8, axis));
    const selfie = alike(0.64, 4);
    expect(photos.map((photo) => passes(templateOf([photo]), selfie))).toEqual([false, false, false]);
    expect(passes(templateOf(photos), selfie)).toBe(true);
  });

  test('with one poor photo still passes a clear match of the good one, but not a marginal one', () => {
    const template = templateOf([ANA, alike(0, 1)]);
    expect([0.62, 0.55].map((cosine) => passes(template, alike(cosine, 2)))).toEqual([true, false]);
  });

  test('follows a face that changes, but can’t be walked to another face selfie by selfie', () => {
    const changed = alike(0.45, 1);
    expect(passes(templateOf([ANA]), changed)).toBe(false);
    const fresh = templateOf([ANA], [alike(0.75, 1)]);
    expect(passes(fresh, changed)).toBe(true);
    expect(templateOf([ANA], [alike(0.75, 1), alike(0.69, 1), changed])).toEqual(fresh);
  });
});

test.each([
  ['sure', 0.9, {}, { refusal: null, strong: true }],
  ['in doubt', 0.89, {}, { refusal: 'head_turn_needed', turnOwed: true }],
  ['in doubt, with a turn', 0.6, { turn: turned(0.3) }, { refusal: null, turnOwed: false, strong: false }],
  ['in doubt offline', 0.6, { attended: false }, { refusal: null, turnExcused: true, turnOwed: true }],
  ['in doubt offline, holding another office’s turns', 0.6, { attended: false, heldTurns: true }, { refusal: null }],
  ['failing', 0.3, {}, { refusal: 'head_turn_needed' }],
  ['failing, with a live turn', 0.3, { turn: turned(0.8) }, { refusal: null }],
  ['failing, with a turn that fails too', 0.3, { turn: turned(0.49) }, { refusal: 'not_live' }],
  ['failing offline', 0.3, { attended: false }, { refusal: 'not_live' }],
  ['hopeless, even with a live turn', 0.05, { turn: turned(1) }, { refusal: 'not_live' }],
])('liveness that is %s', (_, liveness, evidence, verdict) => {
  expect(judge({ liveness }, evidence)).toMatchObject(verdict);
});

test('backlight explains failed liveness, and neither fails a selfie nor hides a stranger', () => {
  const backlit = { light: 255, faceLight: 130 };
  expect(judge({ ...backlit, liveness: 0.02 })).toMatchObject({ refusal: 'too_dark', backlit: true });
  expect(judge(backlit)).toMatchObject({ refusal: null, backlit: false });
  expect(judge({ ...backlit, embedding: alike(0.1, 1) }).refusal).toBe('face_mismatch');
});

test.each([{ embedding: alike(0.69, 1) }, { sharpness: 0.2 }, { yawDeg: 30 }, { cheekContrast: 0.3 }])(
  'a selfie that is a weak match, blurred, turned or masked passes, and is not strong (%#)',
  (fields) => expect(judge(fields)).toMatchObject({ refusal: null, strong: false }),
);

test.each([
  [{ eyeDistancePx: 22, sharpness: 0.4 }, null],
  [{ eyeDistancePx: 22, sharpness: 0.2 }, 'too_far'],
  [{ eyeDistancePx: 18 }, 'too_far'],
  [{ maskedLikeness: 0.9, cheekContrast: 0.05 }, 'masked'],
  [{ maskedLikeness: 0.72, cheekContrast: 0.4 }, 'masked'],
  [{ maskedLikeness: 0.6, cheekContrast: 0.9 }, null],
])('a reference photo with %j has the flaw %s', (fields, flaw) => {
  expect(referenceFlawOf(faceWith(fields))).toBe(flaw);
});

test.each([
  [{}, undefined],
  [{ ana: 0.64 }, 'ana'],
  [{ ana: 0.62, ben: 0.1 }, undefined],
  [{ ben: 0.69, ana: 0.8, cy: 0.2 }, 'ana'],
  [{ ben: 0.71, ana: 0.8 }, undefined],
  [{ ben: 0.58, ana: 0.65 }, undefined],
])('among people with the cosines %j, the one recognised is %s', (cosines, id) => {
  const templates = Object.entries(cosines).map(([name, cosine]) => [name, templateOf([alike(cosine, 1)])]);
  expect(recognise(ANA, new Map(templates))).toBe(id);
});

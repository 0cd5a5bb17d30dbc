import type { Page } from '@playwright/test';
import { altering, answering } from '@/dev/tour/replies';
import { pressing, type Stop } from '@/dev/tour/stop';
import { type Punch, type PunchAnswer, punchApi } from '@/shared/api/punches';

const punching = (name: string, act: Stop['act'], ...given: NonNullable<Stop['given']>): Stop => ({
  name,
  as: 'employee',
  path: '/me/punch/in',
  given,
  act,
});

const reaching =
  (text: string, ...buttons: string[]) =>
  async (page: Page) => {
    await pressing(...buttons)(page);
    await page.getByText(text).first().waitFor();
  };
const SUBMIT = ['Take selfie', 'Submit'];

const standingAt = (latitude: number, accuracy: number) => (page: Page) =>
  page.context().setGeolocation({ latitude, longitude: 121.026, accuracy });
const nothingAllowed = (page: Page) => page.context().clearPermissions();
/** The upload never ends. */
const weakSignal = (page: Page) => page.route('/media', () => {});
const headTurnAsked = altering(punchApi.timeClock, (clock) => ({
  ...clock,
  offices: clock.offices.map((office) => ({ ...office, headTurn: true })),
  headTurns: [{ id: 'tour', side: 'left' as const }],
}));
const judged = (status: Punch['status'], rejectReason: Punch['rejectReason'] = null, more?: Partial<PunchAnswer>) =>
  answering(punchApi.submit, ({ id, type, capturedAt: at }): PunchAnswer => ({
    id,
    type,
    at,
    status,
    rejectReason,
    source: 'browser',
    officeId: null,
    distanceM: null,
    ...more,
  }));

async function readyWithoutLight(page: Page) {
  await pressing(/screen light/)(page);
  await page.getByRole('button', { name: 'Take selfie', disabled: false }).waitFor();
}

async function rejectedAfterWaiting(page: Page) {
  await pressing(...SUBMIT, 'Done')(page);
  await page.unroute('/media');
  await page.goto('/me');
  await reaching('was not counted')(page);
}

const sitting = (name: string, text: string, ...buttons: string[]): Stop => ({
  name,
  as: 'employee',
  path: '/me/reference-photo',
  async act(page) {
    await page.getByRole('checkbox', { name: /I consent/ }).click();
    await reaching(text, 'Open the camera', ...buttons)(page);
  },
});

export const stops: Stop[] = [
  punching('punch-not-allowed', reaching('is not allowed'), nothingAllowed),
  punching('punch-locating', reaching('Accurate to'), standingAt(14.5547, 240)),
  punching('punch-outside', reaching('The zone begins'), standingAt(14.557, 15)),
  punching('punch-camera', readyWithoutLight),
  punching('punch-preview', reaching('Retake', 'Take selfie')),
  punching('punch-head-turn', reaching('turn your head', 'Take selfie'), headTurnAsked),
  punching(
    'punch-turn-asked',
    reaching('your punch counts at', ...SUBMIT),
    judged('rejected', 'head_turn_needed', { turnAsked: 'right' }),
  ),
  punching(
    'punch-backlit',
    reaching('Light from behind', ...SUBMIT),
    judged('rejected', 'too_dark', { backlit: true }),
  ),
  punching('punch-accepted', reaching('Accepted', ...SUBMIT), judged('accepted')),
  punching('punch-saved', reaching('keeps this time', ...SUBMIT), weakSignal),
  punching('waiting-punches', pressing(...SUBMIT, 'Done', /1 punch waiting/), weakSignal),
  punching('home-not-counted', rejectedAfterWaiting, weakSignal, judged('rejected', 'face_mismatch')),
  // The tour's camera shows another person than the approver, and a rejected punch changes no time record.
  { ...punching('punch-rejected', reaching('Send to HR', ...SUBMIT)), as: 'approver' },
  { name: 'punch-rejected-day', as: 'approver', path: ({ today }) => `/me/time/${today}` },
  { name: 'reference-photo', as: 'employee', path: '/me/reference-photo' },
  sitting('reference-photo-camera', 'Take photo 2', 'Take photo 1'),
  sitting('reference-photo-check', 'Check your photos', 'Take photo 1', 'Take photo 2', 'Take photo 3'),
  ...['queue', 'photos', 'refused', 'all', 'turns'].map((tab): Stop => ({
    name: `hr-punch-review-${tab}`,
    as: 'hr',
    path: `/hr/punches?tab=${tab}`,
  })),
];

import type { Page } from '@playwright/test';
import { pressing, type Stop } from '@/dev/tour/stop';
import type { TimeClock } from '@/shared/api/punches';

const punching = (name: string, act: Stop['act']): Stop => ({ name, as: 'employee', path: '/me/punch/in', act });

const standing = (latitude: number, accuracy: number, text: RegExp) => async (page: Page) => {
  await page.context().setGeolocation({ latitude, longitude: 121.026, accuracy });
  await page.reload();
  await page.getByText(text).waitFor();
};

/** Changes only the reply, so that later stops are asked for no head turn. */
async function askedToTurn(page: Page) {
  await page.context().route('**/time-clock', async (route) => {
    const reply: TimeClock = await (await route.fetch()).json();
    const offices = reply.offices.map((office) => ({ ...office, headTurn: true }));
    await route.fulfill({ json: { ...reply, offices, headTurns: [{ id: 'tour', side: 'left' }] } });
  });
  await page.reload();
  await pressing('Take selfie')(page);
  await page.getByText(/turn your head/).waitFor();
}

async function rejected(page: Page) {
  await pressing('Take selfie', 'Submit')(page);
  await page.getByText('Send to HR').first().waitFor();
}

export const stops: Stop[] = [
  punching('punch-locating', standing(14.5547, 240, /Accurate to/)),
  punching('punch-outside', standing(14.557, 15, /The zone begins/)),
  punching('punch-camera', pressing(/screen light/)),
  punching('punch-preview', pressing('Take selfie')),
  punching('punch-head-turn', askedToTurn),
  // The tour's camera shows another person than the approver, and a rejected punch changes no time record.
  { ...punching('punch-rejected', rejected), as: 'approver' },
  { name: 'punch-rejected-day', as: 'approver', path: ({ today }) => `/me/time/${today}` },
  { name: 'reference-photo', as: 'employee', path: '/me/reference-photo' },
  ...['queue', 'photos', 'refused', 'all', 'turns'].map((tab): Stop => ({
    name: `hr-punch-review-${tab}`,
    as: 'hr',
    path: `/hr/punches?tab=${tab}`,
  })),
];

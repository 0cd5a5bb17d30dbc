import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { TEST_LOGINS } from '@/dev/demo/logins';
import type { PLACES, SUBJECTS } from '@/dev/panel-api';

interface Choices {
  place: keyof typeof PLACES;
  subject: keyof typeof SUBJECTS;
  /** The seed of each person's portrait, by their id. */
  portraits: Record<string, number>;
  /** The portrait of whoever stands at the kiosk. */
  atKiosk: number;
}

export const useChoices = create<Choices>()(
  persist((): Choices => ({ place: 'near', subject: 'self', portraits: {}, atKiosk: TEST_LOGINS[2]!.portrait }), {
    name: 'tapat.dev-choices',
  }),
);

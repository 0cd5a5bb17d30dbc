import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PLACES, SUBJECTS } from '@/dev/panel-api';

interface Choices {
  place: keyof typeof PLACES;
  subject: keyof typeof SUBJECTS;
  /** The seed of each person's portrait, by their id. */
  portraits: Record<string, number>;
}

export const useChoices = create<Choices>()(
  persist((): Choices => ({ place: 'near', subject: 'self', portraits: {} }), { name: 'tapat.dev-choices' }),
);

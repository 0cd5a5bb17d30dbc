import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PLACES, SUBJECTS } from '@/dev/panel-api';

interface Choices {
  place: keyof typeof PLACES;
  subject: keyof typeof SUBJECTS;
}

export const useChoices = create<Choices>()(
  persist((): Choices => ({ place: 'near', subject: 'self' }), { name: 'tapat.dev-choices' }),
);
